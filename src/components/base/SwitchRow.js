import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {GAP, SCREEN_PADDING} from '../../constants/theme';
import AppText from './AppText';
import Decoration from './Decoration';
import Touchable from './Touchable';

/**
 * A row of a ListCard that is one switch. With `isInline` it is a line among
 * the other content of an AppCard.
 */
export default function SwitchRow({
  title,
  caption,
  value,
  isInline = false,
  onChange,
}) {
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={caption}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, !isInline && styles.listRow]}>
      <View style={styles.texts}>
        <AppText variant={isInline ? 'body' : 'title'}>{title}</AppText>
        {Boolean(caption) && <AppText variant="caption">{caption}</AppText>}
      </View>
      <Decoration>
        <Switch value={value} />
      </Decoration>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  listRow: {
    minHeight: 56,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: GAP,
  },
  texts: {flex: 1},
});
