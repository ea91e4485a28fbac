export { OrderScreen as default } from '../../../src/features/orders/screens/OrderScreen';
