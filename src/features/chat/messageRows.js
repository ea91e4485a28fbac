import { isSameDay } from 'date-fns/isSameDay';

import { isPhoto } from '../../files/attachments';

export const MAX_ALBUM_SIZE = 10;
const ALBUM_INTERVAL_MS = 2 * 60_000;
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

/** Stays the same when an unconfirmed entry becomes a stored message. */
export function getMessageKey({ senderId, clientMessageId }) {
  return `${senderId}:${clientMessageId}`;
}

/** The messages that a row shows. */
export function listRowMessages({ message, album }) {
  return album ?? [message];
}

function canBeInAlbum({ attachment, catalogItem, cause }) {
  return Boolean(attachment) && isPhoto(attachment) && !catalogItem && cause !== 'permanent';
}

function continuesAlbum(messages, { message, isGroupStart }) {
  const previous = messages.at(-1);
  return (
    !isGroupStart &&
    !message.text &&
    !message.replyTo &&
    messages.length < MAX_ALBUM_SIZE &&
    [previous, message].every(canBeInAlbum) &&
    Date.parse(message.createdAt) - Date.parse(previous.createdAt) < ALBUM_INTERVAL_MS
  );
}

/** Join consecutive photos into the row of the first, which alone can have a caption. */
function mergeAlbums(rows) {
  const mergedRows = [];
  for (const row of rows) {
    const lastRow = mergedRows.at(-1);
    if (lastRow && continuesAlbum(listRowMessages(lastRow), row)) {
      lastRow.album = [...listRowMessages(lastRow), row.message];
    } else {
      mergedRows.push(row);
    }
  }
  return mergedRows;
}

/**
 * One row for each message, album and unconfirmed entry. Separators belong to the row beneath them,
 * so that every key stays on its message when older pages are added above.
 * `firstUnreadSequence` is from when the room opened, or null if nothing was unread.
 */
export function buildRows({ messages, entries, member, firstUnreadSequence, hasOlder }) {
  const storedKeys = new Set(messages.map(getMessageKey));
  const unconfirmed = entries.map((entry) => convertEntry(entry, member));
  const allMessages = [
    ...messages,
    ...unconfirmed.filter((entry) => !storedKeys.has(getMessageKey(entry))),
  ];

  const messageRows = allMessages.map((message, index) => {
    const previous = allMessages[index - 1];
    const isNewDay = previous ? !isSameDay(previous.createdAt, message.createdAt) : !hasOlder;
    const isFirstUnread = message.sequence === firstUnreadSequence;
    const isGroupStart = !previous || isNewDay || isFirstUnread || !isSameGroup(previous, message);
    return { key: getMessageKey(message), message, isNewDay, isFirstUnread, isGroupStart };
  });
  const rows = mergeAlbums(messageRows);
  return rows.map((row, index) => ({ ...row, isGroupEnd: rows[index + 1]?.isGroupStart ?? true }));
}

/** The row to open at, or undefined for the end of the list. */
export function findAnchorIndex(rows, { sequence }) {
  const index =
    sequence === null
      ? -1
      : rows.findIndex((row) =>
          listRowMessages(row).some((message) => message.sequence >= sequence),
        );
  return index >= 0 ? index : undefined;
}
