export { RequestsScreen as default } from '../../../../src/features/network/screens/RequestsScreen';
