import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../../ui/content/Card';
import { IconCircle } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { findNextStep, listFirstSteps } from '../firstSteps';

function StepNumber({ number }) {
  return (
    <View className="h-[38px] w-[38px] items-center justify-center rounded-full bg-accent-soft">
      <Text variant="strong" maxFontSizeMultiplier={1.3} className="font-bold text-accent-text">
        {number}
      </Text>
    </View>
  );
}

/** The steps other than the one in the dark card. */
export function FirstSteps({ home }) {
  const { t } = useTranslation('home');
  const steps = listFirstSteps(home)
    .map((step, index) => ({ ...step, number: index + 1 }))
    .filter(({ name }) => name !== findNextStep(home)?.name);
  return (
    <RowGroup>
      {steps.map(({ name, href, isDone, number }) => (
        <Row
          key={name}
          leading={
            isDone ? <IconCircle icon={Check} tone="success" /> : <StepNumber number={number} />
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
