export { BelowMarginScreen as default } from '../../../src/features/products/screens/BelowMarginScreen';
