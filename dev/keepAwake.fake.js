/** Returns a stand-in for expo-keep-awake: active while any tag is held. */
export function createKeepAwake(device) {
  const activeTags = new Set();
  const recordState = () =>
    device.recordEvent('keepAwake', {isActive: activeTags.size > 0});
  return {
    async activateKeepAwakeAsync(tag) {
      activeTags.add(tag);
      recordState();
    },

    async deactivateKeepAwake(tag) {
      activeTags.delete(tag);
      recordState();
    },
  };
}
