import { router } from 'expo-router';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../../lib/money';
import { Notice } from '../../../ui/content/Notice';

export function MarginAlert({ alert: { productCount, supplyName, priceChangePct } }) {
  const { t } = useTranslation('products');
  return (
    <Notice
      icon={TrendingUp}
      title={
        supplyName
          ? t('alert.rise', { name: supplyName, amount: formatNumber(priceChangePct) })
          : t('alert.title')
      }
      message={t(supplyName ? 'alert.afterRise' : 'alert.message', { count: productCount })}
      onPress={() => router.push('/products/below-margin')}
    />
  );
}
