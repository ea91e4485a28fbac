export { SupplyStockScreen as default } from '../../../../src/features/stock/screens/SupplyStockScreen';
