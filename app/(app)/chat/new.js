export { NewChatScreen as default } from '../../../src/features/chat/screens/NewChatScreen';
