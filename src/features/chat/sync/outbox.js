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

function restoreEntries(stored, current) {
  const failure = { status: 'failed', reason: i18n.t('chat:unsent.interrupted') };
  const restored = (stored?.entries ?? []).map((entry) => ({ ...entry, ...failure }));
  return { entries: [...restored, ...current.entries] };
}

/** An entry's `status` is `uploading`, `pending`, or `failed` with a `reason`. */
export const useOutboxStore = create(
  persist(() => ({ entries: [] }), {
    name: 'chatOutbox',
    storage: createJSONStorage(() => AsyncStorage),
    merge: restoreEntries,
  }),
);

// For each entry in progress, the function that aborts its upload or clears its timeout.
const cancellations = new Map();

function findEntry(id) {
  return useOutboxStore.getState().entries.find((entry) => entry.clientMessageId === id);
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

function failEntry(id, reason) {
  cancelAttempt(id);
  updateEntry(id, { status: 'failed', reason });
}

function writeFrame({ clientMessageId, channelId, text, mentions, attachment, replyTo }) {
  socket.send({
    type: 'message.send',
    clientMessageId,
    channelId,
    text,
    mentions,
    attachmentId: attachment?.id,
    replyToId: replyTo?.id,
  });
}

async function uploadAttachment(id, file) {
  const controller = new AbortController();
  cancellations.set(id, () => controller.abort());
  updateEntry(id, { status: 'uploading', progress: 0, reason: null });
  function storeProgress(ratio) {
    const progress = Math.round(ratio * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
    if (progress !== findEntry(id)?.progress) updateEntry(id, { progress });
  }
  const attachment = await uploadFile(file, {
    signal: controller.signal,
    onProgress: storeProgress,
  });
  updateEntry(id, { attachment });
}

/** Upload the entry's file if that is still to do, then send it. */
export async function transmitEntry(id) {
  const entry = findEntry(id);
  if (!entry) return;
  cancelAttempt(id);
  try {
    if (entry.file && !entry.attachment) await uploadAttachment(id, entry.file);
  } catch (error) {
    failEntry(id, getErrorMessage(error));
    return;
  }
  if (!findEntry(id)) return;
  const timer = setTimeout(
    () => failEntry(id, i18n.t('chat:unsent.timeout')),
    CONFIRMATION_TIMEOUT_MS,
  );
  cancellations.set(id, () => clearTimeout(timer));
  updateEntry(id, { status: 'pending', reason: null });
  writeFrame(findEntry(id));
}

/** @param {{channelId: string, text: string, mentions?: string[], replyTo?: object, file?: object}} content */
export function sendMessage(content) {
  const entry = { ...content, clientMessageId: randomUUID(), createdAt: new Date().toISOString() };
  useOutboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
  return transmitEntry(entry.clientMessageId);
}

/** Drop an entry that was confirmed, cancelled or discarded. */
export function removeEntry(id) {
  if (!findEntry(id)) return;
  cancelAttempt(id);
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.clientMessageId !== id),
  }));
}

/** Handle an `error` frame. */
export function rejectEntry({ clientMessageId, code, message }) {
  if (!findEntry(clientMessageId)) return;
  if (code === 'upload_not_found') updateEntry(clientMessageId, { attachment: null });
  failEntry(clientMessageId, message);
}

/** After a reconnection, repeat the frames that are still waiting, in their order. */
export function resendPendingEntries() {
  const { entries } = useOutboxStore.getState();
  entries.filter((entry) => entry.status === 'pending').forEach(writeFrame);
}

export function clearOutbox() {
  [...cancellations.keys()].forEach(cancelAttempt);
  useOutboxStore.setState({ entries: [] });
}
