export { AddProductScreen as default } from '../../../src/features/quotes/screens/AddProductScreen';
