import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../../ui/content/Card';
import { IconCircle } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { listFirstSteps } from '../firstSteps';

function StepNumber({ number }) {
  return (
    <View className="h-[38px] w-[38px] items-center justify-center rounded-full bg-accent-soft">
      <Text variant="strong" maxFontSizeMultiplier={1.3} className="font-bold text-accent-text">
        {number}
      </Text>
    </View>
  );
}

export function FirstSteps({ home }) {
  const { t } = useTranslation('home');
  return (
    <RowGroup>
      {listFirstSteps(home).map(({ name, href, isDone }, index) => (
        <Row
          key={name}
          leading={
            isDone ? <IconCircle icon={Check} tone="success" /> : <StepNumber number={index + 1} />
          }
          title={t(`steps.${name}.title`)}
          subtitle={t(isDone ? 'actions.done' : `steps.${name}.subtitle`)}
          subtitleLines={2}
          hasChevron
          onPress={() => router.push(href)}
        />
      ))}
    </RowGroup>
  );
}
