export function createMemoryKeyValueStore(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => {
      entries.set(key, value);
    },
    removeItem: async key => {
      entries.delete(key);
    },
    getAllKeys: async () => [...entries.keys()],
  };
}
