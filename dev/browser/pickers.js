import { shrinkPhotos } from '../../src/adapters/device/shrinkPhotos';

export function buildPickedFile(file) {
  const { name, size, type } = file;
  return { uri: URL.createObjectURL(file), name, size, mime: type, formPart: file };
}

function chooseFiles(accept, maxCount) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple: maxCount > 1 });
    input.oncancel = () => resolve([]);
    input.onchange = () => resolve([...input.files].slice(0, maxCount).map(buildPickedFile));
    input.click();
  });
}

async function describeCopy(uri, { name, mime }) {
  const blob = await (await fetch(uri)).blob();
  return buildPickedFile(new File([blob], name, { type: mime }));
}

/** In a browser, expo-image-manipulator draws on a canvas. */
async function pickPhotos(maxCount) {
  return shrinkPhotos(await chooseFiles('image/*', maxCount), describeCopy);
}

async function pickFile(accept) {
  const [file = null] = await chooseFiles(accept, 1);
  return file && { ...file, isDocument: true };
}

export const pickers = {
  pickPhoto: () => pickPhotos(1).then(([photo = null]) => photo),
  pickPhotos,
  recoverPhoto: async () => null,
  pickDocument: () => pickFile(''),
  pickVideo: () => pickFile('video/*'),
};
