import { reloadAppAsync } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';

// Ours, and those that the recorder, the pickers and the PDF printer copy a member's files into.
const CACHE_DIRECTORY_NAMES = [
  'shared',
  'Audio',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

export const system = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  playHaptic: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  restartApp: () => reloadAppAsync(),

  async clearCachedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
