import type {
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import {
  type ComponentProps,
  type ReactElement,
  type Ref,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, RefreshControl, View} from 'react-native';

import {getErrorMessage} from '@/api/errors';
import {color} from '@/constant/theme';

import AppText from './AppText';
import Button from './Button';
import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';
import OfflineBanner from './OfflineBanner';

interface QueryListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  /** An infinite query loads its next page at the end of the list. */
  query: UseQueryResult | UseInfiniteQueryResult;
  items: Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  skeleton: ComponentProps<typeof ListSkeleton>['leading'];
  header?: ReactElement;
  emptyState: ReactElement | null;
  /** Replaces the refetch of `query` on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A server list with its loading, empty, error and offline states. */
export default function QueryList<Item>({
  ref,
  query,
  items,
  getItemKey,
  renderItem,
  skeleton,
  header,
  emptyState,
  onRefresh = () => query.refetch(),
}: QueryListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pagedQuery = 'fetchNextPage' in query ? query : null;
  const hasData = query.data !== undefined;

  function refreshList(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    void pagedQuery?.fetchNextPage({cancelRefetch: false});
  }

  function renderEmptyList(): ReactElement | null {
    if (hasData) {
      return emptyState;
    }
    return query.isError && !query.isFetching ? (
      <ErrorState error={query.error} onRetry={() => void query.refetch()} />
    ) : (
      <ListSkeleton leading={skeleton} />
    );
  }

  function renderFooter(): ReactElement | null {
    if (pagedQuery?.isFetchingNextPage) {
      return <ListSkeleton leading={skeleton} rowCount={1} />;
    }
    return pagedQuery?.isFetchNextPageError ? (
      <View className="px-5 py-3">
        <AppText variant="caption" color="secondary" className="text-center">
          {getErrorMessage(t, query.error)}
        </AppText>
        <Button
          variant="link"
          label={t('common.retry')}
          onPress={loadNextPage}
        />
      </View>
    ) : null;
  }

  return (
    <FlatList
      ref={ref}
      data={items}
      keyExtractor={getItemKey}
      renderItem={({item}) => renderItem(item)}
      contentContainerClassName="grow pb-3"
      ListHeaderComponent={
        <>
          {hasData && (
            <OfflineBanner
              updatedAt={query.dataUpdatedAt}
              hasFailed={query.isRefetchError}
              className="mx-5 my-2"
            />
          )}
          {header}
        </>
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter()}
      onEndReached={() => {
        if (pagedQuery?.hasNextPage && !pagedQuery.isFetchNextPageError) {
          loadNextPage();
        }
      }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={color.brand}
          colors={[color.brand]}
        />
      }
    />
  );
}
