import {StyleSheet} from 'react-native';
import {Chip, useTheme} from 'react-native-paper';
import {MAX_FONT_SCALE, RADIUS} from '../../constants/theme';
import Decoration from './Decoration';
import Touchable from './Touchable';

/** One of a row of chips that filter a list. */
export default function FilterChip({label, isSelected, onPress}) {
  const {colors, fonts} = useTheme();
  const backgroundColor = isSelected ? colors.onSurface : colors.surface;
  const color = isSelected ? colors.surface : colors.onSurface;
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}>
      <Decoration>
        <Chip
          compact
          accessibilityRole="none"
          maxFontSizeMultiplier={MAX_FONT_SCALE.text}
          style={[styles.chip, {backgroundColor}]}
          textStyle={[isSelected ? fonts.labelBold : fonts.label, {color}]}>
          {label}
        </Chip>
      </Decoration>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center', maxWidth: 240},
  chip: {borderRadius: RADIUS.pill},
});
