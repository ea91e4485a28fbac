import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useDebouncedValue } from '../lib/useDebouncedValue';

export const useSearchStore = create(
  persist(() => ({ terms: {}, choices: {} }), {
    name: 'searchTerms',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ terms }) => ({ terms }),
  }),
);

/**
 * The search term of one screen, kept until sign-out.
 * `text` belongs in the field; `query` is trimmed and debounced for the request.
 */
export function useSearch(screenKey) {
  const text = useSearchStore((state) => state.terms[screenKey] ?? '');
  const query = useDebouncedValue(text.trim());

  function setText(nextText) {
    useSearchStore.setState(({ terms }) => ({ terms: { ...terms, [screenKey]: nextText } }));
  }

  return { text, setText, query };
}

export function clearSearches() {
  useSearchStore.setState({ terms: {}, choices: {} });
}

function storeChoice(key, value) {
  useSearchStore.setState(({ choices }) => ({ choices: { ...choices, [key]: value } }));
}

/** Like `useState`, for a filter or sort order that outlives its component until sign-out. */
export function useStoredChoice(key, defaultValue) {
  const value = useSearchStore((state) => state.choices[key] ?? defaultValue);
  return [value, (nextValue) => storeChoice(key, nextValue)];
}

/** The segment in the route's `tab` parameter, or else the last one: the tab bar drops parameters. */
export function useSegment(screenKey, names) {
  const { tab } = useLocalSearchParams();
  const linkedName = names.includes(tab) ? tab : null;
  useEffect(() => {
    if (linkedName) storeChoice(`${screenKey}:segment`, linkedName);
  }, [screenKey, linkedName]);
  // Selected this way, storing the linked name does not render the screen a second time.
  return useSearchStore(({ choices }) => linkedName ?? choices[`${screenKey}:segment`] ?? names[0]);
}
