/** Returns an in-memory implementation of the part of AsyncStorage that the app uses. */
export const createFakePreferenceStorage = () => {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
  };
};
