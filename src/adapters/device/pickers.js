import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { PermissionDeniedError } from '../errors';
import { shrinkPhotos } from './shrinkPhotos';

const PHOTO_OPTIONS = {
  mediaTypes: ['images'],
  quality: 0.85,
  // Without this, iOS returns HEIC.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const VIDEO_OPTIONS = {
  mediaTypes: ['videos'],
  // iOS only. The default keeps a large HEVC original, which not every Android phone plays.
  videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540,
};

/** A picker can omit the name, type and size, so the file itself supplies them. */
export function buildPickedFile(uri, { name, mime }) {
  const file = new File(uri);
  const type = mime || file.type || 'application/octet-stream';
  const formPart = { uri, name: 'upload', type };
  return { uri, name: name ?? file.name, mime: type, size: file.size, formPart };
}

/** Android reports the name and type of a HEIC original for its JPEG copy. */
function convertAsset(asset) {
  const name = asset.fileName?.replace(/\.\w+$/, new File(asset.uri).extension);
  return buildPickedFile(asset.uri, { name });
}

function preparePhotos(result) {
  return shrinkPhotos((result?.assets ?? []).map(convertAsset), buildPickedFile);
}

async function preparePhoto(result) {
  const [photo = null] = await preparePhotos(result);
  return photo;
}

export const pickers = {
  async pickPhoto(source) {
    if (source === 'library') {
      return preparePhoto(await ImagePicker.launchImageLibraryAsync(PHOTO_OPTIONS));
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('camera');
    return preparePhoto(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS));
  },

  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...PHOTO_OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return preparePhotos(result);
  },

  async pickVideo() {
    const { assets } = await ImagePicker.launchImageLibraryAsync(VIDEO_OPTIONS);
    return assets && { ...convertAsset(assets[0]), isDocument: true };
  },

  async recoverPhoto() {
    return preparePhoto(await ImagePicker.getPendingResultAsync());
  },

  async pickDocument() {
    const result = await DocumentPicker.getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ uri, name, mimeType }] = result.assets;
    return { ...buildPickedFile(uri, { name, mime: mimeType }), isDocument: true };
  },
};
