import {useNavigation} from '@react-navigation/native';
import AppIconButton from '../base/AppIconButton';

export default function BackButton({isModal}) {
  const navigation = useNavigation();
  return (
    <AppIconButton
      label={isModal ? '关闭' : '返回'}
      icon={isModal ? 'close' : 'chevron-left'}
      size={isModal ? 26 : 30}
      color="onSurface"
      onPress={navigation.goBack}
    />
  );
}
