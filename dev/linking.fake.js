import {createError} from '../src/utils/errors';

/** Returns a stand-in for React Native's Linking. */
export function createLinking(device) {
  return {
    async openURL(url) {
      const {platform, hasUrlHandler} = device.settings;
      const isAppleOnly = /^(facetime|shortcuts)/.test(url);
      if (!hasUrlHandler || (isAppleOnly && platform === 'android')) {
        throw createError('EUNSPECIFIED', 'Unable to open URL.');
      }
      device.recordEvent('link', {url});
      return true;
    },

    async openSettings() {
      device.recordEvent('settings', {screen: 'app'});
    },

    async sendIntent(action) {
      const isAndroid = device.settings.platform === 'android';
      if (!isAndroid || action !== 'android.settings.WIFI_SETTINGS') {
        throw new Error(`Unsupported intent action ${action}.`);
      }
      device.recordEvent('settings', {screen: 'wifi'});
    },
  };
}
