import { useSegment } from '../../../session/search';
import { Screen } from '../../../ui/layout/Screen';
import { SupplyList } from '../../supplies/components/SupplyList';
import { ProductList } from '../components/ProductList';

export function PricingScreen() {
  const tab = useSegment('pricing', ['products', 'supplies']);
  return <Screen>{tab === 'supplies' ? <SupplyList /> : <ProductList />}</Screen>;
}
