import useGoBack from '../../hooks/useGoBack';
import AppIconButton from '../base/AppIconButton';

export default function BackButton({isModal}) {
  const goBack = useGoBack();
  return (
    <AppIconButton
      label={isModal ? '关闭' : '返回'}
      icon={isModal ? 'close' : 'chevron-left'}
      size={isModal ? 26 : 30}
      color="onSurface"
      onPress={goBack}
    />
  );
}
