export { NewSupplyScreen as default } from '../../../src/features/supplies/screens/NewSupplyScreen';
