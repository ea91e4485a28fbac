import FlagOff from 'lucide-react-native/icons/flag-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../../lib/dates';
import { LinkButton } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { Row, RowIcon } from '../../../ui/content/Row';
import { useIsLargeText } from '../../../ui/theme';
import { useModerationLog } from '../api';
import { useUnmute } from './useUnmute';
import { MuteSheet } from './MuteSheet';

const ACTION_APPEARANCES = {
  'message.removed': { textKey: 'removed', icon: Trash, tone: 'danger' },
  'member.muted': { textKey: 'muted', icon: VolumeX, tone: 'warning' },
  'member.unmuted': { textKey: 'unmuted', icon: Volume2, tone: 'success' },
  'report.dismissed': { textKey: 'dismissed', icon: FlagOff, tone: 'neutral' },
};

function LogRow({ entry, onMute, onUnmute }) {
  const { action, detail, moderator, subject, createdAt, isMuteActive } = entry;
  const { t } = useTranslation('moderation');
  const { textKey, icon, tone } = ACTION_APPEARANCES[action];
  const name = subject.displayName;
  const isLargeText = useIsLargeText();

  function renderAction() {
    if (isMuteActive)
      return <LinkButton isWrite title={t('mute.undo')} onPress={() => onUnmute(subject)} />;
    if (action !== 'message.removed') return null;
    return <LinkButton isWrite title={t('queue.mute')} onPress={() => onMute(subject)} />;
  }

  return (
    <Row
      leading={<RowIcon icon={icon} tone={tone} />}
      title={t(`log.${textKey}`, { name, context: detail || undefined })}
      titleLines={8}
      subtitleLines={2}
      subtitle={`${moderator.displayName} · ${formatDate(createdAt, 'dayMonthTime')}`}
      trailing={isLargeText ? null : renderAction()}
    >
      {isLargeText ? <View className="items-start">{renderAction()}</View> : null}
    </Row>
  );
}

export function ModerationLog({ header }) {
  const { t } = useTranslation('moderation');
  const query = useModerationLog();
  const unmuting = useUnmute();
  const [memberToMute, setMemberToMute] = useState(null);
  return (
    <>
      <PagedList
        query={query}
        header={header}
        renderItem={(entry) => (
          <LogRow entry={entry} onMute={setMemberToMute} onUnmute={unmuting.run} />
        )}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('log.emptyTitle')}
            message={t('log.emptyMessage')}
          />
        }
      />
      <MuteSheet member={memberToMute} onClose={() => setMemberToMute(null)} />
    </>
  );
}
