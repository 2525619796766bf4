import {parseCrontab} from 'graphile-worker';
import {describe, expect, it} from 'vitest';
import {EXPIRY_BATCH_SIZE} from '../../src/cleanup/jobs.js';
import {createTaskList, CRONTAB} from '../../src/jobs.js';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/utils/time.js';
import {publishNotice} from '../support/actions.js';
import {createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

async function createExpiringRows(): Promise<void> {
  // rate-limiter-flexible reads the system clock.
  server.clock.set(new Date().toISOString());
  await publishNotice(server, await createUser(server));
  await server
    .request(await createUser(server))
    .delete('/me')
    .expect(200);
  await server
    .request()
    .post('/auth/code')
    .send({email: 'anna@example.com'})
    .expect(200);
}

async function countRowsAfterCleanup(table: string): Promise<number> {
  await server.runJob('deleteExpiredRows', {});
  return (await server.query(`SELECT FROM ${table}`)).length;
}

describe('the cleanup of expired rows', () => {
  it.each([
    ['email_codes', 10 * MINUTE_MS, 1],
    ['recognized_texts', DAY_MS, 1],
    ['rate_limits', DAY_MS, HOUR_MS],
    ['deleted_accounts', 30 * DAY_MS, 1],
    // The margin covers a change to or from daylight saving time.
    ['idempotency_records', 30 * DAY_MS, 2 * HOUR_MS],
    ['notifications', 90 * DAY_MS, 2 * HOUR_MS],
  ])('keeps a row of %s for %i ms', async (table, lifetimeMs, marginMs) => {
    await createExpiringRows();

    server.clock.advance(lifetimeMs - marginMs);
    const countBefore = await countRowsAfterCleanup(table);
    server.clock.advance(2 * marginMs);
    const countAfter = await countRowsAfterCleanup(table);

    expect([countBefore, countAfter]).toEqual([1, 0]);
  });

  it('works through a backlog larger than one batch', async () => {
    await server.query(
      'INSERT INTO deleted_accounts SELECT generate_series(0, $1), $2',
      [EXPIRY_BATCH_SIZE, server.clock.now()],
    );

    expect(await countRowsAfterCleanup('deleted_accounts')).toBe(0);
  });

  it('deletes a failed scheduled job, and keeps any other failed job', async () => {
    await server.query(
      `SELECT graphile_worker.add_job('expireNotices', max_attempts => 1), graphile_worker.add_job('purgeAccount');
       UPDATE graphile_worker._private_jobs SET attempts = max_attempts`,
    );

    await server.runJob('deleteExpiredRows', {});

    expect(
      await server.query('SELECT task_identifier FROM graphile_worker.jobs'),
    ).toEqual([{task_identifier: 'purgeAccount'}]);
  });
});

it.each([
  'deleteExpiredRows',
  'deleteOrphanedFiles',
  'refreshReviewLinks',
  'unlockAbandonedJobs',
])('%s is scheduled and has a handler', name => {
  expect(parseCrontab(CRONTAB).map(({task}) => task)).toContain(name);
  expect(createTaskList(server.dependencies)).toHaveProperty(name);
});
