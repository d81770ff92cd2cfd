import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useApp } from '../../core/context';
import type { PagedQuery } from '../../core/data/use-paged-query';
import { Divider } from '../Layout';
import { LoadError } from '../LoadError';
import { RefetchError } from '../RefetchError';
import { useColors } from '../theme';
import { Skeleton } from './Skeleton';

type ListItem = string | { id: string };

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the list, and stays while it loads. */
  header?: ReactElement;
  /** The list remounts at its top when this changes. Defaults to the query's key. */
  listKey?: string;
  listRef?: Ref<FlatList<Item>>;
  /** Called on pull to refresh, to reload what the header shows. */
  onRefresh?(): void;
  onContentSizeChange?(width: number, height: number): void;
}

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : item.id;
}

/** A list with paging, pull to refresh, and its loading, empty, error and offline states. */
export const PagedList = observer(function PagedList<Item extends ListItem>({
  query,
  renderItem,
  emptyState,
  header,
  listKey = query.key,
  listRef,
  onRefresh,
  onContentSizeChange,
}: PagedListProps<Item>): ReactNode {
  const colors = useColors();
  const { platform } = useApp();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [endReachedAt, setEndReachedAt] = useState<string>();
  const { items, error, hasNextPage, isFetching } = query;

  // Derived from state, so that reaching the end during a refetch still loads the next page after it.
  const position = `${query.key}:${items?.length}`;
  const isAtEnd = endReachedAt === position || items?.length === 0;
  const shouldFetchNextPage = isAtEnd && hasNextPage && !isFetching && !error;
  const fetchNextPage = useLatestCallback(query.fetchNextPage);
  useEffect(() => {
    if (shouldFetchNextPage) fetchNextPage();
  }, [shouldFetchNextPage, fetchNextPage]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    setEndReachedAt(undefined);
    onRefresh?.();
    await query.refreshList();
    setIsRefreshing(false);
  }

  function renderEmptyList(): ReactElement {
    if (items && !hasNextPage) return emptyState;
    return error && !isFetching ? (
      <LoadError error={error} onRetry={query.retryFetch} />
    ) : (
      <Skeleton />
    );
  }

  return (
    <>
      {items && error && <RefetchError isFetching={isFetching} onRetry={query.retryFetch} />}
      <FlatList
        key={listKey}
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item }) => renderItem(item)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={hasNextPage && !error ? <Skeleton entryCount={1} /> : null}
        onEndReached={() => setEndReachedAt(position)}
        onEndReachedThreshold={1.5}
        onContentSizeChange={onContentSizeChange}
        initialNumToRender={6}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        // react-native-web would also blur the input on a programmatic scroll.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={styles.content}
        refreshControl={
          <platform.RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
    </>
  );
});

// Lets the last entry scroll clear of a floating button.
const styles = StyleSheet.create({ content: { paddingBottom: 96 } });
