/** @typedef {import('../../../api/schema').components['schemas']['MessageResponse']} Message */

function updateReplyPreview(message, changesById) {
  const original = changesById.get(message.replyTo?.id);
  if (!original || message.replyTo.removed) return message;
  const { text, attachment, removed } = original;
  return { ...message, replyTo: { ...message.replyTo, text, attachment, removed } };
}

/**
 * Add `changes` to `messages`, once each and in sequence order, and update their reply previews.
 * A message that is not loaded yet is added only if `isInRange(sequence)`.
 * @param {Message[]} messages
 * @param {Message[]} changes
 * @returns {Message[]} Unchanged messages keep their identity.
 */
export function mergeMessages(messages, changes, isInRange = () => true) {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  const changesById = new Map();
  for (const change of changes) {
    const loaded = messagesById.get(change.id);
    if (loaded && loaded.revision > change.revision) continue;
    changesById.set(change.id, change);
    if (loaded || isInRange(change.sequence)) messagesById.set(change.id, change);
  }
  return [...messagesById.values()]
    .map((message) => updateReplyPreview(message, changesById))
    .sort((first, second) => first.sequence - second.sequence);
}
