import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import Inbox from 'lucide-react-native/icons/inbox';
import Scissors from 'lucide-react-native/icons/scissors';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../ui/content/Card';
import { DashedLine } from '../../../ui/content/DashedLine';
import { Icon } from '../../../ui/content/Icon';
import { Text } from '../../../ui/content/Text';
import { mergeClasses } from '../../../ui/theme';
import { ORDER_STEPS } from '../orderRules';

const STEP_ICONS = [Inbox, Scissors, Gift, Truck];
const STEP_STYLES = {
  done: { background: 'bg-foreground', color: 'background' },
  current: { background: 'bg-accent', color: 'on-accent' },
  upcoming: { background: 'bg-muted', color: 'foreground' },
};

function Step({ label, icon, state }) {
  const { background, color } = STEP_STYLES[state];
  return (
    <View className="flex-1 items-center gap-1.5">
      <View
        className={mergeClasses('h-9 w-9 items-center justify-center rounded-full', background)}
      >
        <Icon icon={state === 'done' ? Check : icon} size={17} color={color} />
      </View>
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.2}
        className={mergeClasses('text-center', state === 'current' && 'font-bold text-foreground')}
      >
        {label}
      </Text>
    </View>
  );
}

export function OrderStepper({ status }) {
  const { t } = useTranslation('orders');
  const currentIndex = ORDER_STEPS.indexOf(status);

  function getStepState(index) {
    if (index === currentIndex) return 'current';
    return index < currentIndex ? 'done' : 'upcoming';
  }

  return (
    <Card
      accessible
      role="img"
      aria-label={t('detail.step', { status: t(`status.${status}`), number: currentIndex + 1 })}
      className="flex-row px-1"
    >
      <DashedLine className="absolute left-[14%] right-[14%] top-[33px]" />
      {ORDER_STEPS.map((step, index) => (
        <Step
          key={step}
          label={t(`status.${step}`)}
          icon={STEP_ICONS[index]}
          state={getStepState(index)}
        />
      ))}
    </Card>
  );
}
