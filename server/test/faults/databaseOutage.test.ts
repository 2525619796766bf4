import {describe, expect, it} from 'vitest';
import {getNotice, getProfile, requestPublish} from '../support/actions.js';
import {createUser} from '../support/factories.js';
import {openSubscription} from '../support/testSocket.js';
import {DatabaseProxy} from './support/databaseProxy.js';
import {
  type ServerProcess,
  startProcess,
  useSharedServer,
  waitForJobs,
} from './support/serverProcess.js';

const server = useSharedServer();

async function startBehindProxy(
  isCheckPaused = false,
): Promise<{proxy: DatabaseProxy; api: ServerProcess}> {
  const proxy = new DatabaseProxy(new URL(server.databaseUrl));
  const databaseUrl = await proxy.listen();
  return {proxy, api: await startProcess(server, {databaseUrl, isCheckPaused})};
}

describe('a database outage', () => {
  it('is answered with 503 until it ends', async () => {
    const {proxy, api} = await startBehindProxy();
    const user = await createUser(server);

    proxy.startOutage();
    const health = await api.request().get('/health');
    const profile = await api.request(user).get('/me');
    proxy.endOutage();

    expect([health.status, profile.status]).toEqual([503, 503]);
    expect((await getProfile(api, user)).id).toBe(user.id);
  });

  it('is followed by a resync, and then by jobs and events as before', async () => {
    const {proxy, api} = await startBehindProxy();
    const client = await openSubscription(api);

    proxy.startOutage();
    await api.request().get('/health').expect(503);
    proxy.endOutage();
    await client.takeMessage('resync');
    const {body} = await requestPublish(api, await createUser(server));

    expect((await client.takeMessage('notice.active')).noticeId).toBe(body.id);
  });

  it('during a job leaves the process running, which repeats the job', async () => {
    const {proxy, api} = await startBehindProxy(true);
    const user = await createUser(server);
    const {body} = await requestPublish(api, user);
    await api.waitForCheck();

    proxy.startOutage();
    api.resumeChecks();
    await api.waitForLog('Failed to fail jobs');
    proxy.endOutage();
    await expect.poll(() => api.checkCount).toBe(2);
    api.resumeChecks();
    await waitForJobs(server);

    expect((await getNotice(api, body.id)).status).toBe('Active');
    expect((await getProfile(api, user)).xp).toBe(11);
  });

  it('during the first query of the job runner does not block later jobs', async () => {
    const proxy = new DatabaseProxy(new URL(server.databaseUrl));
    proxy.interruptStatement('_private_tasks');
    const api = await startProcess(server, {databaseUrl: await proxy.listen()});

    const {body} = await requestPublish(api, await createUser(server));
    await waitForJobs(server);

    expect((await getNotice(api, body.id)).status).toBe('Active');
    await api.waitForLog('The job runner failed');
  });

  it('does not keep the process from stopping', async () => {
    const {proxy, api} = await startBehindProxy();
    await requestPublish(api, await createUser(server));
    await waitForJobs(server);
    proxy.startOutage();
    await api.request().get('/health').expect(503);

    expect(await api.stop('SIGTERM')).toBe(0);
  });
});

describe('a commit whose reply is lost', () => {
  it('leaves one notice with its photo after the retry', async () => {
    const {proxy, api} = await startBehindProxy();
    const user = await createUser(server);

    proxy.dropCommitReply('INSERT INTO notices');
    const attempt = await requestPublish(api, user, {key: 'sign'});
    const retry = await requestPublish(api, user, {key: 'sign'});
    await waitForJobs(server);

    expect([attempt.status, retry.status]).toEqual([503, 201]);
    expect(await server.query('SELECT id, status FROM notices')).toEqual([
      {id: retry.body.id, status: 'Active'},
    ]);
    expect(await server.listMediaFiles()).toHaveLength(2);
  });
});
