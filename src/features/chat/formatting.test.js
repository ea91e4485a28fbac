import { buildChannel, buildMessage } from '../../testing/chat';
import { selectChannels } from './formatting';

test.each([
  ['makers bridal', 1],
  ['veu paula bridal', 1],
  ['bridal quilt', 0],
])('selectChannels matches %j against the name and preview', (query, expectedCount) => {
  const channel = buildChannel({ lastMessage: buildMessage(1, { text: 'O véu' }) });

  expect(selectChannels([channel], query, 'member-1')).toHaveLength(expectedCount);
});
