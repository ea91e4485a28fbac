export { PricingDefaultsScreen as default } from '../../../src/features/products/screens/PricingDefaultsScreen';
