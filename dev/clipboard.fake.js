/** Returns a stand-in for @react-native-clipboard/clipboard. */
export function createClipboard(device) {
  return {
    setString(text) {
      device.recordEvent('clipboard', {text});
    },
  };
}
