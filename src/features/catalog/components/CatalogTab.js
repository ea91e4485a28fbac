import BookImage from 'lucide-react-native/icons/book-image';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { useSearch, useStoredChoice } from '../../../session/search';
import { ChipTabs } from '../../../ui/controls/Chip';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { SearchField } from '../../../ui/controls/SearchField';
import { useIsLargeText } from '../../../ui/theme';
import { refreshCatalog, useCatalog, useCatalogCategories } from '../api';
import { CatalogCard, CatalogRow, CatalogSkeleton } from './CatalogCard';

const ALL = 'all';
const FAVOURITES = 'favourites';
// Distinguishes a category named "all" from the filter of that name.
const CATEGORY_PREFIX = 'category:';
const EMPTY_TEXT_KEYS = { [ALL]: 'empty', [FAVOURITES]: 'noFavourites' };

/** `renderScreenHeader` gets the number of results as its overline while there is a search. */
export function CatalogTab({ renderScreenHeader, header }) {
  const { t } = useTranslation('catalog');
  const isLargeText = useIsLargeText();
  const search = useSearch('catalog');
  const [chosenFilter, setChosenFilter] = useStoredChoice('catalog:filter', ALL);
  const categories = useCatalogCategories().data?.items ?? [];
  const options = [
    { value: ALL, label: t('all') },
    { value: FAVOURITES, label: t('favourites') },
    ...categories.map((name) => ({ value: CATEGORY_PREFIX + name, label: name })),
  ];
  // A category disappears with its last item.
  const filter = options.some(({ value }) => value === chosenFilter) ? chosenFilter : ALL;
  const query = useCatalog({
    q: search.query,
    category: filter.startsWith(CATEGORY_PREFIX) ? filter.slice(CATEGORY_PREFIX.length) : undefined,
    favourites: filter === FAVOURITES,
  });
  const filterLabel = options.find(({ value }) => value === filter).label;
  const emptyKey = EMPTY_TEXT_KEYS[filter] ?? 'emptyCategory';

  function describeResults() {
    if (!search.query || !query.data || query.isPlaceholderData) return undefined;
    return t(query.hasNextPage ? 'moreResults' : 'results', { count: query.data.items.length });
  }

  return (
    <>
      {renderScreenHeader(describeResults())}
      <PagedList
        query={{ ...query, refetch: refreshCatalog }}
        filterLabel={filter === ALL ? undefined : filterLabel}
        columnCount={isLargeText ? 1 : 2}
        searchQuery={search.query}
        renderItem={(item) =>
          isLargeText ? <CatalogRow item={item} /> : <CatalogCard item={item} />
        }
        skeleton={isLargeText ? undefined : <CatalogSkeleton />}
        header={
          <>
            {header}
            <SearchField
              value={search.text}
              onChangeText={search.setText}
              placeholder={t('search')}
            />
            <ChipTabs value={filter} onChange={setChosenFilter} options={options} />
          </>
        }
        empty={
          <EmptyState
            icon={filter === FAVOURITES ? Heart : BookImage}
            title={t(`${emptyKey}.title`, { category: filterLabel })}
            message={t(`${emptyKey}.message`)}
          />
        }
      />
    </>
  );
}
