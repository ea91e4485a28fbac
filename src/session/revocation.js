import { api } from '../api/client';

const STORAGE_KEY = 'unrevokedTokens';

async function readTokens(secureStorage) {
  return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? '[]');
}

function writeTokens(secureStorage, tokens) {
  if (tokens.length === 0) return secureStorage.deleteItem(STORAGE_KEY);
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
}

/** Keep `token` in secure storage until the server has ended its session. */
export async function queueRevocation({ secureStorage }, token) {
  await writeTokens(secureStorage, [...(await readTokens(secureStorage)), token]);
}

/** End the sessions of earlier sign-outs. A token whose request gets no answer stays queued. */
export async function revokeQueuedTokens({ secureStorage }) {
  for (const token of await readTokens(secureStorage)) {
    try {
      await api.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } });
    } catch (error) {
      if (error.isRetryable) return;
    }
    const remainingTokens = (await readTokens(secureStorage)).filter((other) => other !== token);
    await writeTokens(secureStorage, remainingTokens);
  }
}
