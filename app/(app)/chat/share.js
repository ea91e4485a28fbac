export { ShareItemScreen as default } from '../../../src/features/chat/screens/ShareItemScreen';
