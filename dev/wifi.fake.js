import {createError} from '../src/utils/errors';

const WEP_KEY_LENGTHS = [5, 10, 13, 26];

/** Returns an NSError of NEHotspotConfigurationManager, as React Native passes it. */
function createHotspotError(code, message) {
  return createError(code, message, {
    domain: 'NEHotspotConfigurationErrorDomain',
  });
}

function isValidPassphrase({length}, isWEP) {
  return isWEP ? WEP_KEY_LENGTHS.includes(length) : length >= 8 && length <= 64;
}

/** Returns a stand-in for react-native-wifi-reborn, which ignores `isHidden` on iOS. */
export function createWifi(device) {
  return {
    async connectToProtectedWifiSSID({ssid, password, isWEP}) {
      const {settings} = device;
      if (settings.platform === 'android') {
        throw createError(
          'locationPermissionMissing',
          'ACCESS_FINE_LOCATION is not granted.',
        );
      }
      if (password && !isValidPassphrase(password, isWEP)) {
        throw createHotspotError('invalidPassphrase', 'invalid passphrase.');
      }
      device.recordEvent('wifiRequest', {ssid, password, isWEP});
      if (settings.isPermissionDenied) {
        throw createHotspotError(
          'userDenied',
          "failed to get user's approval.",
        );
      }
      // Without location access, the library's own check of the current network
      // sees only a network that this app configured.
      if (ssid === settings.connectedSsid) {
        throw createHotspotError('unableToConnect', 'already associated.');
      }
      if (settings.isAirplaneMode || settings.hiddenSsids.includes(ssid)) {
        throw createError('unableToConnect', `Unable to connect to /${ssid}`, {
          domain: 'RCTErrorDomain',
        });
      }
    },
  };
}
