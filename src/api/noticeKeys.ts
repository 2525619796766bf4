import type {InfiniteData} from '@tanstack/react-query';

import type {ListNoticesParams, NoticeList} from './generated/api';

export type NoticePages = InfiniteData<NoticeList>;

/** Every query under this key holds NoticePages and receives live changes. */
export const NOTICE_LIST_KEY = ['noticeList'] as const;
export const FEED_KEY = [...NOTICE_LIST_KEY, 'feed'] as const;
export const SEARCH_KEY = [...NOTICE_LIST_KEY, 'search'] as const;
export const MY_NOTICES_KEY = [...NOTICE_LIST_KEY, 'mine'] as const;
export const NOTICE_KEY = ['notice'] as const;
export const COMMENTS_KEY = ['comments'] as const;

export const getFeedKey = (params: ListNoticesParams) =>
  [...FEED_KEY, params] as const;

export type FeedKey = ReturnType<typeof getFeedKey>;

/** Holds a Notice, or null once the notice is removed or no longer visible. */
export const getNoticeKey = (noticeId: string) =>
  [...NOTICE_KEY, noticeId] as const;

export const getCommentsKey = (noticeId: string) =>
  [...COMMENTS_KEY, noticeId] as const;
