import {Pressable, StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../constants/theme';

/** A labelled touch target of at least the minimum size that dims when pressed. */
export default function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.6},
});
