import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../testing/renderApp';

const READ_NOTIFICATION = {
  id: 'notification-1',
  category: 'orders',
  title: 'Order due tomorrow',
  body: '',
  path: '/orders',
  createdAt: '2027-01-10T09:00:00Z',
  readAt: '2027-01-10T09:05:00Z',
};

test('unread notifications on a later page can be marked as read', async () => {
  const page = { items: [READ_NOTIFICATION], nextCursor: null, unreadCount: 2 };

  await renderApp('/notifications', { responses: { 'GET /notifications': page } });

  expect(await screen.findByRole('button', { name: 'Mark all as read' })).toBeOnTheScreen();
});
