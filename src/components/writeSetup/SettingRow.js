import {StyleSheet} from 'react-native';
import {GAP, SCREEN_PADDING} from '../../constants/theme';
import AppText from '../base/AppText';
import Row from '../base/Row';

/** A row of a ListCard: `label`, and a control that wraps below it if need be. */
export default function SettingRow({label, variant = 'title', children}) {
  return (
    <Row justify="space-between" isWrapping style={styles.row}>
      <AppText variant={variant}>{label}</AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    alignContent: 'center',
    minHeight: 56,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: GAP,
  },
});
