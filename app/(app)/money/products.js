export { ProductEarningsScreen as default } from '../../../src/features/money/screens/ProductEarningsScreen';
