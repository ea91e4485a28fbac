export { NewsScreen as default } from '../../../src/features/news/screens/NewsScreen';
