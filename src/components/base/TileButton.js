import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {GAP, RADIUS, SCREEN_PADDING} from '../../constants/theme';
import AppText from './AppText';
import IconTile from './IconTile';
import Touchable from './Touchable';

/**
 * A card that is one button: an icon tile above its title. With `isCompact`,
 * `caption` is only its accessibility hint.
 */
export default function TileButton({
  icon,
  color,
  title,
  caption,
  isCompact = false,
  onPress,
  style,
}) {
  const {colors} = useTheme();
  return (
    <Touchable
      label={title}
      accessibilityHint={caption}
      onPress={onPress}
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        {backgroundColor: colors.surface},
        style,
      ]}>
      <IconTile icon={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        {caption && !isCompact && (
          <AppText variant="caption">{caption}</AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: {maxWidth: '100%'},
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    gap: GAP,
    padding: SCREEN_PADDING,
    borderRadius: RADIUS.card,
  },
  compactTile: {alignItems: 'center', gap: 6, padding: GAP},
});
