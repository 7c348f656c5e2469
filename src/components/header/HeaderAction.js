import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';

/** Renders `children` at the right end of the current screen's header. */
export default function HeaderAction({children}) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({headerRight: () => children});
    return () => navigation.setOptions({headerRight: undefined});
  }, [navigation, children]);

  return null;
}
