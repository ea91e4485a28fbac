import { useCallback, useMemo, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMember } from '../../../../session/store';
import { useAttachmentViewer } from '../../../../files/useAttachmentViewer';
import { confirmDiscard } from '../../../../ui/forms/useUnsavedChangesGuard';
import { useBlockedIds } from '../../../moderation/api';
import { useRoomTimeline } from '../../hooks/useRoomTimeline';
import { useWriteRestriction } from '../../hooks/useWriteRestriction';
import { COMPOSER_PADDING, RoomFooter } from '../composer/RoomFooter';
import { RoomSheets } from '../sheets/RoomSheets';
import { PinBar } from './PinBar';
import { RoomContext } from './RoomContext';
import { RoomHeader } from './RoomHeader';
import { RoomHistory } from './RoomHistory';

/** An open sheet or the composer's target, with the current version of its message; null once removed. */
function refreshSelection(selection, messages) {
  if (!selection?.message) return selection;
  const message = messages?.find(({ id }) => id === selection.message.id) ?? selection.message;
  return message.removed ? null : { ...selection, message };
}

export function Room({ channel, messageId }) {
  const { id: memberId, rulesAcceptedAt } = useMember();
  const blockedIds = useBlockedIds();
  const restriction = useWriteRestriction(channel, blockedIds);
  const insets = useSafeAreaInsets();
  const { timeline, state, rows } = useRoomTimeline(channel, messageId);
  const { openAttachment, viewer, downloadingId } = useAttachmentViewer();
  const [sheet, setSheet] = useState(null);
  const [chosenTarget, setTarget] = useState(null);
  const target = refreshSelection(chosenTarget, state.messages);
  const isEditing = target?.mode === 'edit';
  const isGroup = channel.type === 'group';

  const changeTarget = useCallback(
    async (mode, message) => {
      if (isEditing && !(await confirmDiscard())) return;
      setTarget({ mode, message });
      if (!rulesAcceptedAt) setSheet({ type: 'rules' });
    },
    [isEditing, rulesAcceptedAt],
  );

  const room = useMemo(
    () => ({
      memberId,
      isGroup,
      blockedIds,
      restriction,
      downloadingId,
      openAttachment,
      openSheet: setSheet,
      startReply: (message) => changeTarget('reply', message),
      startEdit: (message) => changeTarget('edit', message),
      jumpToMessage: (sequence) => timeline.open(sequence, true),
    }),
    [
      memberId,
      isGroup,
      blockedIds,
      restriction,
      downloadingId,
      openAttachment,
      changeTarget,
      timeline,
    ],
  );

  return (
    <RoomContext value={room}>
      <RoomHeader channel={channel} onOpenSheet={setSheet} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={Math.min(COMPOSER_PADDING - insets.bottom, 0)}
        style={{ flex: 1 }}
      >
        <PinBar channelId={channel.id} />
        <RoomHistory channel={channel} timeline={timeline} state={state} rows={rows} />
        <RoomFooter
          channel={channel}
          target={target}
          onClearTarget={() => setTarget(null)}
          onSend={() => timeline.open()}
        />
      </KeyboardAvoidingView>
      <RoomSheets
        channel={channel}
        sheet={refreshSelection(sheet, state.messages)}
        onClose={() => setSheet(null)}
      />
      {viewer}
    </RoomContext>
  );
}
