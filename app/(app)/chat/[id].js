export { RoomScreen as default } from '../../../src/features/chat/screens/RoomScreen';
