import {type Database, queryColumn} from './queries.js';

/** Every job and its payload. A job can run more than once, so each handler is idempotent. */
export interface JobPayloads {
  applyClaimDecisions: {noticeId: string};
  applyPhotoDecision: {noticeId: string};
  applyReportDecisions: {
    targetType: 'notice' | 'comment' | 'user';
    targetId: string;
  };
  advanceAgeBrackets: object;
  deleteExpiredRows: object;
  deleteMediaFiles: {keys: string[]};
  deleteOrphanedFiles: {shardIndex?: number};
  expireNotices: object;
  moderateNotice: {noticeId: string};
  notifyNearbyUsers: {noticeId: string};
  purgeAccount: {userId: string};
  refreshReviewLinks: object;
  sendPush: {notificationId: string};
  unlockAbandonedJobs: object;
}

export type JobName = keyof JobPayloads;

interface JobOptions {
  delaySeconds?: number;
  /** Jobs with a lower number run first; the default is 0. */
  priority?: number;
}

export async function enqueueJobs<Name extends JobName>(
  database: Database,
  name: Name,
  payloads: JobPayloads[Name][],
  {delaySeconds = 0, priority = 0}: JobOptions = {},
): Promise<void> {
  await database.query(
    `SELECT graphile_worker.add_job($1, payload, run_at => now() + make_interval(secs => $3), priority => $4)
     FROM json_array_elements($2) AS payload`,
    [name, JSON.stringify(payloads), delaySeconds, priority],
  );
}

export function enqueueJob<Name extends JobName>(
  database: Database,
  name: Name,
  payload: JobPayloads[Name],
  options?: JobOptions,
): Promise<void> {
  return enqueueJobs(database, name, [payload], options);
}

/** Makes the jobs that these worker pools hold available again. */
export async function unlockWorkerPools(
  database: Database,
  workerPoolIds: string[],
): Promise<void> {
  await database.query('SELECT graphile_worker.force_unlock_workers($1)', [
    workerPoolIds,
  ]);
}

/** Frees the jobs of a killed process, which graphile-worker would keep locked for 4 hours. */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  const workerPoolIds = await queryColumn<string>(
    database,
    "SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '2 minutes'",
  );
  await unlockWorkerPools(database, workerPoolIds);
}
