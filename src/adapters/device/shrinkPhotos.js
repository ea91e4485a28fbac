import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_PHOTO_SIZE = 900_000;
// Tried in turn until the copy fits. A limit on pixels, not on a side, keeps a panorama readable.
const ENCODINGS = [
  { maxPixelCount: 2048 * 1536, quality: 0.8 },
  { maxPixelCount: 2048 * 1536, quality: 0.6 },
  { maxPixelCount: 1280 * 960, quality: 0.6 },
];
// A JPEG copy of a PNG, WebP or GIF would lose its transparency or animation.
const CAMERA_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

/** Bitmaps are native memory, 48 MB for 12 megapixels, so each is released after `callback`. */
async function readRenderedImage(context, callback) {
  const image = await context.renderAsync();
  try {
    return await callback(image);
  } finally {
    image.release();
  }
}

async function saveCopy(context, { maxPixelCount, quality }) {
  // Both systems turn the image upright as they load it, so these are the displayed dimensions.
  const [width, height] = await readRenderedImage(context, (image) => [image.width, image.height]);
  const scale = Math.sqrt(maxPixelCount / (width * height));
  if (scale < 1) {
    context.resize({ width: Math.floor(width * scale), height: Math.floor(height * scale) });
  }
  const options = { format: SaveFormat.JPEG, compress: quality };
  return (await readRenderedImage(context, (image) => image.saveAsync(options))).uri;
}

/** @returns {Promise<PickedFile>} `photo` itself if it is small, not from a camera, or undecodable. */
async function shrinkPhoto(photo, buildPickedFile) {
  if (photo.size <= MAX_PHOTO_SIZE || !CAMERA_MIME_TYPES.includes(photo.mime)) return photo;
  const name = photo.name.replace(/(\.\w+)?$/, '.jpg');
  const context = ImageManipulator.manipulate(photo.uri);
  try {
    let copy;
    for (const encoding of ENCODINGS) {
      copy = await buildPickedFile(await saveCopy(context, encoding), { name, mime: 'image/jpeg' });
      if (copy.size <= MAX_PHOTO_SIZE) break;
    }
    return copy;
  } catch {
    return photo;
  } finally {
    context.release();
  }
}

/**
 * Replace large camera photos by smaller JPEG copies, one at a time to limit memory.
 * @typedef {import('../context').PickedFile} PickedFile
 * @param {PickedFile[]} photos
 * @param {(uri: string, file: {name: string, mime: string}) => PickedFile | Promise<PickedFile>} buildPickedFile
 */
export async function shrinkPhotos(photos, buildPickedFile) {
  const results = [];
  for (const photo of photos) results.push(await shrinkPhoto(photo, buildPickedFile));
  return results;
}
