// Withdraws message notifications from the phone's notification list.
import { socket } from '../../../api/socket';
import { fetchMessage } from '../api';
import { parseMessagePath } from '../navigation';

async function listMessageNotifications(push) {
  const notifications = await push.listShown();
  return notifications
    .map(({ id, category, path }) => ({ id, category, ...parseMessagePath(path) }))
    .filter(({ messageId }) => messageId);
}

/** `isObsolete({category, channelId, messageId})` may be asynchronous, and is called for one at a time. */
async function dismissNotifications(push, isObsolete) {
  for (const notification of await listMessageNotifications(push)) {
    if (await isObsolete(notification)) await push.dismiss(notification.id);
  }
}

/** After any failure but `not_found`, the next connection checks again. */
function checkIsRemoved({ messageId }) {
  return fetchMessage(messageId).then(
    (message) => message.removed,
    (error) => error.code === 'not_found',
  );
}

/** Dismiss the channel's notifications, except those of mentions outside `seenMessageIds`. */
export function dismissSeenNotifications(push, seenChannelId, seenMessageIds) {
  return dismissNotifications(
    push,
    ({ category, channelId, messageId }) =>
      channelId === seenChannelId &&
      (category !== 'mentions' || seenMessageIds.includes(messageId)),
  );
}

/**
 * Dismiss the notifications of removed messages and lost channels, also after a disconnection.
 * @returns {() => void} The function that unsubscribes.
 */
export function subscribeToRemovals(push) {
  const unsubscribers = [
    socket.subscribe('message.removed', ({ message }) =>
      dismissNotifications(push, ({ messageId }) => messageId === message.id),
    ),
    ...['ready', 'channels.changed', 'member.updated'].map((type) =>
      socket.subscribe(type, () => dismissNotifications(push, checkIsRemoved)),
    ),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
