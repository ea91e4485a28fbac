export { NewClientScreen as default } from '../../../src/features/clients/screens/NewClientScreen';
