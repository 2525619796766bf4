import type {QueryClient} from '@tanstack/react-query';

import type {
  Notice,
  NoticeActiveMessage,
  NoticeUpdatedMessage,
  VoteChangedMessage,
} from '@/api/generated/api';

import {insertIntoFeeds, transformNotices} from './noticeCache';

export type NoticeMessage =
  | NoticeActiveMessage
  | NoticeUpdatedMessage
  | VoteChangedMessage;

function applyMessage(
  notice: Notice | null,
  message: NoticeMessage,
): Notice | null {
  if (message.type !== 'vote.changed') {
    return message.notice;
  }
  const {openVotes, filledVotes, myVote, status, lastConfirmedAt} = message;
  return (
    notice && {
      ...notice,
      openVotes,
      filledVotes,
      myVote,
      status,
      lastConfirmedAt,
    }
  );
}

/** Applies a batch of `messages`, in order, with one pass over the cache. */
export function applyNoticeMessages(
  queryClient: QueryClient,
  messages: NoticeMessage[],
): void {
  const messagesById = new Map<string, NoticeMessage[]>();
  for (const message of messages) {
    const earlierMessages = messagesById.get(message.noticeId) ?? [];
    messagesById.set(message.noticeId, [...earlierMessages, message]);
  }
  transformNotices(queryClient, notice =>
    (messagesById.get(notice.id) ?? []).reduce(applyMessage, notice),
  );
  insertIntoFeeds(
    queryClient,
    [...messagesById.values()].flatMap(
      noticeMessages => noticeMessages.reduce(applyMessage, null) ?? [],
    ),
  );
}
