export { NewProductScreen as default } from '../../../src/features/products/screens/NewProductScreen';
