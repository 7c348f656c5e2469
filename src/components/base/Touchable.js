import {Pressable, StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../constants/theme';
import useGuardedPress from '../../hooks/useGuardedPress';

const TOGGLE_ROLES = ['checkbox', 'radio', 'switch'];

/** A labelled touch target of at least the minimum size that dims when pressed. */
export default function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const isToggle = TOGGLE_ROLES.includes(role);
  const handlePress = useGuardedPress(onPress, {label, isToggle});
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.6},
});
