import { isSameDay } from 'date-fns/isSameDay';

const GROUP_INTERVAL_MS = 5 * 60_000;

/** Give an outbox entry the fields of a message, so that one component renders both. */
function convertEntry(entry, member) {
  return {
    mentions: [],
    mentionedUsernames: [],
    ...entry,
    senderId: member.id,
    sender: member,
    reactions: {},
    attachment: entry.file && { ...entry.file, ...entry.attachment, localUri: entry.file.uri },
  };
}

function isSameGroup(previous, message) {
  return (
    previous.senderId === message.senderId &&
    Boolean(previous.removed) === Boolean(message.removed) &&
    Date.parse(message.createdAt) - Date.parse(previous.createdAt) < GROUP_INTERVAL_MS
  );
}

/**
 * One row for each message and unconfirmed entry. Separators belong to the row beneath them, so
 * that every key stays on its message when older pages are added above.
 * `firstUnreadSequence` is from when the room opened, or null if nothing was unread.
 */
export function buildRows({ messages, entries, member, firstUnreadSequence, hasOlder }) {
  const buildKey = ({ senderId, clientMessageId }) => `${senderId}:${clientMessageId}`;
  const storedKeys = new Set(messages.map(buildKey));
  const unconfirmed = entries.map((entry) => convertEntry(entry, member));
  const allMessages = [
    ...messages,
    ...unconfirmed.filter((entry) => !storedKeys.has(buildKey(entry))),
  ];

  const rows = allMessages.map((message, index) => {
    const previous = allMessages[index - 1];
    const isNewDay = previous ? !isSameDay(previous.createdAt, message.createdAt) : !hasOlder;
    const isFirstUnread = message.sequence === firstUnreadSequence;
    const isGroupStart = !previous || isNewDay || isFirstUnread || !isSameGroup(previous, message);
    return { key: buildKey(message), message, isNewDay, isFirstUnread, isGroupStart };
  });
  return rows.map((row, index) => ({ ...row, isGroupEnd: rows[index + 1]?.isGroupStart ?? true }));
}

/** The row to open at, or undefined for the end of the list. */
export function findAnchorIndex(rows, { sequence }) {
  const index = sequence === null ? -1 : rows.findIndex((row) => row.message.sequence >= sequence);
  return index >= 0 ? index : undefined;
}
