function downloadBlob(blob, name) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

async function downloadRemoteFile({ url, headers, name }) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Download failed: status=${response.status}`);
  downloadBlob(await response.blob(), name);
}

export const sharing = {
  openRemoteFile: downloadRemoteFile,
  shareRemoteFile: downloadRemoteFile,

  /** A browser cannot write a PDF unattended, so this downloads `<name>.html`, ready to print. */
  async sharePdf({ html, name }) {
    downloadBlob(new Blob([html], { type: 'text/html' }), `${name}.html`);
  },
};
