export { HomeScreen as default } from '../../../src/features/home/screens/HomeScreen';
