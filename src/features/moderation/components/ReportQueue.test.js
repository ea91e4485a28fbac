import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember, renderApp } from '../../../testing/renderApp';

const REPORT = {
  id: 'report-1',
  reporter: { id: 'member-2', displayName: 'Paula Rocha' },
  reportedMember: { id: 'member-3', displayName: 'Bia Nunes' },
  reason: 'spam',
  createdAt: '2027-01-10T09:00:00Z',
};

test('a report that is being dismissed takes no second press', async () => {
  const { requests } = await renderApp('/moderation', {
    member: buildMember({ role: 'moderator' }),
    responses: { 'GET /reports': { items: [REPORT], nextCursor: null } },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Dismiss', busy: true }));

  expect(requests.filter(({ key }) => key.startsWith('POST /reports'))).toHaveLength(1);
});
