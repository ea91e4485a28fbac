export { ProductStockScreen as default } from '../../../../src/features/stock/screens/ProductStockScreen';
