import type { KeyValueStore } from '../../../src/device/keyValueStore';

const KEY_PREFIX = 'asyncStorage:';

export const browserKeyValueStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length)),
};
