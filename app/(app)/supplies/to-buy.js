export { ToBuyScreen as default } from '../../../src/features/stock/screens/ToBuyScreen';
