export { NetworkScreen as default } from '../../../src/features/network/screens/NetworkScreen';
