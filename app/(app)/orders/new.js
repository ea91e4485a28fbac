export { NewOrderScreen as default } from '../../../src/features/orders/screens/NewOrderScreen';
