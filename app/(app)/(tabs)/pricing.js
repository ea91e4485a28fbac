export { PricingScreen as default } from '../../../src/features/products/screens/PricingScreen';
