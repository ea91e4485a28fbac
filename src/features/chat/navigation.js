import { router } from 'expo-router';

export function openChannel(channelId) {
  router.push(`/chat/${channelId}`);
}

export function openMessage({ id, channelId }) {
  router.push(`/chat/${channelId}?message=${id}`);
}

/** @returns {{channelId?: string, messageId?: string}} The ids in a route of `openMessage`. */
export function parseMessagePath(path = '') {
  const [, channelId, messageId] = /^\/chat\/([^?]+)\?message=(.+)$/.exec(path) ?? [];
  return { channelId, messageId };
}
