import type {FlashListRef} from '@shopify/flash-list';
import {useSetAtom} from 'jotai';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import type {Notice} from '@/api/generated/api';
import {listItems} from '@/api/paging';
import SearchIllustration from '@/assets/illustrations/search.svg';
import EmptyState from '@/components/EmptyState';
import ErrorState from '@/components/ErrorState';
import ListSkeleton from '@/components/ListSkeleton';
import PagedNoticeList from '@/components/notice/PagedNoticeList';
import {useFilterRelaxation} from '@/hooks/useFilterRelaxation';
import {useNoticeListParams} from '@/hooks/useNoticeListParams';

import {useSearchResults} from '../hooks/useSearchResults';
import {recordSearchAtom} from '../recentSearches';

export default function ResultsSection({
  searchText,
}: {
  searchText: string;
}): ReactElement {
  const {t} = useTranslation();
  const query = useSearchResults(searchText);
  const params = useNoticeListParams();
  const {clearAction, widenAction} = useFilterRelaxation();
  const recordSearch = useSetAtom(recordSearchAtom);
  const listRef = useRef<FlashListRef<Notice>>(null);
  const notices = useMemo(() => listItems(query.data), [query.data]);
  const handleOpenNotice = useCallback(
    () => recordSearch(searchText),
    [recordSearch, searchText],
  );

  useEffect(() => listRef.current?.scrollToTop(), [params, searchText]);

  if (notices.length > 0) {
    return (
      <PagedNoticeList
        ref={listRef}
        query={query}
        data={notices}
        onOpenNotice={handleOpenNotice}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    );
  }
  if (query.isPending) {
    return <ListSkeleton leading="photo" rowCount={3} />;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow">
      {query.isError ? (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <EmptyState
          illustration={SearchIllustration}
          title={t('search.emptyTitle')}
          description={t('search.emptyDescription')}
          action={clearAction ?? widenAction}
          secondaryAction={clearAction && widenAction}
        />
      )}
    </ScrollView>
  );
}
