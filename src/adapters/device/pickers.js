import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { PermissionDeniedError } from '../errors';

const PHOTO_OPTIONS = {
  mediaTypes: ['images'],
  quality: 0.85,
  // Without this, iOS returns HEIC.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** A picker can omit the name, type and size, so the file itself supplies them. */
function describeResult({ canceled, assets }) {
  if (canceled) return null;
  const [asset] = assets;
  const file = new File(asset.uri);
  const name = asset.name ?? asset.fileName ?? file.name;
  const mime = asset.mimeType || file.type || 'application/octet-stream';
  const formPart = { uri: asset.uri, name: 'upload', type: mime };
  return { uri: asset.uri, name, mime, size: file.size, formPart };
}

export const pickers = {
  async pickPhoto(source) {
    if (source === 'library') {
      return describeResult(await ImagePicker.launchImageLibraryAsync(PHOTO_OPTIONS));
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('camera');
    return describeResult(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS));
  },

  async pickDocument() {
    return describeResult(await DocumentPicker.getDocumentAsync({ copyToCacheDirectory: true }));
  },
};
