export { SavedMessagesScreen as default } from '../../../src/features/chat/screens/SavedMessagesScreen';
