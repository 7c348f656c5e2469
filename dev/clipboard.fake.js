/** Returns a stand-in for @react-native-clipboard/clipboard. */
export function createClipboard(device) {
  return {
    setString(text) {
      device.updateSettings({clipboardText: text});
      device.recordEvent('clipboard', {text});
    },

    async getString() {
      const {platform, isPermissionDenied, clipboardText} = device.settings;
      // iOS asks before an app reads what another one copied.
      return platform === 'ios' && isPermissionDenied ? '' : clipboardText;
    },
  };
}
