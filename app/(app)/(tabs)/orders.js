export { OrdersTabScreen as default } from '../../../src/features/orders/screens/OrdersTabScreen';
