import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import type { Pages } from '@/hooks/usePages';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { ErrorState } from '../states/ErrorState';
import { RefreshFailure } from '../states/RefreshFailure';
import { Skeleton } from '../states/Skeleton';
import { column } from './column';
import { ListCell } from './ListCell';

interface Props<Row> {
  query: Pages<unknown>;
  /** The query's items, perhaps with headings put between them. */
  rows: Row[];
  renderRow: (row: Row) => ReactNode;
  /** Rows of different kinds are recycled apart. */
  kindOf?: (row: Row) => string;
  header?: ReactNode;
  empty: ReactNode;
  /** Replaces refetching the query alone. */
  onRefresh?: () => Promise<unknown>;
  onViewableItemsChanged?: FlashListProps<Row>['onViewableItemsChanged'];
  ref?: Ref<FlashListRef<Row>>;
}

/** An endless list with its loading, empty and error states. Rows are recycled, so keep no state in them. */
export function PagedList<Row extends { id: string }>({
  query,
  rows,
  renderRow,
  kindOf,
  header,
  empty,
  onRefresh,
  onViewableItemsChanged,
  ref,
}: Props<Row>): ReactNode {
  const { bottom } = useSafeAreaInsets();

  function placeholder(): ReactNode {
    if (query.data) return empty;
    return query.isError ? (
      <ErrorState error={query.error} onRetry={onRefresh ?? query.refetch} />
    ) : (
      <Skeleton />
    );
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const renderItem = ({ item }: { item: Row }): ReactElement => (
    <View style={styles.row}>{renderRow(item)}</View>
  );

  return (
    <FlashList
      ref={ref}
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={kindOf}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      onViewableItemsChanged={onViewableItemsChanged}
      // Left on, a row added at the top would arrive above the fold, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      refreshControl={usePullToRefresh(onRefresh ?? query.refetch)}
      ListHeaderComponent={<View style={[styles.header, header ? styles.row : null]}>{header}</View>}
      ListEmptyComponent={<View style={column}>{placeholder()}</View>}
      ListFooterComponent={
        <View style={[column, { paddingBottom: space.md + bottom }]}>
          {query.isFetchingNextPage && <Skeleton rows={1} />}
          {query.data && (
            <RefreshFailure
              error={query.error}
              onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.lg, gap: space.md },
  row: { ...column, paddingBottom: space.md },
});
