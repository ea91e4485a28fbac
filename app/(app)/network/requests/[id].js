export { RequestScreen as default } from '../../../../src/features/network/screens/RequestScreen';
