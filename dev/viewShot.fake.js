const PIXEL_DATA_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=';

/** Returns a stand-in for react-native-view-shot that captures one pixel. */
export function createViewShot(device) {
  return {
    async captureRef(viewRef, {format = 'png', result = 'tmpfile'} = {}) {
      if (!viewRef || viewRef.current === null) {
        throw new Error('ref.current is null');
      }
      if (result === 'data-uri') {
        return PIXEL_DATA_URI;
      }
      // iOS returns a path and Android a URI.
      const path = `/tmp/snapshot.${format}`;
      return device.settings.platform === 'ios' ? path : `file://${path}`;
    },
  };
}
