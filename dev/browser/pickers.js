function describeFile(file) {
  const { name, size, type } = file;
  return { uri: URL.createObjectURL(file), name, size, mime: type, formPart: file };
}

function chooseFiles(accept, maxCount) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple: maxCount > 1 });
    input.oncancel = () => resolve([]);
    input.onchange = () => resolve([...input.files].slice(0, maxCount).map(describeFile));
    input.click();
  });
}

async function chooseFile(accept) {
  const [file = null] = await chooseFiles(accept, 1);
  return file;
}

export const pickers = {
  pickPhoto: () => chooseFile('image/*'),
  pickPhotos: (maxCount) => chooseFiles('image/*', maxCount),
  recoverPhoto: async () => null,
  pickDocument: () => chooseFile('').then((file) => file && { ...file, isDocument: true }),
};
