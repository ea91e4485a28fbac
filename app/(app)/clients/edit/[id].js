export { EditClientScreen as default } from '../../../../src/features/clients/screens/EditClientScreen';
