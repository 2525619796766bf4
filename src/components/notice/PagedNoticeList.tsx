import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {type ReactElement, type Ref, useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import type {Notice} from '@/api/generated/api';
import Button from '@/components/Button';
import ListSkeleton from '@/components/ListSkeleton';

import NoticeCard from './NoticeCard';
import NoticeSeparator from './NoticeSeparator';

const getNoticeId = (notice: Notice): string => notice.id;

interface PagedNoticeListProps
  extends Omit<FlashListProps<Notice>, 'renderItem'> {
  ref?: Ref<FlashListRef<Notice>>;
  query: UseInfiniteQueryResult;
  /** Must be referentially stable, or every card renders again. */
  onOpenNotice?: () => void;
}

export default function PagedNoticeList({
  query,
  onOpenNotice,
  ...listProps
}: PagedNoticeListProps): ReactElement {
  const {t} = useTranslation();

  const renderNotice = useCallback(
    ({item}: ListRenderItemInfo<Notice>) => (
      <NoticeCard notice={item} onOpen={onOpenNotice} />
    ),
    [onOpenNotice],
  );

  // A refetch in flight finishes first, since the next cursor comes from it.
  const loadNextPage = async (): Promise<void> => {
    if (query.isFetching && !query.isFetchingNextPage) {
      await query.refetch({cancelRefetch: false});
    }
    await query.fetchNextPage({cancelRefetch: false});
  };

  const footer =
    query.isError && !query.isFetching ? (
      <Button
        variant="link"
        label={t('feed.loadMore')}
        onPress={() => void loadNextPage()}
        className="my-3"
      />
    ) : (
      <ListSkeleton leading="photo" rowCount={1} />
    );

  return (
    <FlashList
      renderItem={renderNotice}
      keyExtractor={getNoticeId}
      ItemSeparatorComponent={NoticeSeparator}
      ListFooterComponent={query.hasNextPage ? footer : null}
      onEndReached={query.hasNextPage ? () => void loadNextPage() : undefined}
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}
