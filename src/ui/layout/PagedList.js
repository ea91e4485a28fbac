import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, View } from 'react-native';

import { Divider } from '../content/Card';
import { NoResultsState } from '../content/EmptyState';
import { ListCell } from './ListCell';
import { QueryPlaceholder, RefreshError } from './QueryView';
import { useBottomInset } from './Screen';
import { SectionHeader } from '../content/Section';
import { ListSkeleton } from '../content/Skeleton';
import { mergeClasses, useColors } from '../theme';
import { useRefreshControl } from './useRefreshControl';

// By default FlashList fills the first viewport two rows at a time, with a layout pass for each pair.
const OVERRIDE_PROPS = { initialDrawBatchSize: 10 };

function CardRow({ isFirst, isLast, children }) {
  return (
    <View
      className={mergeClasses(
        'overflow-hidden bg-surface',
        isFirst && 'rounded-t-card',
        isLast && 'mb-2.5 rounded-b-card',
      )}
    >
      {isFirst ? null : <Divider />}
      {children}
    </View>
  );
}

/**
 * A virtualized list with paging, pull to refresh and every state of its `query`, whose data has
 * `items`. Rows form one card, or one card for each run of equal `getSection(item).title`; with
 * `columnCount` above 1 they form a grid. Rows are recycled, so they must hold no state.
 */
export function PagedList({
  query,
  items = query.data?.items,
  renderItem,
  getSection,
  columnCount = 1,
  header,
  empty,
  searchQuery,
  filterLabel,
  skeleton = <ListSkeleton />,
  horizontalInset = 16,
}) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);
  const isGrid = columnCount > 1;
  // A grid cell has 5 points of padding on each side, which the list's own inset subtracts.
  const cellPadding = isGrid ? 5 : 0;

  function isInSameSection(item, neighbor) {
    return neighbor !== undefined && getSection?.(item).title === getSection?.(neighbor).title;
  }

  function renderCell({ item, index }) {
    if (isGrid) return <View className="flex-1 px-[5px] pb-2.5">{renderItem(item)}</View>;
    const isFirst = !isInSameSection(item, items[index - 1]);
    return (
      <>
        {isFirst && getSection ? <SectionHeader {...getSection(item)} /> : null}
        <CardRow isFirst={isFirst} isLast={!isInSameSection(item, items[index + 1])}>
          {renderItem(item)}
        </CardRow>
      </>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
  }

  function renderEmptyState() {
    if (!items || query.isPlaceholderData)
      return <QueryPlaceholder query={query} skeleton={skeleton} />;
    return searchQuery ? <NoResultsState query={searchQuery} filterLabel={filterLabel} /> : empty;
  }

  // Offline, the previous filter's rows must not be shown as the current filter's.
  const isOutdated = query.isPlaceholderData && query.isPaused;
  return (
    <FlashList
      data={isOutdated ? [] : items}
      keyExtractor={(item) => item.id}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      overrideProps={OVERRIDE_PROPS}
      numColumns={columnCount}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: horizontalInset - cellPadding,
        paddingBottom: bottomInset,
      }}
      ListHeaderComponent={
        <View style={{ paddingHorizontal: cellPadding }}>
          <RefreshError query={query} className="mb-2.5" />
          {header ? <View className="gap-3 pb-3">{header}</View> : null}
        </View>
      }
      ListEmptyComponent={
        <View style={{ paddingHorizontal: cellPadding }}>{renderEmptyState()}</View>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator className="py-4" color={colors.secondary} aria-hidden />
        ) : null
      }
    />
  );
}
