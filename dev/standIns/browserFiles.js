function describeFile(file) {
  return {
    path: file.webkitRelativePath || file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function openFileInput(attributes) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.addEventListener('change', () => resolve([...input.files].map(describeFile)));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const browserFilePicker = {
  pickFiles: () => openFileInput({ multiple: true }),
  pickDirectory: () => openFileInput({ webkitdirectory: true }),
};

/** A download takes the place of the share sheet. */
export const browserFileSharer = {
  async shareFile({ fileName, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
