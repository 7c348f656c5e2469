import {Text, useTheme} from 'react-native-paper';

// Beyond this a pinned footer leaves no room for the content above it.
const MAX_FONT_SCALE = 2;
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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{color: colors[color], textAlign: align}, style]}
      {...textProps}
    />
  );
}
