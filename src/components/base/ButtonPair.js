import {StyleSheet} from 'react-native';
import AppButton from './AppButton';
import Row from './Row';

/** A neutral button beside the main one. Both arguments hold button props. */
export default function ButtonPair({secondary, primary}) {
  return (
    <Row gap={10} isWrapping>
      <AppButton variant="neutral" {...secondary} style={styles.secondary} />
      <AppButton {...primary} style={styles.primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: {flexGrow: 1},
  primary: {flexGrow: 4},
});
