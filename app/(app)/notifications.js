export { NotificationsScreen as default } from '../../src/features/notifications/screens/NotificationsScreen';
