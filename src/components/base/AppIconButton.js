import {StyleSheet} from 'react-native';
import {IconButton, useTheme} from 'react-native-paper';
import {MIN_TOUCH_SIZE, RADIUS} from '../../constants/theme';

/** `color` and `background` are color tokens of the theme. */
export default function AppIconButton({
  label,
  icon,
  size = 22,
  color = 'onSurfaceVariant',
  background,
  isDisabled = false,
  onPress,
  style,
}) {
  const {colors} = useTheme();
  return (
    <IconButton
      accessibilityLabel={label}
      icon={icon}
      size={size}
      iconColor={colors[color]}
      containerColor={colors[background]}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: 0,
    borderRadius: RADIUS.field,
  },
});
