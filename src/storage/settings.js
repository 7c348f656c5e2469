import {ignoreError} from '../utils/errors';

const GUIDE_SEEN_KEY = 'guideSeen';

/**
 * Returns the settings kept in `settingsStore`, which has AsyncStorage's API.
 * Neither call rejects: a failure only shows the guide once more.
 */
export function createSettings(settingsStore) {
  return {
    isGuideSeen: () =>
      settingsStore.getItem(GUIDE_SEEN_KEY).then(Boolean, () => false),
    markGuideSeen: () =>
      settingsStore.setItem(GUIDE_SEEN_KEY, 'true').catch(ignoreError),
  };
}
