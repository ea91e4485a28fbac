import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/ApiError';
import { Button } from '../../../ui/controls/Button';
import { RowGroup } from '../../../ui/content/Card';
import { FieldError } from '../../../ui/forms/Field';
import { RadioRow } from '../../../ui/forms/RadioRow';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/content/Text';
import { TextField } from '../../../ui/forms/TextField';
import { showToast } from '../../../ui/overlays/Toast';
import { confirmDiscard } from '../../../ui/forms/useUnsavedChangesGuard';
import { useAction } from '../../../ui/controls/useAction';
import { createReport } from '../api';

const REASONS = ['spam', 'harassment', 'inappropriate', 'other'];
const MAX_NOTE_LENGTH = 500;

function ReportForm({ member, messageId, note, onChangeNote, onSent }) {
  const { t } = useTranslation('moderation');
  const [reason, setReason] = useState(null);

  async function submitReport() {
    const subject = messageId ? { messageId } : { memberId: member.id };
    await createReport({ ...subject, reason, note });
    onSent();
    showToast(t('report.done'));
  }
  const creation = useAction(submitReport, { onError: null });

  return (
    <>
      <Text className="text-secondary">{t('report.message', { name: member.displayName })}</Text>
      <View role="radiogroup" aria-label={t('report.reason')}>
        <RowGroup>
          {REASONS.map((option) => (
            <RadioRow
              key={option}
              isSelected={option === reason}
              title={t(`reasons.${option}`)}
              onPress={() => setReason(option)}
            />
          ))}
        </RowGroup>
      </View>
      <TextField
        label={t('report.note')}
        value={note}
        onChangeText={onChangeNote}
        maxLength={MAX_NOTE_LENGTH}
      />
      <FieldError message={creation.error && getErrorMessage(creation.error)} />
      <Button
        isWrite
        title={t('report.submit')}
        disabled={!reason}
        isLoading={creation.isRunning}
        onPress={() => creation.run()}
      />
    </>
  );
}

/** Open while `member` is set. It reports their message `messageId`, or else the member. */
export function ReportSheet({ member, messageId, onClose }) {
  const { t } = useTranslation('moderation');
  const [note, setNote] = useState('');
  if (!member && note) setNote('');

  async function confirmClose() {
    if (!note.trim() || (await confirmDiscard())) onClose();
  }

  const title = t(messageId ? 'report.messageTitle' : 'report.memberTitle');
  return (
    <Sheet visible={Boolean(member)} title={title} onClose={confirmClose}>
      {member ? (
        <ReportForm
          member={member}
          messageId={messageId}
          note={note}
          onChangeNote={setNote}
          onSent={onClose}
        />
      ) : null}
    </Sheet>
  );
}
