import {StyleSheet} from 'react-native';
import AppButton from './AppButton';
import AppText from './AppText';
import Row from './Row';

/** The heading of the card below it. `action` (`{label, onPress}`) adds a link. */
export default function SectionLabel({action, children}) {
  return (
    <Row style={styles.row}>
      <AppText variant="caption" role="heading" style={styles.label}>
        {children}
      </AppText>
      {action && <AppButton variant="link" {...action} style={styles.link} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginTop: 4, marginLeft: 4},
  label: {flex: 1},
  // The touch target extends into the gaps above and below the row.
  link: {marginVertical: -12, marginRight: -4},
});
