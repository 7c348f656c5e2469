import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {GAP, RADIUS, SCREEN_PADDING} from '../../constants/theme';
import AppText from './AppText';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** A card that is one button: an icon tile above its title. */
export default function TileButton({
  icon,
  color,
  title,
  caption,
  onPress,
  style,
}) {
  const {colors} = useTheme();
  return (
    <Touchable
      label={title}
      accessibilityHint={caption}
      onPress={onPress}
      style={[styles.tile, {backgroundColor: colors.surface}, style]}>
      <IconTile icon={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        {caption && <AppText variant="caption">{caption}</AppText>}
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
});
