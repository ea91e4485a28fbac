import { buildMessage } from '../../testing/chat';
import { buildRows, findAnchorIndex, listRowMessages } from './messageRows';

const MEMBER = { id: 'member-1', displayName: 'Marina Costa' };

function listRows(messages, options) {
  return buildRows({
    messages,
    entries: [],
    member: MEMBER,
    firstUnreadSequence: null,
    hasOlder: false,
    ...options,
  });
}

test.each([
  ['the same sender a minute later', { createdAt: '2027-01-12T09:01:00' }, false],
  ['the same sender an hour later', { createdAt: '2027-01-12T10:00:00' }, true],
  ['another sender', { senderId: 'member-3' }, true],
])('isGroupStart is correct for a message from %s', (description, fields, expectedIsGroupStart) => {
  const rows = listRows([buildMessage(1), buildMessage(2, fields)]);

  expect(rows).toMatchObject([
    { isGroupEnd: expectedIsGroupStart },
    { isGroupStart: expectedIsGroupStart },
  ]);
});

test('each day starts with a separator', () => {
  const rows = listRows([
    buildMessage(1),
    buildMessage(2),
    buildMessage(3, { createdAt: '2027-01-13T00:00:00' }),
  ]);

  expect(rows.map(({ isNewDay }) => isNewDay)).toEqual([true, false, true]);
});

test('the unread separator breaks a group', () => {
  const rows = listRows([buildMessage(1), buildMessage(2)], { firstUnreadSequence: 2 });

  expect(rows).toMatchObject([
    { isFirstUnread: false, isGroupEnd: true },
    { isFirstUnread: true, isGroupStart: true },
  ]);
});

test('a confirmed message keeps the row key of its pending entry', () => {
  const entries = [
    { clientMessageId: 'client-1', status: 'pending', createdAt: '2027-01-12T09:00:00' },
  ];
  const [pendingRow] = listRows([], { entries });

  const rows = listRows([buildMessage(1, { senderId: MEMBER.id })], { entries });

  expect(rows).toMatchObject([{ key: pendingRow.key, message: { id: 'm1' } }]);
});

function buildPhoto(sequence, fields) {
  const attachment = { url: `/uploads/${sequence}`, width: 40, mime: 'image/png' };
  return buildMessage(sequence, { text: null, attachment, ...fields });
}

const listRowSizes = (rows) => rows.map((row) => listRowMessages(row).length);

test.each([
  ['no caption', {}, [2]],
  ['a caption', { text: 'Another' }, [1, 1]],
  ['another sender', { senderId: 'member-3' }, [1, 1]],
  ['a time three minutes later', { createdAt: '2027-01-12T09:03:00' }, [1, 1]],
  ['a removal', { removed: true, attachment: null }, [1, 1]],
])('a photo followed by one with %s has the right rows', (description, fields, expectedSizes) => {
  const rows = listRows([buildPhoto(1, { text: 'Which?' }), buildPhoto(2, fields)]);

  expect(listRowSizes(rows)).toEqual(expectedSizes);
});

test('an album holds ten photos', () => {
  const rows = listRows(Array.from({ length: 12 }, (_, index) => buildPhoto(index + 1)));

  expect(listRowSizes(rows)).toEqual([10, 2]);
});

test('an album is the anchor of its last photo', () => {
  const rows = listRows([buildPhoto(1), buildPhoto(2), buildMessage(3)]);

  expect(findAnchorIndex(rows, { sequence: 2 })).toBe(0);
});
