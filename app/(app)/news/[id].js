export { PostScreen as default } from '../../../src/features/news/screens/PostScreen';
