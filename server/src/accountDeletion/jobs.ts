import {
  enqueueJob,
  enqueueJobs,
  type JobPayloads,
} from '../database/jobQueue.js';
import {runTransaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {publishNoticeEvent} from '../notices/events.js';
import {recountNotice} from '../notices/repository.js';
import {
  deleteUserRows,
  findMediaKeys,
  findOpenReportTargets,
  lockAffectedNotices,
  lockPurges,
} from './repository.js';

export function purgeAccount(
  {pool}: Dependencies,
  {userId}: JobPayloads['purgeAccount'],
): Promise<void> {
  return runTransaction(pool, async transaction => {
    await lockPurges(transaction);
    const otherNoticeIds = await lockAffectedNotices(transaction, userId);
    await enqueueJob(transaction, 'deleteMediaFiles', {
      keys: await findMediaKeys(transaction, userId),
    });
    // A Hidden notice that loses its last Open report would otherwise be in no moderator's queue.
    await enqueueJobs(
      transaction,
      'applyReportDecisions',
      await findOpenReportTargets(transaction, userId),
    );
    await enqueueJob(transaction, 'refreshReviewLinks', {});

    await deleteUserRows(transaction, userId);
    for (const noticeId of otherNoticeIds) {
      await publishNoticeEvent(
        transaction,
        'notice.updated',
        await recountNotice(transaction, noticeId),
      );
    }
  });
}
