import { act, renderHook } from '@testing-library/react-native';

import { clearPendingValues } from '../../../api/optimistic';
import { buildChannel, buildMessage } from '../../../testing/chat';
import { showAsRead, useUnreadCount } from './readMarks';

function renderCountAfterReading(sequence) {
  const channel = buildChannel({ unread: 3, lastMessage: buildMessage(9) });
  showAsRead(channel.id, sequence);
  return renderHook(() => useUnreadCount(channel)).result;
}

beforeEach(() => {
  jest.useFakeTimers();
  clearPendingValues();
});

test.each([
  [9, 0],
  [8, 3],
])('reading up to sequence=%i of 9 shows %i unread at once', (sequence, expectedCount) => {
  expect(renderCountAfterReading(sequence).current).toBe(expectedCount);
});

test('the count returns when the server does not confirm the read mark', async () => {
  const count = renderCountAfterReading(9);

  await act(() => jest.advanceTimersByTimeAsync(11_000));

  expect(count.current).toBe(3);
});
