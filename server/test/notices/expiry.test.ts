import {describe, expect, it} from 'vitest';
import {DAY_MS} from '../../src/utils/time.js';
import {getNotice, requestVote} from '../support/actions.js';
import {createNotice, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

describe('expiry', () => {
  it.each([
    [30 * DAY_MS - 1, 'Active'],
    [30 * DAY_MS, 'Expired'],
  ])(
    '%i ms after the last confirmation leaves a notice %s',
    async (ageMs, status) => {
      const {id} = await createNotice(server);
      server.clock.advance(ageMs);

      await server.runJob('expireNotices', {});

      expect((await getNotice(server, id)).status).toBe(status);
    },
  );

  it.each([
    ['open', 'Active'],
    ['filled', 'Expired'],
  ] as const)(
    'after a late vote of %s leaves a notice %s',
    async (value, status) => {
      const {id} = await createNotice(server);
      server.clock.advance(20 * DAY_MS);
      await requestVote(server, await createUser(server), id, value);
      server.clock.advance(20 * DAY_MS);

      await server.runJob('expireNotices', {});

      expect((await getNotice(server, id)).status).toBe(status);
    },
  );

  it('refuses votes even before the job has run', async () => {
    const {id} = await createNotice(server);
    server.clock.advance(30 * DAY_MS);

    expect(
      (await requestVote(server, await createUser(server), id, 'open')).body
        .code,
    ).toBe('noticeClosed');
  });

  it('works through a backlog larger than one batch', async () => {
    const poster = await createUser(server);
    await Promise.all(
      Array.from({length: 250}, () => createNotice(server, poster)),
    );
    server.clock.advance(30 * DAY_MS);

    await server.runJob('expireNotices', {});

    expect(await server.query('SELECT DISTINCT status FROM notices')).toEqual([
      {status: 'Expired'},
    ]);
  });
});
