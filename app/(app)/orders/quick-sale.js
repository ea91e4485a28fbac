export { QuickSaleScreen as default } from '../../../src/features/orders/screens/QuickSaleScreen';
