import FlagOff from 'lucide-react-native/icons/flag-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { LinkButton } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/content/EmptyState';
import { IconCircle } from '../../../ui/content/Icon';
import { PagedList } from '../../../ui/layout/PagedList';
import { Row } from '../../../ui/content/Row';
import { showErrorToast, showToast } from '../../../ui/overlays/Toast';
import { unmuteMember, useModerationLog } from '../api';

const ACTION_APPEARANCES = {
  'message.removed': { textKey: 'removed', icon: Trash, tone: 'danger' },
  'member.muted': { textKey: 'muted', icon: VolumeX, tone: 'warning' },
  'member.unmuted': { textKey: 'unmuted', icon: Volume2, tone: 'success' },
  'report.dismissed': { textKey: 'dismissed', icon: FlagOff, tone: 'neutral' },
};

function LogRow({ entry: { action, detail, moderator, subject, createdAt, isMuteActive } }) {
  const { t } = useTranslation('moderation');
  const { textKey, icon, tone } = ACTION_APPEARANCES[action];
  const name = subject.displayName;
  const submitUnmute = () =>
    unmuteMember(subject.id).then(() => showToast(t('mute.undone', { name })), showErrorToast);
  return (
    <Row
      leading={<IconCircle icon={icon} tone={tone} />}
      title={t(`log.${textKey}`, { name, context: detail || undefined })}
      titleLines={8}
      subtitleLines={2}
      subtitle={`${moderator.displayName} · ${formatDate(createdAt, 'd MMM, H:mm')}`}
      trailing={
        isMuteActive ? <LinkButton isWrite title={t('mute.undo')} onPress={submitUnmute} /> : null
      }
    />
  );
}

export function ModerationLog({ header }) {
  const { t } = useTranslation('moderation');
  const query = useModerationLog();
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={(entry) => <LogRow entry={entry} />}
      empty={
        <EmptyState icon={ScrollText} title={t('log.emptyTitle')} message={t('log.emptyMessage')} />
      }
    />
  );
}
