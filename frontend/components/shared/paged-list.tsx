import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { ErrorBanner } from './banner';
import { Button } from './button';
import { ListCell } from './list-cell';
import { QueryFallback } from './query-fallback';
import { RetryBanner } from './retry-banner';
import { Skeleton } from './skeleton';
import { useStyles } from './styles/page.styles';

export interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<unknown>;
  /** `query.data`, or rows derived from it. Undefined until it has loaded. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  getItemType?: (item: Item) => string;
  /** Rows are recycled, so keep state such as an open sheet outside them. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Full-width content that scrolls with the list. */
  hero?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  /** Called on a pull to refresh or a retry, to refetch what `hero` shows. */
  onRefetch?: () => void;
}

/** A virtualized list with its loading, empty, error and offline states, paging and pull to refresh. */
export function PagedList<Item>({
  query,
  items,
  getKey,
  getItemType,
  renderItem,
  hero,
  header,
  footer,
  empty,
  onRefetch,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Read while rendering, because React Query keeps only such properties up to date.
  const {
    error,
    hasNextPage,
    isEnabled,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    isRefetchError,
    fetchNextPage,
    refetch,
  } = query;
  const canLoadNextPage = !isFetching && hasNextPage;

  function refreshItems(): void {
    onRefetch?.();
    if (!isEnabled) return;
    setIsRefreshing(true);
    void refetch().then(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (canLoadNextPage) void fetchNextPage();
  }

  return (
    <FlashList
      data={items ?? []}
      keyExtractor={getKey}
      getItemType={getItemType}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => <View style={styles.block}>{renderItem(item, index)}</View>}
      ListHeaderComponent={
        <>
          {hero ?? <View style={styles.topSpacer} />}
          {header && <View style={styles.block}>{header}</View>}
          {isRefetchError && isOnline && (
            <View style={styles.block}>
              <RetryBanner query={{ error, refetch: refreshItems }} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <View style={styles.block}>
          {items ? empty : <QueryFallback query={{ error, refetch: refreshItems }} />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.block}>
          {isFetchingNextPage && <Skeleton cardCount={1} />}
          {isFetchNextPageError && <ErrorBanner error={error} />}
          {hasNextPage && !isFetchingNextPage && (
            <Button
              variant="outlined"
              label={t('common.showMore')}
              requiresConnection
              onPress={loadNextPage}
            />
          )}
          {footer}
        </View>
      }
      // FlashList reports reaching the end only once, so it gets no handler that would ignore that.
      onEndReached={canLoadNextPage && !isFetchNextPageError ? loadNextPage : undefined}
      onEndReachedThreshold={2}
      onRefresh={refreshItems}
      refreshing={isRefreshing && isOnline}
      keyboardShouldPersistTaps="handled"
      // The default would hide a new first row above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
