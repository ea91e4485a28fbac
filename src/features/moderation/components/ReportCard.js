import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRecentTime, formatDateTime } from '../../../lib/dates';
import { AttachmentSummary } from '../../../files/AttachmentSummary';
import { Avatar } from '../../../ui/content/Avatar';
import { Badge } from '../../../ui/content/Badge';
import { Button } from '../../../ui/controls/Button';
import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { Touchable } from '../../../ui/controls/Touchable';

const BUTTON_CLASSES = 'min-h-11 grow px-3';

export function ReportCard({
  report,
  downloadingId,
  pendingAction,
  onOpenAttachment,
  onResolve,
  onMute,
}) {
  const { t } = useTranslation('moderation');
  const { reportedMember, reporter, messageId, messageText, attachment, channelName, note } =
    report;
  const { actionTaken, mutedUntil } = report;
  const isRemoved = actionTaken === 'remove';
  const origin = messageId ? (channelName ?? t('queue.directChat')) : t('queue.memberReport');

  return (
    <View testID="report" className="gap-3 p-4">
      <Row
        leading={
          <Avatar name={reportedMember.displayName} url={reportedMember.avatarUrl} size={40} />
        }
        title={reportedMember.displayName}
        subtitle={`${origin} · ${formatRecentTime(report.createdAt)}`}
        subtitleLines={2}
        trailing={<Badge tone="warning" label={t(`queue.reasons.${report.reason}`)} />}
        className="min-h-0 px-0 py-0"
      />
      {messageText || attachment ? (
        <View className="gap-2 rounded-bubble rounded-bl-corner bg-background px-3 py-2.5">
          {attachment ? (
            <Touchable onPress={() => onOpenAttachment(attachment)}>
              <AttachmentSummary
                attachment={attachment}
                isLoading={downloadingId === attachment.id}
              />
            </Touchable>
          ) : null}
          {messageText ? <Text>{messageText}</Text> : null}
        </View>
      ) : null}
      <Text variant="small">
        {t(note ? 'queue.reportedWithNote' : 'queue.reported', {
          name: reporter.displayName,
          note,
        })}
      </Text>
      {isRemoved || mutedUntil ? (
        <View className="flex-row flex-wrap gap-2">
          {isRemoved ? <Badge tone="success" label={t('queue.removed')} /> : null}
          {mutedUntil ? (
            <Badge tone="success" label={t('mute.current', { time: formatDateTime(mutedUntil) })} />
          ) : null}
        </View>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          isWrite
          title={t(actionTaken ? 'queue.close' : 'queue.dismiss')}
          variant="secondary"
          className={BUTTON_CLASSES}
          isLoading={pendingAction === 'dismiss'}
          onPress={() => onResolve('dismiss')}
        />
        <Button
          isWrite
          title={t('queue.mute')}
          variant="secondary"
          className={BUTTON_CLASSES}
          onPress={onMute}
        />
        {messageId && !isRemoved ? (
          <Button
            isWrite
            title={t('queue.remove')}
            variant="danger"
            className={BUTTON_CLASSES}
            isLoading={pendingAction === 'remove'}
            onPress={() => onResolve('remove')}
          />
        ) : null}
      </View>
    </View>
  );
}
