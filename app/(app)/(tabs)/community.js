export { CommunityScreen as default } from '../../../src/features/chat/screens/CommunityScreen';
