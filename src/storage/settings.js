const GUIDE_SEEN_KEY = 'guideSeen';

/** Returns the settings kept in `settingsStore`, which has AsyncStorage's API. */
export function createSettings(settingsStore) {
  return {
    async isGuideSeen() {
      return (await settingsStore.getItem(GUIDE_SEEN_KEY)) === 'true';
    },
    markGuideSeen() {
      return settingsStore.setItem(GUIDE_SEEN_KEY, 'true');
    },
  };
}
