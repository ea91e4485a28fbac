import { act } from '@testing-library/react-native';

/** Deliver `frame` on the socket of the app that `renderApp` rendered. */
export function receiveFrame(frame) {
  const webSocket = global.WebSocket.mock.results.at(-1).value;
  return act(async () => webSocket.onmessage({ data: JSON.stringify(frame) }));
}

/** A message whose id, text and revision follow from its `sequence`. */
export function buildMessage(sequence, fields) {
  const senderId = fields?.senderId ?? 'member-2';
  return {
    id: `m${sequence}`,
    channelId: 'channel-1',
    clientMessageId: `client-${sequence}`,
    sequence,
    revision: sequence,
    senderId,
    sender: { id: senderId, displayName: 'Paula Rocha', avatarUrl: null },
    text: `m${sequence}`,
    mentions: [],
    mentionedUsernames: [],
    attachment: null,
    replyTo: null,
    reactions: {},
    createdAt: '2027-01-12T09:00:00',
    editedAt: null,
    removed: false,
    ...fields,
  };
}

export function buildChannel(fields) {
  return {
    id: 'channel-1',
    type: 'group',
    name: 'Bridal makers',
    description: '',
    imageUrl: null,
    peerId: null,
    silenced: false,
    unread: 0,
    firstUnreadSequence: null,
    hasMention: false,
    readSequence: 0,
    revision: 0,
    lastMessage: null,
    ...fields,
  };
}

/** One channel in memory, paged like `GET /channels/{id}/messages`. */
export function createChannelFake({ pageSize = 3 } = {}) {
  const messages = new Map();
  let revision = 0;

  function storeMessage(message) {
    messages.set(message.id, message);
    return message;
  }

  function readPage({ before = Infinity, since, after }) {
    const key = after === undefined ? 'sequence' : 'revision';
    const start = after ?? since;
    const ascending = [...messages.values()].sort((first, second) => first[key] - second[key]);
    const matches =
      start === undefined
        ? ascending.filter(({ sequence }) => sequence < before).reverse()
        : ascending.filter((message) => message[key] > start);
    const items = matches.slice(0, pageSize);
    return {
      items,
      nextCursor: items.length === pageSize ? String(items.at(-1)[key]) : null,
      revision,
    };
  }

  const post = (fields) => storeMessage(buildMessage(++revision, fields));
  return {
    readPage,
    post,
    postMany: (count) => Array.from({ length: count }, () => post()),
    change: (id, fields) => storeMessage({ ...messages.get(id), ...fields, revision: ++revision }),
  };
}
