import type {QueryClient} from '@tanstack/react-query';

import {hideLeaderboardName} from '@/account/hideLeaderboardName';
import type {MapContent} from '@/api/generated/api';
import {MAP_CONTENT_KEY} from '@/hooks/useMapContent';

import {removeCommentsByAuthor} from './commentCache';
import {transformNotices} from './noticeCache';
import {updateQueries} from './updateQueries';

/** Drops the content of `userId` from the query cache, without a request. */
export function purgeBlockedUser(
  queryClient: QueryClient,
  userId: string,
): void {
  transformNotices(queryClient, notice =>
    notice.posterId === userId ? null : notice,
  );
  removeCommentsByAuthor(queryClient, userId);
  updateQueries<MapContent>(queryClient, MAP_CONTENT_KEY, content => ({
    ...content,
    pins: content.pins.filter(pin => pin.posterId !== userId),
  }));
  hideLeaderboardName(queryClient, userId);
}
