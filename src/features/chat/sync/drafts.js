import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const useDraftStore = create(
  persist(() => ({ drafts: {}, files: {} }), {
    name: 'chatDrafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useDraft(channelId) {
  return useDraftStore((state) => state.drafts[channelId] ?? '');
}

export function setDraft(channelId, text) {
  useDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [channelId]: text || undefined },
  }));
}

/** @returns {import('../../../adapters/context').PickedFile | null} */
export function useDraftFile(channelId) {
  return useDraftStore((state) => state.files[channelId] ?? null);
}

export function setDraftFile(channelId, file) {
  useDraftStore.setState(({ files }) => ({ files: { ...files, [channelId]: file ?? undefined } }));
}

export function clearDrafts() {
  useDraftStore.setState({ drafts: {}, files: {} });
}
