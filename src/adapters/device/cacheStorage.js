import { File, Paths } from 'expo-file-system';

// Neither system backs up the cache directory. AsyncStorage would limit a value to 2 MB on Android.
const getFile = (key) => new File(Paths.cache, `${key}.jsonl`);

/** Writes and removals are synchronous, so they take effect in the order of their calls. */
export const cacheStorage = {
  async getItem(key) {
    const file = getFile(key);
    return file.exists ? file.text() : null;
  },

  async setItem(key, value) {
    getFile(key).write(value);
  },

  async removeItem(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
};
