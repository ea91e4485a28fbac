export { AcademyScreen as default } from '../../../src/features/academy/screens/AcademyScreen';
