import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';
import {installBrowserSupport} from './preview/browserSupport';
import {waitForPreviewIdle} from './preview/pendingTasks';
import Preview from './preview/Preview';

if (Platform.OS === 'web') {
  installBrowserSupport();
  // e2e/support/phone.js calls it before each action.
  window.waitForPreviewIdle = waitForPreviewIdle;
}

registerRootComponent(Preview);
