import {runOncePerKey} from '../database/idempotency.js';
import {createPage, type Page, parseCursor} from '../database/pagination.js';
import {runTransaction, type Transaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError, assertNoFieldErrors} from '../http/errors.js';
import {findOffensiveFields} from '../http/offensiveFields.js';
import {publishNoticeEvent} from '../notices/events.js';
import {notifyPosterAndOwner} from '../notices/notifications.js';
import {recountNotice} from '../notices/repository.js';
import {isPublicStatus} from '../notices/serialization.js';
import {getNotice, lockVisibleNotice} from '../notices/service.js';
import {consumeDailyLimit} from '../profiles/dailyLimits.js';
import {getRank} from '../profiles/ranks.js';
import {lockCallerProfile} from '../profiles/service.js';
import {
  type CommentRow,
  findCommentByIdempotencyKey,
  findVisibleComments,
  insertComment,
} from './repository.js';
import type {Comment, NewComment} from './schemas.js';

function serializeComment({
  authorName,
  authorXp,
  createdAt,
  ...fields
}: CommentRow): Comment {
  return {
    ...fields,
    author: {
      id: fields.authorId,
      displayName: authorName,
      rank: getRank(authorXp),
    },
    createdAt: createdAt.toISOString(),
  };
}

function validateComment({
  kind,
  text,
  salaryAmount,
  salaryPeriod,
  currency,
}: NewComment): void {
  const fieldErrors = findOffensiveFields({text});
  if (salaryAmount ?? salaryPeriod ?? currency) {
    if (kind !== 'salary') {
      fieldErrors.kind = 'invalid';
    }
    if (!salaryAmount) {
      fieldErrors.salaryAmount = 'required';
    }
    if (!salaryPeriod) {
      fieldErrors.salaryPeriod = 'required';
    }
  }
  assertNoFieldErrors(fieldErrors);
}

async function recordComment(
  transaction: Transaction,
  authorId: string,
  idempotencyKey: string,
  noticeId: string,
  input: NewComment,
  now: Date,
): Promise<CommentRow> {
  validateComment(input);
  const notice = await lockVisibleNotice(transaction, authorId, noticeId);
  if (!isPublicStatus(notice.status)) {
    throw new ApiError('noticeClosed');
  }
  if (
    !(await consumeDailyLimit(
      transaction,
      await lockCallerProfile(transaction, authorId),
      'comment',
      now,
    ))
  ) {
    throw new ApiError('commentLimitReached');
  }

  const {kind, text, salaryAmount = null, salaryPeriod = null} = input;
  const currency =
    salaryAmount === null ? null : input.currency ?? notice.currency;
  const comment = await insertComment(transaction, {
    noticeId,
    authorId,
    idempotencyKey,
    kind,
    text,
    salaryAmount,
    salaryPeriod,
    currency,
    createdAt: now,
  });
  await publishNoticeEvent(
    transaction,
    'notice.updated',
    await recountNotice(transaction, noticeId),
  );
  await notifyPosterAndOwner(
    transaction,
    notice,
    {kind: 'comment', actorId: authorId, commentId: comment.id},
    now,
  );
  return comment;
}

export function createComment(
  {pool, clock}: Dependencies,
  userId: string,
  key: string,
  noticeId: string,
  input: NewComment,
): Promise<Comment> {
  const now = clock.now();
  return runTransaction(pool, transaction =>
    runOncePerKey(
      transaction,
      {userId, key, operation: `createComment ${noticeId}`},
      now,
      async () => {
        // The row answers a replay whose idempotency record has expired.
        const comment =
          (await findCommentByIdempotencyKey(transaction, userId, key)) ??
          (await recordComment(transaction, userId, key, noticeId, input, now));
        return {
          noticeId: comment.noticeId,
          response: serializeComment(comment),
        };
      },
    ),
  );
}

export async function listComments(
  dependencies: Dependencies,
  viewerId: string | null,
  noticeId: string,
  cursor: string | undefined,
): Promise<Page<Comment>> {
  await getNotice(dependencies, viewerId, noticeId);
  return createPage(
    await findVisibleComments(
      dependencies.pool,
      viewerId,
      noticeId,
      parseCursor(cursor),
    ),
    serializeComment,
  );
}
