import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useDebouncedValue } from '../lib/useDebouncedValue';

export const useSearchStore = create(
  persist(() => ({ terms: {} }), {
    name: 'searchTerms',
    storage: createJSONStorage(() => AsyncStorage),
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
