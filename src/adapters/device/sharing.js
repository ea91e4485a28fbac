import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

// In points. The default is US Letter, and `margins` applies on iOS only.
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** The recipient sees the file's name, so each file gets its own directory. */
function createCacheFile(name) {
  const directory = new Directory(Paths.cache, 'shared', randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, name.replace(/[\\/:*?"<>|#%]/g, '_'));
}

export const sharing = {
  async shareRemoteFile({ url, headers, name, mime }) {
    const file = await File.downloadFileAsync(url, createCacheFile(name), { headers });
    await Sharing.shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
  },

  async sharePdf({ html, name }) {
    const { uri } = await Print.printToFileAsync({ html, ...A4_PAGE });
    const file = createCacheFile(name);
    await new File(uri).move(file);
    await Sharing.shareAsync(file.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: name,
    });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
