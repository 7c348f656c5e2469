import {createError} from '../src/utils/errors';

/**
 * Returns a stand-in for react-native-inappbrowser-reborn, whose user closes
 * the browser on the next timer tick.
 */
export function createInAppBrowser(device) {
  let isOpen = false;
  return {
    async isAvailable() {
      const {platform, hasUrlHandler} = device.settings;
      return platform === 'ios' || hasUrlHandler;
    },

    async open(url) {
      if (isOpen && device.settings.platform === 'android') {
        // The library never settles a concurrent call on Android.
        return new Promise(() => {});
      }
      if (isOpen) {
        throw createError(
          'RNInAppBrowser',
          'Another InAppBrowser is already being presented.',
        );
      }
      if (!/^https?:\/\/\S/.test(url)) {
        throw createError('RNInAppBrowser', 'Unable to open url.');
      }
      isOpen = true;
      device.recordEvent('browser', {url});
      await new Promise(resolve => setTimeout(resolve, 0));
      isOpen = false;
      return {type: 'cancel'};
    },
  };
}
