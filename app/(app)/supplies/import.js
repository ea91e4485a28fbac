export { ImportScreen as default } from '../../../src/features/supplies/screens/ImportScreen';
