import {enqueueJob} from '../database/jobQueue.js';
import {runTransaction, type Transaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from '../http/errors.js';
import {consumeRateLimit} from '../http/rateLimits.js';
import {lockNotice} from '../notices/repository.js';
import {hideNotice} from '../notices/transitions.js';
import {
  findReport,
  findTargetAuthorId,
  insertReport,
  lockTarget,
  type ReportRow,
  tallyReports,
} from './repository.js';
import type {NewReport, Report} from './schemas.js';

export const HIDING_REPORT_COUNT = 3;

async function recordReport(
  transaction: Transaction,
  reporterId: string,
  input: NewReport,
  now: Date,
): Promise<ReportRow> {
  const notice =
    input.targetType === 'notice'
      ? await lockNotice(transaction, input.targetId)
      : null;
  const authorId = await findTargetAuthorId(transaction, input);
  if (authorId === null) {
    throw new ApiError('notFound');
  }
  if (authorId === reporterId) {
    throw new ApiError('ownContent');
  }
  const report = await insertReport(transaction, reporterId, input, now);
  if (notice) {
    await enqueueJob(transaction, 'refreshReviewLinks', {});
    if (
      (await tallyReports(transaction, input)).openCount >= HIDING_REPORT_COUNT
    ) {
      await hideNotice(transaction, notice, now);
    }
  }
  return report;
}

export async function createReport(
  dependencies: Dependencies,
  reporterId: string,
  input: NewReport,
): Promise<Report> {
  await consumeRateLimit(dependencies, 'reportsPerUser', reporterId);
  const report = await runTransaction(dependencies.pool, async transaction => {
    await lockTarget(transaction, input);
    return (
      (await findReport(transaction, reporterId, input)) ??
      recordReport(transaction, reporterId, input, dependencies.clock.now())
    );
  });
  return {...report, createdAt: report.createdAt.toISOString()};
}
