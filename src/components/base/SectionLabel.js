import {StyleSheet} from 'react-native';
import AppText from './AppText';

export default function SectionLabel({children}) {
  return (
    <AppText variant="caption" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {marginTop: 4, marginLeft: 4},
});
