import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const useDraftStore = create(
  persist(() => ({ drafts: {} }), {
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

export function clearDrafts() {
  useDraftStore.setState({ drafts: {} });
}
