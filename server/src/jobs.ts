import type {TaskList} from 'graphile-worker';
import {
  type JobName,
  type JobPayloads,
  unlockAbandonedJobs,
} from './database/jobQueue.js';
import type {Dependencies} from './dependencies.js';
import {moderateNotice} from './moderation/jobs.js';
import {expireNotices} from './notices/jobs.js';
import {notifyNearbyUsers, sendPush} from './notifications/jobs.js';
import {deleteMediaFiles} from './photos/storage.js';

type JobHandlers = {
  [Name in JobName]: (
    dependencies: Dependencies,
    payload: JobPayloads[Name],
  ) => Promise<void>;
};

const JOB_HANDLERS: JobHandlers = {
  deleteMediaFiles,
  expireNotices,
  moderateNotice,
  notifyNearbyUsers,
  sendPush,
  unlockAbandonedJobs: ({pool}) => unlockAbandonedJobs(pool),
};

/** In UTC. The next run replaces a failed one, hence max=1. */
export const CRONTAB = `
* * * * * expireNotices ?max=1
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
