export { BlockedMembersScreen as default } from '../../../src/features/moderation/screens/BlockedMembersScreen';
