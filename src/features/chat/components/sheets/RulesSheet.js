import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Scissors from 'lucide-react-native/icons/scissors';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../../api/ApiError';
import { openWebPage } from '../../../../lib/navigation';
import { Button } from '../../../../ui/controls/Button';
import { RowGroup } from '../../../../ui/content/Card';
import { FieldError } from '../../../../ui/forms/Field';
import { Row, RowIcon } from '../../../../ui/content/Row';
import { Sheet } from '../../../../ui/overlays/Sheet';
import { useAction } from '../../../../ui/controls/useAction';
import { acceptRules } from '../../api';

const RULE_ICONS = {
  respect: HeartHandshake,
  ownership: Scissors,
  spam: MegaphoneOff,
  moderation: ShieldCheck,
};

export function RulesSheet({ visible, onClose }) {
  const { t } = useTranslation('chat');
  const acceptance = useAction(() => acceptRules().then(onClose), { onError: null });

  function openFullRules() {
    onClose();
    openWebPage('/rules');
  }

  const footer = (
    <>
      <FieldError message={acceptance.error && getErrorMessage(acceptance.error)} />
      <Button
        isWrite
        title={t('rules.accept')}
        isLoading={acceptance.isRunning}
        onPress={() => acceptance.run()}
      />
      <Button title={t('rules.readAll')} variant="plain" onPress={openFullRules} />
    </>
  );
  return (
    <Sheet
      visible={visible}
      overline={t('rules.overline')}
      title={t('rules.title')}
      footer={footer}
      onClose={onClose}
    >
      <RowGroup>
        {Object.entries(RULE_ICONS).map(([rule, icon]) => (
          <Row
            key={rule}
            leading={<RowIcon icon={icon} tone="accent" />}
            title={t(`rules.${rule}.title`)}
            subtitle={t(`rules.${rule}.message`)}
            subtitleLines={6}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
