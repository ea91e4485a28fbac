export { QuoteScreen as default } from '../../../src/features/quotes/screens/QuoteScreen';
