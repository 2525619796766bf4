import type {TaskList} from 'graphile-worker';
import {purgeAccount} from './accountDeletion/jobs.js';
import {applyClaimDecisions} from './claims/jobs.js';
import {deleteExpiredRows, deleteOrphanedFiles} from './cleanup/jobs.js';
import {
  type JobName,
  type JobPayloads,
  unlockAbandonedJobs,
} from './database/jobQueue.js';
import type {Dependencies} from './dependencies.js';
import {advanceAgeBrackets} from './map/jobs.js';
import {applyPhotoDecision, moderateNotice} from './moderation/jobs.js';
import {refreshReviewLinks} from './moderation/reviewLinks.js';
import {expireNotices} from './notices/jobs.js';
import {notifyNearbyUsers, sendPush} from './notifications/jobs.js';
import {deleteMediaFiles} from './photos/storage.js';
import {applyReportDecisions} from './reports/jobs.js';

type JobHandlers = {
  [Name in JobName]: (
    dependencies: Dependencies,
    payload: JobPayloads[Name],
  ) => Promise<void>;
};

const JOB_HANDLERS: JobHandlers = {
  applyClaimDecisions,
  applyPhotoDecision,
  applyReportDecisions,
  advanceAgeBrackets,
  deleteExpiredRows,
  deleteMediaFiles,
  deleteOrphanedFiles,
  expireNotices,
  moderateNotice,
  notifyNearbyUsers,
  purgeAccount,
  refreshReviewLinks,
  sendPush,
  unlockAbandonedJobs: ({pool}) => unlockAbandonedJobs(pool),
};

/** In UTC. The next run replaces a failed one, hence max=1. */
export const CRONTAB = `
* * * * * expireNotices ?max=1
* * * * * advanceAgeBrackets ?max=1
*/10 * * * * refreshReviewLinks ?max=1
17 * * * * deleteExpiredRows ?max=1
37 2 * * * deleteOrphanedFiles ?max=1
* * * * * unlockAbandonedJobs ?max=1&priority=-1
`;

export function createTaskList(dependencies: Dependencies): TaskList {
  return Object.fromEntries(
    // `enqueueJob` has checked the payload against the name.
    Object.entries(JOB_HANDLERS).map(([name, handler]) => [
      name,
      (payload: unknown) => handler(dependencies, payload as never),
    ]),
  );
}
