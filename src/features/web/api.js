import { Platform } from 'react-native';

import { api } from '../../api/client';
import { API_URL } from '../../api/config';
import { useSessionStore } from '../../session/store';

const MEMBERSHIP_PATH = '/membership';

/** The App Store allows no call to purchase elsewhere, so the page has its own wording for iOS. */
function addPlatformParameter(path) {
  return path === MEMBERSHIP_PATH && Platform.OS === 'ios' ? `${path}?platform=ios` : path;
}

/** The address that opens `path`: for a member, with a one-time code that signs the page in. */
export async function createPageUrl(path = MEMBERSHIP_PATH) {
  const ownPath = addPlatformParameter(path.startsWith('/') ? path : MEMBERSHIP_PATH);
  if (!useSessionStore.getState().token) return `${API_URL}${ownPath}`;
  /** @type {import('../../api/schema').components['schemas']['WebSessionResponse']} */
  const { code } = await api.post('/auth/web-session', { path: ownPath });
  return `${API_URL}/web/session?code=${code}&next=${encodeURIComponent(ownPath)}`;
}

/** @returns {Promise<import('../../api/schema').components['schemas']['UploadResponse']>} */
export function fetchUpload(path) {
  return api.get(`${path}/details`);
}
