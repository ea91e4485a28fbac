import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

// In points. The default is US Letter, and `margins` applies on iOS only.
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };
// In percent. Without it, Android's WebView applies the phone's font size to the PDF.
const TEXT_ZOOM = 100;
const VIEW_ACTION = 'android.intent.action.VIEW';
const GRANT_READ_URI_PERMISSION_FLAG = 1;
// A file name holds 255 bytes, and a character takes up to 4.
const MAX_NAME_LENGTH = 63;
// File systems refuse some of these, and Android's `java.net.URI` the others.
const UNSAFE_CHARACTER_PATTERN = /[\\/:*?"<>|#%^`{}]/g;

function cleanFileName(name) {
  const safeName = name
    .replace(UNSAFE_CHARACTER_PATTERN, '_')
    .replace(/\[/g, '(')
    .replace(/]/g, ')');
  const extension = /\.\w{1,8}$/.exec(safeName)?.[0] ?? '';
  const stem = [...safeName.slice(0, safeName.length - extension.length)];
  return stem.slice(0, MAX_NAME_LENGTH - extension.length).join('') + extension;
}

/** The recipient sees the file's name, so each file gets its own directory. */
function createCacheFile(name) {
  const directory = new Directory(Paths.cache, 'shared', randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, cleanFileName(name));
}

function downloadFile({ url, headers, name }) {
  return File.downloadFileAsync(url, createCacheFile(name), { headers });
}

function shareFile(file, { name, mime }) {
  return Sharing.shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}

export const sharing = {
  /** Android's share sheet lists no viewers. The iOS sheet has "Open in" and a preview. */
  async openRemoteFile(remoteFile) {
    const file = await downloadFile(remoteFile);
    if (Platform.OS !== 'android') return shareFile(file, remoteFile);
    const intent = {
      data: file.contentUri,
      type: remoteFile.mime,
      flags: GRANT_READ_URI_PERMISSION_FLAG,
    };
    // The call rejects when no installed app opens the type.
    return startActivityAsync(VIEW_ACTION, intent).catch(() => shareFile(file, remoteFile));
  },

  async shareRemoteFile(remoteFile) {
    await shareFile(await downloadFile(remoteFile), remoteFile);
  },

  async sharePdf({ html, name }) {
    const { uri } = await Print.printToFileAsync({ html, ...A4_PAGE, textZoom: TEXT_ZOOM });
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
