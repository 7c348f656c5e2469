/** Returns a stand-in for modules/wifi-panel. */
export function createWifiPanel(device) {
  const savedNetworkKeys = new Set();
  return {
    isAvailable() {
      const {platform, isLegacyAndroid} = device.settings;
      return platform === 'android' && !isLegacyAndroid;
    },

    async addNetwork({ssid, auth, password, hidden}) {
      // WifiNetworkSuggestion accepts only ASCII passphrases.
      if (auth !== 'open' && !/^[ -~]+$/.test(password)) {
        return 'failed';
      }
      device.recordEvent('wifiRequest', {ssid, auth, password, hidden});
      if (device.settings.isPermissionDenied) {
        return 'refused';
      }
      const networkKey = JSON.stringify([ssid, auth, password]);
      if (savedNetworkKeys.has(networkKey)) {
        return 'exists';
      }
      savedNetworkKeys.add(networkKey);
      return 'saved';
    },
  };
}
