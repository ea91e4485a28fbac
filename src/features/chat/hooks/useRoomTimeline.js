import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useMember } from '../../../session/store';
import { showErrorToast } from '../../../ui/overlays/Toast';
import { fetchMessage } from '../api';
import { buildRows } from '../messageRows';
import { removeEntry, useOutboxStore } from '../sync/outbox';
import { getTimeline, registerRoom } from '../sync/timelines';

async function openInitialMessage(timeline, messageId, firstUnreadSequence) {
  if (messageId) {
    const loaded = timeline.state.messages?.find(({ id }) => id === messageId);
    const message = loaded ?? (await fetchMessage(messageId).catch(showErrorToast));
    if (message) return timeline.open(message.sequence, true);
  }
  return timeline.open(firstUnreadSequence);
}

/** The room's rows. It opens at `messageId`, else at the first unread message, else at the end. */
export function useRoomTimeline(channel, messageId) {
  const member = useMember();
  const [timeline] = useState(() => getTimeline(channel.id));
  const [firstUnreadSequence] = useState(channel.firstUnreadSequence);
  const [wasOpen] = useState(() => !messageId && timeline.isOpenAt(firstUnreadSequence));
  const [hasOpened, setHasOpened] = useState(wasOpen);
  const state = useStore(timeline.store);
  const { messages, hasOlder, hasNewer } = state;
  const entries = useOutboxStore(
    useShallow((outbox) => outbox.entries.filter(({ channelId }) => channelId === channel.id)),
  );

  useEffect(() => registerRoom(channel.id), [channel.id]);

  useEffect(() => {
    if (wasOpen && !messageId) timeline.syncMissedMessages();
    else
      openInitialMessage(timeline, messageId, firstUnreadSequence).then(() => setHasOpened(true));
  }, [timeline, wasOpen, messageId, firstUnreadSequence]);

  // The history confirms an entry whose `message.new` frame was lost.
  useEffect(() => {
    if (entries.length === 0) return;
    const ownMessages = messages?.filter(({ senderId }) => senderId === member.id) ?? [];
    ownMessages.forEach(({ clientMessageId }) => removeEntry(clientMessageId));
  }, [messages, entries, member.id]);

  const rows = useMemo(
    () =>
      messages &&
      buildRows({
        messages,
        entries: hasNewer ? [] : entries,
        member,
        firstUnreadSequence,
        hasOlder,
      }),
    [messages, entries, member, firstUnreadSequence, hasOlder, hasNewer],
  );
  return { timeline, state, rows: hasOpened ? rows : null };
}
