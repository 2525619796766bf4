import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {filtersAtom} from '@/atoms/filters';
import {originAtom} from '@/atoms/origin';
import FilterChipRow from '@/components/filters/FilterChipRow';
import OfflineBanner from '@/components/OfflineBanner';
import SafeAreaScreen from '@/components/SafeAreaScreen';

import OutboxAlert from './components/OutboxAlert';
import {useFeed} from './hooks/useFeed';
import EmptySection from './sections/EmptySection';
import HeaderSection from './sections/HeaderSection';
import ListSection from './sections/ListSection';

export default function FeedScreen(): ReactElement {
  const feed = useFeed();
  const filters = useAtomValue(filtersAtom);
  const cityName = useAtomValue(originAtom)?.cityName;
  // Other filters or another city start at the top; a GPS move does not.
  const listKey = JSON.stringify([filters, cityName]);
  return (
    <SafeAreaScreen safeEdges={[]} statusBarStyle="light-content">
      <HeaderSection />
      <FilterChipRow />
      <OfflineBanner
        updatedAt={feed.updatedAt}
        hasFailed={feed.query.isError && feed.notices.length > 0}
        className="mx-5 mt-1.5"
      />
      <OutboxAlert />
      {feed.notices.length === 0 ? (
        <EmptySection feed={feed} />
      ) : (
        <ListSection key={listKey} feed={feed} />
      )}
    </SafeAreaScreen>
  );
}
