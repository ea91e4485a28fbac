export { PasswordScreen as default } from '../../../src/features/settings/screens/PasswordScreen';
