import {ActivityIndicator, StyleSheet} from 'react-native';
import {Button, useTheme} from 'react-native-paper';
import {MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS} from '../../constants/theme';
import useGuardedPress from '../../hooks/useGuardedPress';
import AppIcon from './AppIcon';

const VARIANTS = {
  primary: {color: 'onPrimary', background: 'primary'},
  danger: {color: 'onError', background: 'error'},
  tonal: {color: 'onPrimaryContainer', background: 'primaryContainer'},
  neutral: {color: 'onSurface', background: 'surfaceVariant'},
  link: {color: 'onPrimaryContainer'},
};

export default function AppButton({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact = variant === 'link',
  isLoading = false,
  isDisabled = isLoading,
  onPress,
  style,
}) {
  const {colors, fonts} = useTheme();
  const handlePress = useGuardedPress(onPress, {label});
  const {color, background} = VARIANTS[variant];
  const iconColor = isDisabled ? 'onSurfaceDisabled' : color;
  const renderIcon = () =>
    isLoading ? (
      <ActivityIndicator aria-label="正在处理" color={colors[iconColor]} />
    ) : (
      <AppIcon name={icon} size={isCompact ? 18 : 20} color={iconColor} />
    );
  return (
    <Button
      compact
      mode={background ? 'contained' : 'text'}
      icon={icon || isLoading ? renderIcon : undefined}
      buttonColor={colors[background]}
      textColor={colors[color]}
      disabled={isDisabled}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={MAX_FONT_SCALE.button}
      onPress={handlePress}
      style={[isCompact ? styles.compactButton : styles.button, style]}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      labelStyle={isCompact ? fonts.labelBold : fonts.title}>
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: RADIUS.button},
  compactButton: {borderRadius: RADIUS.field},
  content: {minHeight: 52, paddingHorizontal: 8},
  compactContent: {minHeight: MIN_TOUCH_SIZE},
});
