// An "@" inside an email address or a URL path starts no mention. The server has the same rule.
const TOKEN_PATTERN = /(\b(?:https?:\/\/|www\.)[^\s<>]+)|((?<![\p{L}\p{N}_/@])@[\p{L}\p{N}_.]+)/giu;
const PARTIAL_MENTION_PATTERN = /(?<![\p{L}\p{N}_/@])@([\p{L}\p{N}_.]{0,30})$/u;

/** Drop the sentence's punctuation from the end of a token, but not a URL's own closing bracket. */
function trimPunctuation(token) {
  const punctuation = token.includes('(') ? '.,;:!?\'"”' : '.,;:!?\'"”)';
  let end = token.length;
  while (punctuation.includes(token[end - 1])) end -= 1;
  return token.slice(0, end);
}

/** @returns {{type: 'text' | 'link' | 'mention', value: string}[]} Parts that join to `text`. */
export function splitMessageText(text) {
  const parts = [];
  let startIndex = 0;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const value = trimPunctuation(match[0]);
    parts.push({ type: 'text', value: text.slice(startIndex, match.index) });
    parts.push({ type: match[1] ? 'link' : 'mention', value });
    startIndex = match.index + value.length;
  }
  parts.push({ type: 'text', value: text.slice(startIndex) });
  return parts.filter((part) => part.value);
}

export function buildLinkUrl(link) {
  return /^www\./i.test(link) ? `https://${link}` : link;
}

/** The caret's index after an edit. iOS and Android report selection and text in opposite orders. */
export function findCaretIndex(previousText, text) {
  const maxLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && previousText[prefixLength] === text[prefixLength])
    prefixLength += 1;
  let suffixLength = 0;
  while (
    suffixLength < maxLength - prefixLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return text.length - suffixLength;
}

/** @returns {{query: string, start: number, end: number} | null} The mention being typed. */
export function findPartialMention(text, caretIndex) {
  const match = PARTIAL_MENTION_PATTERN.exec(text.slice(0, caretIndex));
  return match && { query: match[1], start: match.index, end: caretIndex };
}

export function completeMention(text, { start, end }, username) {
  return `${text.slice(0, start)}@${username} ${text.slice(end).replace(/^ /, '')}`;
}

/** The ids of those `members` whom `text` still names. */
export function selectMentionedIds(text, members) {
  const mentions = splitMessageText(text.toLowerCase()).filter(({ type }) => type === 'mention');
  const isMentioned = ({ username }) => mentions.some(({ value }) => value === `@${username}`);
  return [...new Set(members.filter(isMentioned).map(({ id }) => id))];
}

/** Whether the `mention` part of a text names one of `usernames`. A final dot may be the name's. */
export function isResolvedMention(mention, usernames) {
  const name = mention.slice(1).normalize('NFC').toLowerCase();
  return usernames.some((username) => trimPunctuation(username) === name);
}
