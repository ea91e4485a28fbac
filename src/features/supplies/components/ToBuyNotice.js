import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import { useCurrency } from '../../../session/store';
import { Notice } from '../../../ui/content/Notice';
import { useShoppingList } from '../api';

/** Shown only while a counted supply is short. */
export function ToBuyNotice() {
  const { t } = useTranslation('supplies');
  const currency = useCurrency();
  const list = useShoppingList().data;
  if (!list?.items.length) return null;
  return (
    <Notice
      icon={ShoppingBag}
      message={t('stock.notice', {
        count: list.items.length,
        cost: currency.format(list.estimatedCost),
      })}
      onPress={() => router.push('/supplies/to-buy')}
    />
  );
}
