import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns a `goBack` that a double tap cannot use to leave two screens. */
export default function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
