import { useMemo, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMember } from '../../../../session/store';
import { useAttachmentViewer } from '../../../../ui/Attachment';
import { useBlockedIds } from '../../../moderation/api';
import { useRoomTimeline } from '../../hooks/useRoomTimeline';
import { COMPOSER_PADDING, RoomFooter } from '../composer/RoomFooter';
import { RoomSheets } from '../sheets/RoomSheets';
import { RoomContext } from './RoomContext';
import { RoomHeader } from './RoomHeader';
import { RoomHistory } from './RoomHistory';

/** The composer's reply or edit target, as it is now; none once that message is removed. */
function resolveTarget(target, messages) {
  const message = messages?.find(({ id }) => id === target?.message.id) ?? target?.message;
  return message && !message.removed ? { mode: target.mode, message } : null;
}

export function Room({ channel, messageId }) {
  const memberId = useMember().id;
  const blockedIds = useBlockedIds();
  const insets = useSafeAreaInsets();
  const { timeline, state, rows } = useRoomTimeline(channel, messageId);
  const { openAttachment, viewer, downloadingId } = useAttachmentViewer();
  const [sheet, setSheet] = useState(null);
  const [target, setTarget] = useState(null);
  const isGroup = channel.type === 'group';

  const room = useMemo(
    () => ({
      memberId,
      isGroup,
      blockedIds,
      downloadingId,
      openAttachment,
      openSheet: setSheet,
      startReply: (message) => setTarget({ mode: 'reply', message }),
      startEdit: (message) => setTarget({ mode: 'edit', message }),
      jumpToMessage: (sequence) => timeline.open(sequence, true),
    }),
    [memberId, isGroup, blockedIds, downloadingId, openAttachment, timeline],
  );

  return (
    <RoomContext value={room}>
      <RoomHeader channel={channel} onOpenSheet={setSheet} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={Math.min(COMPOSER_PADDING - insets.bottom, 0)}
        style={{ flex: 1 }}
      >
        <RoomHistory channel={channel} timeline={timeline} state={state} rows={rows} />
        <RoomFooter
          channel={channel}
          target={resolveTarget(target, state.messages)}
          onClearTarget={() => setTarget(null)}
          onSend={() => timeline.open()}
        />
      </KeyboardAvoidingView>
      <RoomSheets channel={channel} sheet={sheet} onClose={() => setSheet(null)} />
      {viewer}
    </RoomContext>
  );
}
