import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/controls/Button';
import { Card } from '../../../ui/content/Card';
import { Notice } from '../../../ui/content/Notice';
import { Text } from '../../../ui/content/Text';

export function PublishPrompt({ isBlocked, onEdit }) {
  const { t } = useTranslation('network');
  if (isBlocked) {
    return (
      <Notice
        tone="warning"
        icon={EyeOff}
        title={t('showcase.blockedTitle')}
        message={t('showcase.blockedMessage')}
      />
    );
  }
  return (
    <Card className="gap-1 bg-inverse">
      <Text variant="heading" className="text-on-inverse">
        {t('showcase.setUpTitle')}
      </Text>
      <Text className="text-on-inverse-secondary">{t('showcase.setUpMessage')}</Text>
      <Button title={t('showcase.setUp')} isWrite className="mt-3" onPress={onEdit} />
    </Card>
  );
}
