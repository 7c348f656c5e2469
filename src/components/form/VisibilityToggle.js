import AppIconButton from '../base/AppIconButton';

export default function VisibilityToggle({subject, isRevealed, onChange}) {
  return (
    <AppIconButton
      label={`${isRevealed ? '隐藏' : '显示'}${subject}`}
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      onPress={() => onChange(!isRevealed)}
    />
  );
}
