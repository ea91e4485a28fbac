import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const NO_FILES = [];

/** Version 0 stored one file for each channel. */
function migrateDrafts({ drafts, files = {} }) {
  const fileLists = Object.entries(files).map(([channelId, file]) => [channelId, [file]]);
  return { drafts, files: Object.fromEntries(fileLists) };
}

const useDraftStore = create(
  persist(() => ({ drafts: {}, files: {}, catalogItems: {} }), {
    version: 1,
    migrate: migrateDrafts,
    name: 'chatDrafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function storeDraftPart(part, channelId, value) {
  useDraftStore.setState((state) => ({
    [part]: { ...state[part], [channelId]: value || undefined },
  }));
}

export function useDraft(channelId) {
  return useDraftStore((state) => state.drafts[channelId] ?? '');
}

export function setDraft(channelId, text) {
  storeDraftPart('drafts', channelId, text);
}

/** @returns {import('../../../adapters/context').PickedFile[]} Several photos, or one other file. */
export function useDraftFiles(channelId) {
  return useDraftStore((state) => state.files[channelId] ?? NO_FILES);
}

export function setDraftFiles(channelId, files) {
  storeDraftPart('files', channelId, files.length > 0 && files);
}

/** @returns {{id: string, title: string} | undefined} */
export function useDraftCatalogItem(channelId) {
  return useDraftStore((state) => state.catalogItems[channelId]);
}

export function setDraftCatalogItem(channelId, item) {
  storeDraftPart('catalogItems', channelId, item && { id: item.id, title: item.title });
}

export function clearDrafts() {
  useDraftStore.setState({ drafts: {}, files: {}, catalogItems: {} });
}
