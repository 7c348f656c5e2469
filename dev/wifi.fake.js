import {createError} from '../src/utils/errors';

/** Returns a stand-in for react-native-wifi-reborn. */
export function createWifi(device) {
  return {
    async connectToProtectedWifiSSID({ssid, password, isHidden}) {
      const {platform, isPermissionDenied, isAirplaneMode} = device.settings;
      if (platform === 'android') {
        throw createError(
          'locationPermissionMissing',
          'ACCESS_FINE_LOCATION is not granted.',
        );
      }
      if (password && (password.length < 8 || password.length > 64)) {
        throw createError('invalidPassphrase', 'Invalid WPA passphrase.');
      }
      device.recordEvent('wifiRequest', {ssid, password, hidden: isHidden});
      if (isPermissionDenied) {
        throw createError('userDenied', 'The user declined to join.');
      }
      if (isAirplaneMode) {
        throw createError('unableToConnect', `Unable to connect to ${ssid}.`);
      }
    },
  };
}
