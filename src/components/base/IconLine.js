import {StyleSheet, View} from 'react-native';
import {GAP} from '../../constants/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';

/** One line of a checklist: an icon and its text. */
export default function IconLine({icon, color = 'primary', text}) {
  return (
    <View style={styles.line}>
      <AppIcon name={icon} color={color} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: GAP},
  text: {flex: 1},
});
