const PIXEL_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=';

/** Returns a stand-in for react-native-view-shot that captures one pixel. */
export function createViewShot(device) {
  return {
    async captureRef(viewRef, {format = 'png', result = 'tmpfile'} = {}) {
      if (!viewRef || viewRef.current === null) {
        throw new Error('ref.current is null');
      }
      if (result === 'base64') {
        return PIXEL_BASE64;
      }
      // iOS returns a path and Android a URI.
      const path = `/tmp/snapshot.${format}`;
      return device.settings.platform === 'ios' ? path : `file://${path}`;
    },
  };
}
