import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import {useTheme} from 'react-native-paper';

/** A decorative icon. `color` is a color token of the theme. */
export default function AppIcon({name, size = 22, color = 'onSurfaceVariant'}) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
