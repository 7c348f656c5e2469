import {StyleSheet} from 'react-native';
import {IconButton, useTheme} from 'react-native-paper';
import {MIN_TOUCH_SIZE, RADIUS} from '../../constants/theme';
import useGuardedPress from '../../hooks/useGuardedPress';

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
  const handlePress = useGuardedPress(onPress, {label});
  return (
    <IconButton
      accessibilityLabel={label}
      icon={icon}
      size={size}
      iconColor={colors[color]}
      containerColor={colors[background]}
      disabled={isDisabled}
      onPress={handlePress}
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
