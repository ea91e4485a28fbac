// Messages that the server has not confirmed. Each keeps its `clientMessageId` through every
// retry, so the server stores it once however often it is sent.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getErrorMessage } from '../../../api/ApiError';
import { socket } from '../../../api/socket';
import { uploadFile } from '../../../files/uploads';
import { i18n } from '../../../i18n/i18n';

export const CONFIRMATION_TIMEOUT_MS = 10_000;
const PROGRESS_STEP_COUNT = 20;
// Refusals that a repeat of the same frame cannot avoid.
const PERMANENT_ERROR_CODES = ['invalid', 'not_found', 'too_many_mentions', 'upload_in_use'];
const PERMANENT_UPLOAD_STATUSES = [400, 413, 415, 422];

/**
 * An entry's `status` is `pending`, `uploading` or `failed`. A failed one has a `reason` to show,
 * and a `cause`: `connection`, `refusal`, `interruption`, or `permanent` when a retry cannot help.
 * `isWritten` is set once its frame was on the socket, so the server may have stored it.
 * `discardedIds` holds such entries after a discard, until the server is known not to have them.
 */
export const useOutboxStore = create(
  persist(() => ({ entries: [], discardedIds: [] }), {
    name: 'chatOutbox',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) => ({
      ...current,
      ...stored,
      entries: [...(stored?.entries ?? []).map(markInterrupted), ...current.entries],
    }),
  }),
);

// For each entry in transit, the function that aborts its upload or clears its timeout.
const cancellations = new Map();

function markInterrupted(entry) {
  if (entry.cause === 'permanent') return entry;
  const reason = i18n.t('chat:unsent.interrupted');
  return { ...entry, status: 'failed', cause: 'interruption', reason };
}

function findEntry(id) {
  return useOutboxStore.getState().entries.find((entry) => entry.clientMessageId === id);
}

function listChannelEntries(channelId) {
  return useOutboxStore.getState().entries.filter((entry) => entry.channelId === channelId);
}

function updateEntry(id, changes) {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      entry.clientMessageId === id ? { ...entry, ...changes } : entry,
    ),
  }));
}

function cancelAttempt(id) {
  cancellations.get(id)?.();
  cancellations.delete(id);
}

function requeueEntry({ clientMessageId }) {
  updateEntry(clientMessageId, { status: 'pending', cause: null, reason: null });
}

/** The entries waiting behind it fail too, unless it can never be sent. */
function failEntry(id, cause, reason) {
  const entry = findEntry(id);
  if (!entry) return;
  const waiting = listChannelEntries(entry.channelId).filter(({ status }) => status !== 'failed');
  for (const { clientMessageId } of cause === 'permanent' ? [entry] : [entry, ...waiting]) {
    cancelAttempt(clientMessageId);
    updateEntry(clientMessageId, { status: 'failed', cause, reason });
  }
  transmitNextEntry(entry.channelId);
}

function writeFrame({
  clientMessageId,
  channelId,
  text,
  mentions,
  attachment,
  catalogItem,
  replyTo,
}) {
  const isWritten = socket.send({
    type: 'message.send',
    clientMessageId,
    channelId,
    text,
    mentions,
    attachmentId: attachment?.id,
    catalogItemId: catalogItem?.id,
    replyToId: replyTo?.id,
  });
  if (isWritten) updateEntry(clientMessageId, { isWritten });
}

function getUploadFailureCause(error) {
  if (PERMANENT_UPLOAD_STATUSES.includes(error.status)) return 'permanent';
  return error.isRetryable ? 'connection' : 'refusal';
}

/** @returns {Promise<boolean>} Whether the entry has its attachment and is still to be sent. */
async function uploadAttachment(id, file) {
  const controller = new AbortController();
  const { signal } = controller;
  cancellations.set(id, () => controller.abort());
  updateEntry(id, { status: 'uploading', progress: 0 });
  function storeProgress(ratio) {
    const progress = Math.round(ratio * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
    if (progress !== findEntry(id)?.progress) updateEntry(id, { progress });
  }
  try {
    const attachment = await uploadFile(file, { signal, onProgress: storeProgress });
    if (!signal.aborted) updateEntry(id, { status: 'pending', attachment });
  } catch (error) {
    if (!signal.aborted) failEntry(id, getUploadFailureCause(error), getErrorMessage(error));
    return false;
  }
  return !signal.aborted;
}

/** A channel has one entry in transit, which keeps its messages in the order written. */
async function transmitNextEntry(channelId) {
  const entry = listChannelEntries(channelId).find(({ status }) => status !== 'failed');
  if (!entry || cancellations.has(entry.clientMessageId)) return;
  const id = entry.clientMessageId;
  if (entry.file && !entry.attachment && !(await uploadAttachment(id, entry.file))) return;
  const timer = setTimeout(
    () => failEntry(id, 'connection', i18n.t('chat:unsent.timeout')),
    CONFIRMATION_TIMEOUT_MS,
  );
  cancellations.set(id, () => clearTimeout(timer));
  writeFrame(findEntry(id));
}

/**
 * Earlier messages of the channel that lacked only a connection are sent first.
 * @param {{channelId: string, text: string, mentions?: string[], replyTo?: object, file?: object, catalogItem?: object}} content
 */
export function sendMessage(content) {
  listChannelEntries(content.channelId)
    .filter(({ cause }) => cause === 'connection')
    .forEach(requeueEntry);
  const entry = {
    ...content,
    clientMessageId: randomUUID(),
    createdAt: new Date().toISOString(),
    status: 'pending',
  };
  useOutboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
  return transmitNextEntry(content.channelId);
}

/** Send a failed entry again, after the failed ones that were written before it. */
export async function retryEntry(id) {
  const entry = findEntry(id);
  if (!entry) return;
  const entries = listChannelEntries(entry.channelId);
  entries
    .slice(0, entries.indexOf(entry) + 1)
    .filter(({ status, cause }) => status === 'failed' && cause !== 'permanent')
    .forEach(requeueEntry);
  await transmitNextEntry(entry.channelId);
}

/** Drop an entry that was confirmed or discarded, and send the next. */
export function removeEntry(id) {
  const entry = findEntry(id);
  if (!entry) return;
  cancelAttempt(id);
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.filter(({ clientMessageId }) => clientMessageId !== id),
  }));
  transmitNextEntry(entry.channelId);
}

/** Handle an `error` frame. */
export function rejectEntry({ clientMessageId, code, message }) {
  if (code === 'upload_not_found') updateEntry(clientMessageId, { attachment: null });
  failEntry(
    clientMessageId,
    PERMANENT_ERROR_CODES.includes(code) ? 'permanent' : 'refusal',
    message,
  );
}

/** After a reconnection, repeat the frames that await their confirmation. */
export function resendPendingEntries() {
  useOutboxStore
    .getState()
    .entries.filter(
      ({ clientMessageId, status }) => status === 'pending' && cancellations.has(clientMessageId),
    )
    .forEach(writeFrame);
}

/** Stop sending. The entries stay until the member retries or discards them. */
export function interruptOutbox() {
  [...cancellations.keys()].forEach(cancelAttempt);
  useOutboxStore.setState(({ entries }) => ({ entries: entries.map(markInterrupted) }));
}

export function clearOutbox() {
  interruptOutbox();
  useOutboxStore.setState({ entries: [], discardedIds: [] });
}
