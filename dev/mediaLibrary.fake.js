/** Returns a stand-in for expo-media-library/legacy. */
export function createMediaLibrary(device) {
  return {
    async requestPermissionsAsync() {
      const granted = !device.settings.isPermissionDenied;
      const status = granted ? 'granted' : 'denied';
      return {granted, status, canAskAgain: granted, expires: 'never'};
    },

    async saveToLibraryAsync(localUri) {
      if (device.settings.isPermissionDenied) {
        throw new Error('The photo library permission is missing.');
      }
      if (!/\.\w+$/.test(localUri)) {
        throw new Error('localUri must name a file with an extension.');
      }
      device.recordEvent('savedImage', {uri: localUri});
    },
  };
}
