import { api } from '../../api/client';
import { API_URL } from '../../api/config';
import { useSessionStore } from '../../session/store';

const DEFAULT_PATH = '/membership';

/** The address that opens `path`: for a member, with a one-time code that signs the page in. */
export async function createPageUrl(path = DEFAULT_PATH) {
  const ownPath = path.startsWith('/') ? path : DEFAULT_PATH;
  if (!useSessionStore.getState().token) return `${API_URL}${ownPath}`;
  /** @type {import('../../api/schema').components['schemas']['WebSessionResponse']} */
  const { code } = await api.post('/auth/web-session', { path: ownPath });
  return `${API_URL}/web/session?code=${code}&next=${encodeURIComponent(ownPath)}`;
}
