export { OrdersScreen as default } from '../../../src/features/orders/screens/OrdersScreen';
