import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SupplyList } from '../../supplies/components/SupplyList';
import { ProductList } from '../components/ProductList';

export function PricingScreen() {
  const { t } = useTranslation();
  const tab = useLocalSearchParams().tab === 'supplies' ? 'supplies' : 'products';
  const List = tab === 'supplies' ? SupplyList : ProductList;
  const switcher = (
    <SegmentedControl
      label={t('modules.pricing')}
      options={[
        { value: 'products', label: t('products:title') },
        { value: 'supplies', label: t('supplies:title') },
      ]}
      value={tab}
      onChange={(value) => router.setParams({ tab: value })}
    />
  );
  return (
    <Screen>
      <List switcher={switcher} />
    </Screen>
  );
}
