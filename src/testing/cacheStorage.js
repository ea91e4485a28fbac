/** A `cacheStorage` adapter for one key, whose value is `text`. */
export function createCacheStorage(text = null) {
  const storage = {
    text,
    getItem: async () => storage.text,
    setItem: async (_, value) => void (storage.text = value),
    removeItem: async () => void (storage.text = null),
  };
  return storage;
}
