export { ClientDirectory as default } from '../../../src/features/clients/components/ClientDirectory';
