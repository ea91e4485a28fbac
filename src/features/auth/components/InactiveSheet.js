import { useTranslation } from 'react-i18next';

import { openWebPage } from '../../../lib/navigation';
import { Button } from '../../../ui/Button';
import { IllustrationBanner } from '../../../ui/Illustration';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';

export function InactiveSheet({ visible, onClose }) {
  const { t } = useTranslation('auth');

  function openMembershipPage() {
    onClose();
    openWebPage('/membership');
  }

  return (
    <Sheet visible={visible} label={t('inactive.title')} onClose={onClose}>
      <IllustrationBanner name="threadSpools" />
      <Text variant="title" role="heading" className="mt-2">
        {t('inactive.title')}
      </Text>
      <Text className="-mt-1 mb-2 text-secondary">{t('inactive.message')}</Text>
      <Button title={t('inactive.action')} onPress={openMembershipPage} />
      <Button title={t('actions.goBack')} variant="plain" className="-mt-3" onPress={onClose} />
    </Sheet>
  );
}
