import Clock from 'lucide-react-native/icons/clock';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../ui/content/Notice';
import { ListSkeleton } from '../../../ui/content/Skeleton';
import { Text } from '../../../ui/content/Text';
import { useAction } from '../../../ui/controls/useAction';
import { QueryPlaceholder } from '../../../ui/layout/QueryView';
import { ActionList } from '../../../ui/overlays/ActionSheet';
import { Sheet } from '../../../ui/overlays/Sheet';
import { showToast } from '../../../ui/overlays/Toast';
import { muteMember, resolveReport, useMemberCard } from '../api';
import { formatDateTime } from '../../../lib/dates';

const DURATIONS = ['hour', 'day', 'week'];

function MuteOptions({ member, report, onClose }) {
  const { t } = useTranslation('moderation');
  const cardQuery = useMemberCard(member.id);
  const muting = useAction(async (duration) => {
    if (report) await resolveReport(report.id, { action: 'mute', duration });
    else await muteMember(member.id, duration);
    showToast(t('mute.done', { name: member.displayName }));
  });

  // No duration is offered before the current mute is known, since a new one replaces it.
  if (!cardQuery.isFetchedAfterMount || !cardQuery.isSuccess) {
    const skeleton = <ListSkeleton rowCount={DURATIONS.length} hasPicture={false} />;
    return <QueryPlaceholder query={cardQuery} skeleton={skeleton} />;
  }
  const { mutedUntil } = cardQuery.data;
  const actions = DURATIONS.map((duration) => ({
    title: t(`mute.durations.${duration}`),
    icon: Clock,
    isWrite: true,
    onPress: () => muting.run(duration),
  }));
  return (
    <>
      {mutedUntil ? (
        <Notice
          tone="warning"
          icon={VolumeX}
          title={t('mute.current', { time: formatDateTime(mutedUntil) })}
          message={t('mute.replacement')}
        />
      ) : null}
      <Text className="text-secondary">{t('mute.message')}</Text>
      <ActionList actions={actions} onClose={onClose} />
    </>
  );
}

/** Open while `member` is set. With `report`, the mute is recorded on that report. */
export function MuteSheet(props) {
  const { t } = useTranslation('moderation');
  return (
    <Sheet
      visible={Boolean(props.member)}
      overline={t('title')}
      title={t('mute.title', { name: props.member?.displayName })}
      onClose={props.onClose}
    >
      {props.member ? <MuteOptions {...props} /> : null}
    </Sheet>
  );
}
