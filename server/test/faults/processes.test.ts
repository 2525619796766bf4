import {describe, expect, it} from 'vitest';
import {enqueueJob} from '../../src/database/jobQueue.js';
import {RATE_LIMITS} from '../../src/http/rateLimits.js';
import {DAILY_LIMITS} from '../../src/profiles/dailyLimits.js';
import {
  getNotice,
  getProfile,
  publishNotice,
  requestComment,
  requestPublish,
  requestReport,
} from '../support/actions.js';
import {createNotice, createUser} from '../support/factories.js';
import {openSubscription} from '../support/testSocket.js';
import {
  type ServerProcess,
  startProcess,
  useSharedServer,
  waitForJobs,
} from './support/serverProcess.js';

const server = useSharedServer();

function startTwoProcesses(): Promise<[ServerProcess, ServerProcess]> {
  return Promise.all([startProcess(server), startProcess(server)]);
}

function countStatus(responses: {status: number}[], status: number): number {
  return responses.filter(response => response.status === status).length;
}

describe('a process killed during moderation', () => {
  it('has its job finished by the next process, once the lock is 2 minutes old', async () => {
    const killed = await startProcess(server, {isCheckPaused: true});
    const user = await createUser(server);
    const {body} = await requestPublish(killed, user);
    await killed.waitForCheck();

    await killed.stop('SIGKILL');
    const successor = await startProcess(server);
    await server.query(
      "UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '2 minutes'",
    );
    await enqueueJob(server.pool, 'unlockAbandonedJobs', {});
    await waitForJobs(server);

    expect((await getNotice(successor, body.id)).status).toBe('Active');
    expect((await getProfile(successor, user)).xp).toBe(11);
  });
});

describe("a moderator's decision while no server runs jobs", () => {
  it('takes effect when one starts', async () => {
    const poster = await createUser(server);
    const {id} = await publishNotice(server, poster);
    await requestReport(server, await createUser(server), 'notice', id);
    await server.query("UPDATE reports SET state = 'Upheld'");

    const api = await startProcess(server);
    await waitForJobs(server);

    expect((await getNotice(api, id, poster)).status).toBe('Rejected');
    expect((await getProfile(api, poster)).xp).toBe(1);
    expect(await server.listMediaFiles()).toEqual([]);
  });
});

describe('two processes on one database', () => {
  it('run each job once, and announce its result to the clients of both', async () => {
    const processes = await startTwoProcesses();
    const clients = await Promise.all(
      processes.map(api => openSubscription(api)),
    );
    const user = await createUser(server);

    const responses = await Promise.all(
      [...processes, ...processes, ...processes].map(api =>
        requestPublish(api, user),
      ),
    );
    await waitForJobs(server);

    const noticeIds = responses.map(({body}) => body.id).sort();
    for (const client of clients) {
      const messages = await Promise.all(
        noticeIds.map(() => client.takeMessage('notice.active')),
      );
      expect(messages.map(({noticeId}) => noticeId).sort()).toEqual(noticeIds);
    }
    expect(processes[0].checkCount + processes[1].checkCount).toBe(6);
  });

  it('share the daily limits and the rate limits', async () => {
    const processes = await startTwoProcesses();
    const user = await createUser(server);
    const {id} = await createNotice(server);
    const {points} = RATE_LIMITS.passwordFailuresPerAddress;
    const targets = Array.from({length: 20}, () => processes).flat();

    const comments = await Promise.all(
      targets.map(api => requestComment(api, user, id)),
    );
    const signIns = await Promise.all(
      targets.map(api =>
        api
          .request()
          .post('/auth/password')
          .send({email: user.email, password: 'wrong'}),
      ),
    );

    expect(countStatus(comments, 201)).toBe(DAILY_LIMITS.comment);
    expect(countStatus(signIns, 429)).toBe(targets.length - points);
  });

  it('store one notice when an upload and its retry reach different ones', async () => {
    const processes = await startTwoProcesses();
    const user = await createUser(server);

    const responses = await Promise.all(
      processes.map(api => requestPublish(api, user, {key: 'sign'})),
    );
    await waitForJobs(server);

    expect(countStatus(responses, 201)).toBe(2);
    expect(await server.query('SELECT FROM notices')).toHaveLength(1);
    expect(await server.listMediaFiles()).toHaveLength(2);
  });
});
