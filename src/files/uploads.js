import { i18n } from '../i18n/i18n';
import { ApiError } from '../api/ApiError';
import { api, buildMediaSource } from '../api/client';

const MAX_UPLOAD_SIZE = 25 * 1024 * 1024;

// The server checks the same list; `cases/file-names.json` tests both.
const EXECUTABLE_NAME_PATTERN = new RegExp(
  '\\.(aab|apk|app|appimage|bat|bash|cmd|com|command|cpl|deb|dex|dll|dmg|exe|hta|ipa|jar|js|jse|' +
    'lnk|msi|msix|pif|pkg|ps1|reg|rpm|run|scr|sh|so|vbe|vbs|wsf)[. ]*$',
  'i',
);

function buildRefusal(code) {
  return new ApiError({ code, message: i18n.t(`errors.${code}`), status: 422 });
}

/**
 * Throw an ApiError for a file that the server would refuse.
 * @param {import('../adapters/context').PickedFile} file
 */
export function checkFile(file) {
  if (file.size > MAX_UPLOAD_SIZE) throw buildRefusal('too_large');
  if (EXECUTABLE_NAME_PATTERN.test(file.name)) throw buildRefusal('executable_file');
}

/** POST a picked file as multipart, with no timeout. `onProgress` gets 0 to 1. */
export function postFile(path, file, { params, fields = {}, signal, onProgress } = {}) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  // React Native corrupts non-ASCII file names in a part's header.
  body.append('name', file.name);
  if (file.isDocument) body.append('isDocument', 'true');
  body.append('file', file.formPart);
  return api.post(path, body, {
    params,
    signal,
    timeout: 0,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
}

/** @returns {Promise<import('../api/schema').components['schemas']['UploadResponse']>} */
export async function uploadFile(file, options) {
  checkFile(file);
  return postFile('/uploads', file, options);
}

export function buildRemoteFile({ path, name, mime }) {
  const { uri, headers } = buildMediaSource(path);
  return { url: uri, headers, name, mime };
}

/** Download the file at an API `path` and open the system's share sheet on it. */
export function shareDownload(sharing, download) {
  return sharing.shareRemoteFile(buildRemoteFile(download));
}

/** Download the file at an API `path` and open it in another app. */
export function openDownload(sharing, download) {
  return sharing.openRemoteFile(buildRemoteFile(download));
}
