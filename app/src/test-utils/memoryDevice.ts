/** A phone's storage and keychain in memory. They outlive a store, as they outlive the app. */
export function createMemoryDevice(entries = {}) {
  const items = new Map(Object.entries(entries));
  let tokens = null;
  const device = {
    items,
    diskFull: false,
    /** The keys read and written so far, for tests of what start-up and a save touch. */
    reads: [],
    writes: [],
    storage: {
      getAllKeys: async () => [...items.keys()],
      async getMany(keys) {
        device.reads.push(...keys);
        return Object.fromEntries(keys.map(key => [key, items.get(key) ?? null]));
      },
      async setMany(values) {
        if (device.diskFull) throw new Error('database or disk is full');
        device.writes.push(...Object.keys(values));
        Object.entries(values).forEach(([key, value]) => items.set(key, value));
      },
      removeMany: async keys => keys.forEach(key => items.delete(key)),
    },
    vault: {
      read: async () => tokens,
      write: async value => void (tokens = value),
      clear: async () => void (tokens = null),
    },
  };
  return device;
}
