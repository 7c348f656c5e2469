import {Text, useTheme} from 'react-native-paper';
import {MAX_FONT_SCALE} from '../../constants/theme';

const SECONDARY_VARIANTS = ['caption', 'code'];

/** `variant` is a font of the theme and `color` one of its color tokens. */
export default function AppText({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant)
    ? 'onSurfaceVariant'
    : 'onSurface',
  align,
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALE.text}
      style={[{color: colors[color], textAlign: align}, style]}
      {...textProps}
    />
  );
}
