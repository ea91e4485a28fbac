import { useTranslation } from 'react-i18next';

import { openWebPage } from '../../../lib/navigation';
import { MODULES } from '../../../session/modules';
import { Button } from '../../../ui/controls/Button';
import { RowGroup } from '../../../ui/content/Card';
import { Row, RowIcon } from '../../../ui/content/Row';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/content/Text';

export function MembershipSheet({ visible, onClose }) {
  const { t } = useTranslation('auth');

  function openMembershipPage() {
    onClose();
    openWebPage('/membership');
  }

  return (
    <Sheet
      visible={visible}
      overline={t('membership.overline')}
      title={t('membership.title')}
      onClose={onClose}
      footer={<Button title={t('membership.action')} onPress={openMembershipPage} />}
    >
      <Text className="text-secondary">{t('membership.introduction')}</Text>
      <RowGroup>
        {Object.entries(MODULES).map(([module, { icon }]) => (
          <Row
            key={module}
            leading={<RowIcon icon={icon} />}
            title={t(`modules.${module}`)}
            subtitle={t(`membership.${module}`)}
            subtitleLines={2}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
