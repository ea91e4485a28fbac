import { useSearch, useStoredChoice } from '../../session/search';

/** The list's search and category. Clear them after adding supplies, which they could hide. */
export function useSupplyFilters() {
  const search = useSearch('supplies');
  const [category, setCategory] = useStoredChoice('supplies:category', '');

  function clearFilters() {
    search.setText('');
    setCategory('');
  }

  return { search, category, setCategory, clearFilters };
}
