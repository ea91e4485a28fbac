import { ImageManipulator } from 'expo-image-manipulator';

import { shrinkPhotos } from './shrinkPhotos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO = { uri: 'file:///a', name: 'IMG_1.heic', mime: 'image/heic', size: 4_000_000 };

/** A manipulator context whose saved copies have the URI `WIDTHxHEIGHT@QUALITY`. */
function installContext(width, height) {
  let size = { width, height };
  const images = [];
  const context = {
    resize: (nextSize) => (size = nextSize),
    release: jest.fn(),
    async renderAsync() {
      const saveAsync = async ({ compress }) => ({
        uri: `${size.width}x${size.height}@${compress}`,
      });
      images.push({ ...size, saveAsync, release: jest.fn() });
      return images.at(-1);
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, images };
}

async function shrinkPhoto(photo, copySizes = [500_000]) {
  const buildPickedFile = (uri, file) => ({ uri, ...file, size: copySizes.shift() });
  return (await shrinkPhotos([photo], buildPickedFile))[0];
}

test.each([
  ['landscape photo', 4000, 3000, '2048x1536@0.8'],
  ['portrait photo', 3000, 4000, '1536x2048@0.8'],
  ['photo with few pixels', 1600, 1200, '1600x1200@0.8'],
])('a large %s becomes a JPEG of the same shape', async (_, width, height, expectedUri) => {
  installContext(width, height);

  expect(await shrinkPhoto(PHOTO)).toMatchObject({ uri: expectedUri, name: 'IMG_1.jpg' });
});

test('a copy above the size limit is encoded again with fewer pixels', async () => {
  installContext(4000, 3000);

  const copy = await shrinkPhoto(PHOTO, [1_500_000, 1_100_000, 400_000]);

  expect(copy.uri).toBe('1280x960@0.6');
});

test.each([
  { mime: 'image/png' },
  { mime: 'image/gif' },
  { mime: 'image/webp' },
  { size: 300_000 },
])('a photo with %j stays as it is', async (fields) => {
  installContext(4000, 3000);
  const photo = { ...PHOTO, ...fields };

  expect(await shrinkPhoto(photo)).toBe(photo);
});

test('a photo that cannot be decoded stays as it is', async () => {
  installContext(4000, 3000).context.renderAsync = () => Promise.reject(new Error('Out of memory'));

  expect(await shrinkPhoto(PHOTO)).toBe(PHOTO);
});

test('every bitmap is released', async () => {
  const { context, images } = installContext(4000, 3000);

  await shrinkPhoto(PHOTO);

  expect([context, ...images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});
