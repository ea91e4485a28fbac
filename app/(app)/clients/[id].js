export { ClientScreen as default } from '../../../src/features/clients/screens/ClientScreen';
