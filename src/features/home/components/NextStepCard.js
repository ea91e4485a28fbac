import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '../../../ui/content/Icon';
import { Text } from '../../../ui/content/Text';
import { Touchable } from '../../../ui/controls/Touchable';

export function NextStepCard({ step: { name, href } }) {
  const { t } = useTranslation('home');
  return (
    <Touchable
      className="flex-row items-center gap-3 rounded-card bg-inverse p-4"
      onPress={() => router.push(href)}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="overline" className="text-accent">
          {t('nextStep')}
        </Text>
        <Text variant="heading" className="text-on-inverse">
          {t(`steps.${name}.title`)}
        </Text>
        <Text variant="small" className="text-on-inverse-secondary">
          {t(`steps.${name}.subtitle`)}
        </Text>
      </View>
      <IconCircle icon={ArrowRight} tone="solid" size={44} />
    </Touchable>
  );
}
