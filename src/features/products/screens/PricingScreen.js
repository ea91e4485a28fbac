import { useLocalSearchParams } from 'expo-router';

import { Screen } from '../../../ui/layout/Screen';
import { SupplyList } from '../../supplies/components/SupplyList';
import { ProductList } from '../components/ProductList';

export function PricingScreen() {
  const { tab } = useLocalSearchParams();
  return <Screen>{tab === 'supplies' ? <SupplyList /> : <ProductList />}</Screen>;
}
