export { SupplyScreen as default } from '../../../src/features/supplies/screens/SupplyScreen';
