export { EditOrderScreen as default } from '../../../../src/features/orders/screens/EditOrderScreen';
