export { CourseScreen as default } from '../../../src/features/academy/screens/CourseScreen';
