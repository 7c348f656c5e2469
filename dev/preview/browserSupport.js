/* eslint-env browser */
import {BackHandler, LogBox} from 'react-native';

/** Adds to react-native-web what the app's libraries expect of a phone. */
export function installBrowserSupport() {
  // react-native-dialog calls it for default styles that the app overrides.
  require('react-native').PlatformColor = () => 'transparent';

  // On a sheet, the Escape key is Android's Back button.
  const backListeners = new Set();
  BackHandler.addEventListener = (eventName, listener) => {
    backListeners.add(listener);
    return {remove: () => backListeners.delete(listener)};
  };
  document.addEventListener('keydown', ({key}) => {
    if (key === 'Escape') {
      [...backListeners].reverse().some(listener => listener());
    }
  });

  // react-native-web's TouchableWithoutFeedback logs this under React 19.
  LogBox.ignoreLogs(['Accessing element.ref was removed']);

  // Text fields draw their own focus border.
  const style = document.createElement('style');
  style.textContent = 'input, textarea {outline: none}';
  document.head.append(style);
}
