export { WebScreen as default } from '../src/features/web/screens/WebScreen';
