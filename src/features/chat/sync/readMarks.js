import { saveOptimistically, useOptimisticValue } from '../../../api/optimistic';
import { socket } from '../../../api/socket';

const CONFIRMATION_TIMEOUT_MS = 10_000;

/** Resolve when the server has counted `channelId` as read up to `sequence`, or on timeout. */
function waitForUnreadUpdate(channelId, sequence) {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, CONFIRMATION_TIMEOUT_MS);
    const unsubscribe = socket.subscribe('unread.update', (frame) => {
      if (frame.channelId === channelId && frame.readSequence >= sequence) stopWaiting();
    });
    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** Show the channel as read up to `sequence` while its `channel.read` frame is in transit. */
export function showAsRead(channelId, sequence) {
  const confirmation = waitForUnreadUpdate(channelId, sequence);
  saveOptimistically({ kind: 'channelRead', id: channelId, value: sequence }, () => confirmation);
}

/** The channel's unread count, which is 0 as soon as its last message was seen. */
export function useUnreadCount({ id, unread, lastMessage }) {
  return useOptimisticValue('channelRead', id, 0) >= lastMessage?.sequence ? 0 : unread;
}
