import { create as createAxios } from 'axios';

import { i18n } from '../i18n/i18n';
import { convertAxiosError } from './ApiError';
import { API_URL } from './config';

const REQUEST_TIMEOUT_MS = 10_000;

let sessionCallbacks = { getToken: () => null, onUnauthenticated() {}, onModuleLocked() {} };

/** The session calls this once, so that the client needs no import of it. */
export function setSessionCallbacks(callbacks) {
  sessionCallbacks = callbacks;
}

function getAuthorizationHeaders() {
  const token = sessionCallbacks.getToken();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Each method resolves to the response body and rejects with an ApiError. */
export const api = createAxios({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

api.interceptors.request.use((config) => {
  config.headers.set('Accept-Language', i18n.language);
  config.headers.set(getAuthorizationHeaders(), false);
  return config;
});

function isFromCurrentSession(config) {
  const { Authorization } = getAuthorizationHeaders();
  return Boolean(Authorization) && config?.headers.Authorization === Authorization;
}

api.interceptors.response.use(
  (response) => response.data,
  (axiosError) => {
    const error = convertAxiosError(axiosError);
    // A late response to an earlier member's request must not affect the current one.
    if (isFromCurrentSession(axiosError.config)) {
      if (error.code === 'unauthenticated' || error.code === 'inactive') {
        sessionCallbacks.onUnauthenticated(error.code);
      } else if (error.code === 'module_locked') {
        sessionCallbacks.onModuleLocked();
      }
    }
    throw error;
  },
);

/**
 * Create a record whose `body` has a client-generated `id`. If an attempt whose response was lost
 * already stored other content, save this content over it, unless the record was edited since.
 */
export async function createRecord(path, body) {
  try {
    return await api.post(path, body);
  } catch (error) {
    if (error.code !== 'conflict') throw error;
    const { id, ...changes } = body;
    return api.patch(`${path}/${id}`, { ...changes, version: 1 });
  }
}

/** Delete the record at `path`. One that an attempt with a lost response deleted is no error. */
export async function deleteRecord(path) {
  try {
    await api.delete(path);
  } catch (error) {
    if (error.code !== 'not_found') throw error;
  }
}

/** The `source` of an image or video at an API `path` that needs authorization. */
export function buildMediaSource(path) {
  return { uri: `${API_URL}${path}`, headers: getAuthorizationHeaders() };
}
