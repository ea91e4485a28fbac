export { LessonScreen as default } from '../../../../src/features/academy/screens/LessonScreen';
