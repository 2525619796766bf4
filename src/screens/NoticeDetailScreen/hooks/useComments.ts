import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {useApi} from '@/api/ApiContext';
import {type Comment, listComments} from '@/api/generated/api';
import {getCommentsKey} from '@/api/noticeKeys';
import {cursorPaging, listItems} from '@/api/paging';
import {queuedActionsAtom} from '@/offline/outboxAtoms';
import type {CommentAction} from '@/offline/types';
import {useRealtimeEvent} from '@/realtime/useRealtimeEvent';

interface Comments {
  query: UseInfiniteQueryResult;
  comments: Comment[];
  /** The user's comments that have not reached the server, newest first. */
  queuedComments: CommentAction[];
}

export function useComments(noticeId: string): Comments {
  const api = useApi();
  const query = useInfiniteQuery({
    ...cursorPaging,
    queryKey: getCommentsKey(noticeId),
    queryFn: ({pageParam, signal}) =>
      listComments(noticeId, {cursor: pageParam}, {...api, signal}),
    refetchOnMount: 'always',
    // The comments of an opened notice stay readable offline.
    gcTime: Infinity,
  });
  useRealtimeEvent('notice.updated', message => {
    if (message.noticeId === noticeId && message.notice !== null) {
      void query.refetch();
    }
  });

  const comments = listItems(query.data);
  // A refetch can list a comment whose own reply is late or lost.
  const isListed = ({state, userId, comment}: CommentAction): boolean =>
    state.status === 'unconfirmed' &&
    comments.some(
      ({authorId, text}) => authorId === userId && text === comment.text,
    );
  const queuedComments = useAtomValue(queuedActionsAtom)
    .filter(action => action.type === 'comment')
    .filter(action => action.noticeId === noticeId && !isListed(action))
    .reverse();

  return {query, comments, queuedComments};
}
