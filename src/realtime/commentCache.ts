import type {InfiniteData, QueryClient} from '@tanstack/react-query';

import type {Comment, CommentList} from '@/api/generated/api';
import {COMMENTS_KEY, getCommentsKey} from '@/api/noticeKeys';
import {listItems, mapPageItems} from '@/api/paging';

import {updateQueries} from './updateQueries';

type CommentPages = InfiniteData<CommentList>;

/** Puts a comment that the server has just accepted at the top of its list. */
export function storeComment(queryClient: QueryClient, comment: Comment): void {
  updateQueries<CommentPages>(
    queryClient,
    getCommentsKey(comment.noticeId),
    data =>
      listItems(data).some(({id}) => id === comment.id)
        ? data
        : mapPageItems(data, (items, pageIndex) =>
            pageIndex === 0 ? [comment, ...items] : items,
          ),
  );
}

export function removeCommentsByAuthor(
  queryClient: QueryClient,
  authorId: string,
): void {
  updateQueries<CommentPages>(queryClient, COMMENTS_KEY, data =>
    mapPageItems(data, items =>
      items.filter(comment => comment.authorId !== authorId),
    ),
  );
}
