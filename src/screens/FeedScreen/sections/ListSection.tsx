import {useScrollToTop} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useRef, useState} from 'react';
import {View} from 'react-native';

import type {Notice} from '@/api/generated/api';
import PagedNoticeList from '@/components/notice/PagedNoticeList';

import NewJobsPill from '../components/NewJobsPill';
import type {Feed} from '../hooks/useFeed';
import {useHeldArrivals} from '../hooks/useHeldArrivals';

const TOP_TOLERANCE = 8;

export default function ListSection({feed}: {feed: Feed}): ReactElement {
  const listRef = useRef<FlashListRef<Notice>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  const {visibleNotices, heldCount} = useHeldArrivals(
    feed.notices,
    isScrolled || isTouched,
  );
  useScrollToTop(listRef);

  const releaseTouch = (): void => setIsTouched(false);

  return (
    <View className="flex-1">
      <PagedNoticeList
        ref={listRef}
        testID="feed-list"
        query={feed.query}
        data={visibleNotices}
        refreshing={feed.isRefreshing}
        onRefresh={feed.refreshFeed}
        // At the top, anchoring would leave an arrival above the viewport.
        maintainVisibleContentPosition={{disabled: !isScrolled}}
        onScroll={({nativeEvent}) =>
          setIsScrolled(nativeEvent.contentOffset.y > TOP_TOLERANCE)
        }
        onTouchStart={() => setIsTouched(true)}
        onTouchEnd={releaseTouch}
        onTouchCancel={releaseTouch}
        onScrollEndDrag={releaseTouch}
      />
      {isScrolled && heldCount > 0 && (
        <NewJobsPill
          count={heldCount}
          onPress={() => listRef.current?.scrollToTop({animated: true})}
        />
      )}
    </View>
  );
}
