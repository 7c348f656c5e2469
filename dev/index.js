import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';
import {installBrowserSupport} from './preview/browserSupport';
import Preview from './preview/Preview';

if (Platform.OS === 'web') {
  installBrowserSupport();
}

registerRootComponent(Preview);
