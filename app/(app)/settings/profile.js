export { ProfileScreen as default } from '../../../src/features/settings/screens/ProfileScreen';
