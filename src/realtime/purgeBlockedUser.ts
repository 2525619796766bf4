import type {QueryClient} from '@tanstack/react-query';

import type {MapContent} from '@/api/generated/api';
import {MAP_CONTENT_KEY} from '@/hooks/useMapContent';

import {removeCommentsByAuthor} from './commentCache';
import {transformNotices} from './noticeCache';
import {invalidateServerQueries, updateQueries} from './updateQueries';

/** Drops the content of `userId` at once; the refetch covers names and counts. */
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
  invalidateServerQueries(queryClient);
}
