function chooseFile(accept) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      const { name, size, type } = file;
      resolve({ uri: URL.createObjectURL(file), name, size, mime: type, formPart: file });
    };
    input.click();
  });
}

export const pickers = {
  pickPhoto: () => chooseFile('image/*'),
  recoverPhoto: async () => null,
  pickDocument: () => chooseFile('').then((file) => file && { ...file, isDocument: true }),
};
