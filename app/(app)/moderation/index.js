export { ModerationScreen as default } from '../../../src/features/moderation/screens/ModerationScreen';
