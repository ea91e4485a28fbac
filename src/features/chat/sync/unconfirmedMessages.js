// Outbox entries that the server may have stored, although no confirmation arrived.
import { findSentMessage, removeMessage } from '../api';
import { removeEntry, useOutboxStore } from './outbox';

function forgetDiscardedId(id) {
  useOutboxStore.setState(({ discardedIds }) => ({
    discardedIds: discardedIds.filter((discardedId) => discardedId !== id),
  }));
}

/** @returns {Promise<boolean>} False after a failed request, which the next connection repeats. */
async function deleteIfStored(id) {
  try {
    const message = await findSentMessage(id);
    if (message) await removeMessage(message.id);
    return true;
  } catch {
    return false;
  }
}

/** Drop the entry, and delete its message if that was stored. */
export async function discardEntry({ clientMessageId, isWritten }) {
  removeEntry(clientMessageId);
  if (!isWritten) return;
  useOutboxStore.setState(({ discardedIds }) => ({
    discardedIds: [...discardedIds, clientMessageId],
  }));
  // The id is kept until the next connection, because the frame may still be in transit.
  await deleteIfStored(clientMessageId);
}

/** Handle a message that the member sent, as it arrives from the server. */
export function confirmEntry({ clientMessageId, removed }) {
  removeEntry(clientMessageId);
  const isDiscarded = useOutboxStore.getState().discardedIds.includes(clientMessageId);
  if (isDiscarded && !removed) deleteIfStored(clientMessageId);
}

/** After a reconnection, ask the server about each failed or discarded entry. Nothing is sent. */
export async function reconcileOutbox() {
  const { entries, discardedIds } = useOutboxStore.getState();
  for (const { clientMessageId, status, isWritten } of entries) {
    if (status !== 'failed' || !isWritten) continue;
    if (await findSentMessage(clientMessageId).catch(() => null)) removeEntry(clientMessageId);
  }
  for (const id of discardedIds) {
    if (await deleteIfStored(id)) forgetDiscardedId(id);
  }
}
