import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionList } from '../../../ui/overlays/ActionSheet';
import { RowGroup } from '../../../ui/content/Card';
import { Row } from '../../../ui/content/Row';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Switch } from '../../../ui/controls/Switch';
import { Text } from '../../../ui/content/Text';
import { showErrorToast, showToast } from '../../../ui/overlays/Toast';
import { muteMember, resolveReport } from '../api';

const DURATIONS = ['hour', 'day', 'week'];

function MuteOptions({ member, report, onClose }) {
  const { t } = useTranslation('moderation');
  const [removesMessage, setRemovesMessage] = useState(false);

  async function submitMute(duration) {
    if (report && !removesMessage) return resolveReport(report.id, { action: 'mute', duration });
    await muteMember(member.id, duration);
    if (removesMessage) await resolveReport(report.id, { action: 'remove' });
  }

  const confirmation = t('mute.done', { name: member.displayName });
  const actions = DURATIONS.map((duration) => ({
    title: t(`mute.durations.${duration}`),
    icon: Clock,
    isWrite: true,
    onPress: () => submitMute(duration).then(() => showToast(confirmation), showErrorToast),
  }));
  return (
    <>
      <Text className="text-secondary">{t('mute.message')}</Text>
      {report?.messageId ? (
        <RowGroup>
          <Row
            title={t('mute.removeMessage')}
            trailing={
              <Switch
                label={t('mute.removeMessage')}
                value={removesMessage}
                onChange={setRemovesMessage}
              />
            }
          />
        </RowGroup>
      ) : null}
      <ActionList actions={actions} onClose={onClose} />
    </>
  );
}

/** Open while `member` is set. With `report`, the mute also resolves that report. */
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
