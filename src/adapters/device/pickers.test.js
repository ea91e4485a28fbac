import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { checkFile } from '../../files/uploads';
import { PermissionDeniedError } from '../errors';
import { pickers } from './pickers';
import { shrinkPhotos } from './shrinkPhotos';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('./shrinkPhotos', () => ({ shrinkPhotos: jest.fn(async (photos) => photos) }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({
    name: 'copy.jpg',
    extension: '.jpg',
    size: 30 * 1024 * 1024,
    type: 'image/jpeg',
  })),
}));

test('a 30 MB file whose size the picker omits is refused before upload', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a', name: 'scan.pdf' }],
  });

  const file = await pickers.pickDocument();

  expect(() => checkFile(file)).toThrow('25 MB');
});

test('a photo without a name or type gets them from its file', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a' }] });

  expect(await pickers.pickPhoto('library')).toMatchObject({
    name: 'copy.jpg',
    mime: 'image/jpeg',
  });
});

test('the library is asked for a compatible format instead of HEIC', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true });

  await pickers.pickPhoto('library');

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

test('a cancelled picker gives null', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickDocument()).toBeNull();
});

test('a denied camera permission is reported', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(pickers.pickPhoto('camera')).rejects.toBeInstanceOf(PermissionDeniedError);
});

test('a HEIC photo has the name and type of its JPEG copy', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a', fileName: 'IMG_1.heic', mimeType: 'image/heic' }],
  });

  expect(await pickers.pickPhoto('library')).toMatchObject({
    name: 'IMG_1.jpg',
    mime: 'image/jpeg',
  });
});

test('a photo that arrived after the activity ended is recovered', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: 'file:///a' }] });

  expect(await pickers.recoverPhoto()).toMatchObject({ uri: 'file:///a' });
});

test.each([null, { canceled: true, assets: null }])(
  'the pending result %j gives null',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await pickers.recoverPhoto()).toBeNull();
  },
);

test('a picked file is marked as a document', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a' }] });

  expect(await pickers.pickDocument()).toMatchObject({ isDocument: true });
});

test('several photos are picked in the order chosen, up to the limit', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a' }, { uri: 'file:///b' }],
  });

  const photos = await pickers.pickPhotos(10);

  expect(photos.map(({ uri }) => uri)).toEqual(['file:///a', 'file:///b']);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 10 }),
  );
});

test('a picked photo is replaced by its smaller copy', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a' }] });
  shrinkPhotos.mockResolvedValueOnce([{ uri: 'file:///small' }]);

  expect(await pickers.pickPhoto('library')).toEqual({ uri: 'file:///small' });
});

test('a photo picked as a document is not shrunk', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });
  shrinkPhotos.mockClear();

  await pickers.pickDocument();

  expect(shrinkPhotos).not.toHaveBeenCalled();
});

test('a video from the library is exported as H.264', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a' }] });

  await pickers.pickVideo();

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['videos'],
    videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540,
  });
});
