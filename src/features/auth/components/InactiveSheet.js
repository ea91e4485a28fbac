import { useTranslation } from 'react-i18next';

import { openWebPage } from '../../../lib/navigation';
import { Button } from '../../../ui/controls/Button';
import { IllustrationBanner } from '../../../ui/content/Illustration';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/content/Text';

/** `deletionMessage` is the server's text for an account that awaits erasure. */
export function InactiveSheet({ visible, deletionMessage, onClose }) {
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
      <Text className="-mt-1 mb-2 text-secondary">{deletionMessage ?? t('inactive.message')}</Text>
      <Button
        title={t(deletionMessage ? 'inactive.contact' : 'inactive.action')}
        onPress={openMembershipPage}
      />
      <Button title={t('actions.goBack')} variant="plain" className="-mt-3" onPress={onClose} />
    </Sheet>
  );
}
