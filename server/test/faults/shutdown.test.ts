import {describe, expect, it} from 'vitest';
import {queryColumn} from '../../src/database/queries.js';
import {getNotice, requestPublish, requestVote} from '../support/actions.js';
import {
  createNotice,
  createUser,
  createUsers,
  type TestUser,
} from '../support/factories.js';
import {openSubscription} from '../support/testSocket.js';
import {
  type ServerProcess,
  startProcess,
  useSharedServer,
} from './support/serverProcess.js';

const server = useSharedServer();
const GOING_AWAY = 1001;
const CLIENT_COUNT = 8;
const MAX_REQUESTS_PER_CLIENT = 500;

/** Records the status of each reply under its idempotency key, until a connection fails. */
async function voteUntilRefused(
  api: ServerProcess,
  user: TestUser,
  noticeId: string,
  statusByKey: Map<string, number>,
): Promise<void> {
  for (let index = 0; index < MAX_REQUESTS_PER_CLIENT; index += 1) {
    const key = `${user.id}-${index}`;
    const response = await requestVote(api, user, noticeId, 'open', {
      key,
    }).catch(() => null);
    if (!response) {
      return;
    }
    statusByKey.set(key, response.status);
  }
}

describe('SIGTERM', () => {
  it('under load answers exactly the writes that it stores, and exits with 0', async () => {
    const api = await startProcess(server);
    const {id} = await createNotice(server);
    const users = await createUsers(server, CLIENT_COUNT);
    const statusByKey = new Map<string, number>();
    const load = Promise.all(
      users.map(user => voteUntilRefused(api, user, id, statusByKey)),
    );
    await expect.poll(() => statusByKey.size).toBeGreaterThan(3 * CLIENT_COUNT);

    const exitCode = await api.stop('SIGTERM');
    await load;

    const storedKeys = await queryColumn<string>(
      server.pool,
      'SELECT key FROM idempotency_records',
    );
    expect(exitCode).toBe(0);
    expect(statusByKey).toEqual(new Map(storedKeys.map(key => [key, 200])));
  });

  it('closes the sockets, and finishes the running job before it exits', async () => {
    const api = await startProcess(server, {isCheckPaused: true});
    const client = await openSubscription(api);
    const {body} = await requestPublish(api, await createUser(server));
    await api.waitForCheck();

    const exit = api.stop('SIGTERM');
    expect(await client.closed).toBe(GOING_AWAY);
    api.resumeChecks();

    expect(await exit).toBe(0);
    expect((await getNotice(server, body.id)).status).toBe('Active');
    expect(
      await server.query(
        'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
      ),
    ).toEqual([]);
  });
});
