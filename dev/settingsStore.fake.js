/** Returns an in-memory stand-in for AsyncStorage, which cannot load in Jest. */
export function createSettingsStore() {
  const values = new Map();
  return {
    async getItem(key) {
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(`value for key=${key} is not a string`);
      }
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    async getAllKeys() {
      return [...values.keys()];
    },
    async clear() {
      values.clear();
    },
  };
}
