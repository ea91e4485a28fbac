export { UnknownLinkScreen as default } from '../src/features/shell/screens/UnknownLinkScreen';
