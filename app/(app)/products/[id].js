export { ProductScreen as default } from '../../../src/features/products/screens/ProductScreen';
