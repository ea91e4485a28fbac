export { QuotesScreen as default } from '../../../src/features/quotes/screens/QuotesScreen';
