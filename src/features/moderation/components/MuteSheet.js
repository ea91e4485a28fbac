import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { ActionList } from '../../../ui/ActionSheet';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { showErrorToast, showToast } from '../../../ui/Toast';
import { muteMember, resolveReport } from '../api';

const DURATIONS = ['hour', 'day', 'week'];

/** Open while `member` is set. With `reportId`, the mute also resolves that report. */
export function MuteSheet({ member, reportId, onClose }) {
  const { t } = useTranslation('moderation');
  const name = member?.displayName;

  function submitMute(duration) {
    const request = reportId
      ? resolveReport(reportId, { action: 'mute', duration })
      : muteMember(member.id, duration);
    request.then(() => showToast(t('mute.done', { name })), showErrorToast);
  }

  const actions = DURATIONS.map((duration) => ({
    title: t(`mute.durations.${duration}`),
    icon: Clock,
    isWrite: true,
    onPress: () => submitMute(duration),
  }));
  return (
    <Sheet
      visible={Boolean(member)}
      overline={t('title')}
      title={t('mute.title', { name })}
      onClose={onClose}
    >
      <Text className="text-secondary">{t('mute.message')}</Text>
      <ActionList actions={actions} onClose={onClose} />
    </Sheet>
  );
}
