import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from '../../i18n/i18n';
import { formatDate } from '../../lib/dates';
import { matchesSearch } from '../../lib/searchText';
import { getAttachmentName, isPhoto, isVideo } from '../../files/attachments';

const MAX_DISPLAYED_COUNT = 99;

export function getFirstName(displayName) {
  return displayName.split(' ')[0];
}

/** The other member of a direct chat, or null for a group channel. */
export function getPeer({ peerId, name, imageUrl }) {
  return peerId ? { id: peerId, displayName: name, avatarUrl: imageUrl } : null;
}

export function formatUnreadCount(count) {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

export function formatDay(timestamp, now = new Date()) {
  const ageInDays = differenceInCalendarDays(now, timestamp);
  if (ageInDays === 0) return i18n.t('today');
  if (ageInDays === 1) return i18n.t('chat:room.yesterday');
  return formatDate(timestamp, isSameYear(now, timestamp) ? 'longWeekdayDate' : 'longDate');
}

/** A message or a reply preview, as one line. */
export function describeMessage({ removed, text, attachment }) {
  if (removed) return i18n.t('chat:message.removed');
  if (text) return text.replace(/\s+/g, ' ');
  if (isPhoto(attachment)) return i18n.t('chat:message.photo');
  return isVideo(attachment) ? i18n.t('chat:message.video') : getAttachmentName(attachment);
}

/** @returns {string | null} */
export function describeTyping(names) {
  if (names.length === 0) return null;
  const [first, second] = names.map(getFirstName);
  const form = ['one', 'two'][names.length - 1] ?? 'many';
  return i18n.t(`chat:typing.${form}`, { first, second });
}

/** A channel's last message, with its sender where the channel's name does not say it. */
export function describePreview({ lastMessage, type, description }, memberId) {
  if (!lastMessage) return description || i18n.t('chat:list.noMessages');
  const text = describeMessage(lastMessage);
  const isOwn = lastMessage.senderId === memberId;
  if (lastMessage.removed || (type === 'direct' && !isOwn)) return text;
  const name = isOwn ? i18n.t('chat:you') : getFirstName(lastMessage.sender.displayName);
  return `${name}: ${text}`;
}

/** The channels whose row has every word of `query`: groups first, each type by latest message. */
export function selectChannels(channels, query, memberId) {
  const isMatch = (channel) =>
    matchesSearch(`${channel.name} ${describePreview(channel, memberId)}`, query);
  const getTime = ({ lastMessage }) => (lastMessage ? Date.parse(lastMessage.createdAt) : 0);
  const getRank = ({ type }) => (type === 'group' ? 0 : 1);
  return channels
    .filter(isMatch)
    .sort((first, second) => getRank(first) - getRank(second) || getTime(second) - getTime(first));
}
