import { router } from 'expo-router';

export function openChannel(channelId) {
  router.push(`/chat/${channelId}`);
}

export function openMessage({ id, channelId }) {
  router.push(`/chat/${channelId}?message=${id}`);
}
