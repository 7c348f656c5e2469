import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS} from '../../constants/theme';
import AppIcon from './AppIcon';
import Touchable from './Touchable';

export default function AppIconButton({
  icon,
  size,
  color,
  background,
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  return (
    <Touchable
      style={[styles.button, {backgroundColor: colors[background]}, style]}
      {...touchableProps}>
      <AppIcon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
