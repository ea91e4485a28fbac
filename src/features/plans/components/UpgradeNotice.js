import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useMember } from '../../../session/store';
import { Button } from '../../../ui/controls/Button';
import { IllustrationBanner } from '../../../ui/content/Illustration';
import { Text } from '../../../ui/content/Text';
import { usePlans } from '../api';

const ILLUSTRATION_NAMES = {
  pricing: 'priceTags',
  quotes: 'linenApron',
  orders: 'marketTote',
  community: 'threadSpools',
  academy: 'sewingPattern',
  network: 'embroideryHoop',
};

// The App Store allows no call to purchase elsewhere, so iOS only describes the plans.
const IS_IOS = Platform.OS === 'ios';

export const ACTION_KEY = IS_IOS ? 'aboutPlans' : 'upgrade';

function usePlansSentence(module) {
  const { t } = useTranslation('plans');
  const plans = usePlans().data?.items ?? [];
  const names = plans.filter((plan) => plan.modules.includes(module)).map((plan) => plan.name);
  if (names.length === 0) return '';
  const lastName = names.pop();
  return t('partOf', { count: names.length + 1, names: names.join(', '), lastName });
}

export function UpgradeNotice({ module, onUpgrade, onClose }) {
  const { t } = useTranslation('plans');
  const { plan } = useMember();
  const plansSentence = usePlansSentence(module);
  return (
    <View>
      <IllustrationBanner name={ILLUSTRATION_NAMES[module]} />
      <Text variant="overline" className="mt-5">
        {t('notInPlan', { plan: plan.name })}
      </Text>
      <Text variant="title" role="heading">
        {t(IS_IOS ? `modules.${module}` : `${module}.title`)}
      </Text>
      <Text className="mb-5 mt-2 text-secondary">{`${t(`${module}.offer`)} ${plansSentence}`}</Text>
      <Button title={t(ACTION_KEY)} onPress={onUpgrade} />
      <Button title={t(IS_IOS ? 'actions.goBack' : 'notNow')} variant="plain" onPress={onClose} />
    </View>
  );
}
