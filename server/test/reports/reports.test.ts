import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {DAY_MS} from '../../src/utils/time.js';
import {
  applyDecision,
  getNotice,
  getProfile,
  publishNotice,
  requestComment,
  requestReport,
} from '../support/actions.js';
import {
  createNotice,
  createUser,
  createUsers,
  type TestUser,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {openSubscription} from '../support/testSocket.js';

const server = useTestServer();
const UPHOLD_ONE =
  "UPDATE reports SET state = 'Upheld' WHERE id = (SELECT id FROM reports LIMIT 1)";
const DISMISS_ALL = "UPDATE reports SET state = 'Dismissed'";

async function reportByUsers(
  count: number,
  targetType: string,
  targetId: string,
): Promise<void> {
  const users = await createUsers(server, count);
  await Promise.all(
    users.map(user => requestReport(server, user, targetType, targetId)),
  );
}

async function createHiddenNotice(
  status = 'Active',
): Promise<{id: string; poster: TestUser}> {
  const poster = await createUser(server);
  const {id} = await createNotice(server, poster, {status});
  await reportByUsers(3, 'notice', id);
  return {id, poster};
}

describe('POST /reports', () => {
  it.each([
    [2, 'Active'],
    [3, 'Hidden'],
    [8, 'Hidden'],
  ])('by %i users at once leaves a notice %s', async (count, status) => {
    const poster = await createUser(server);
    const {id} = await createNotice(server, poster);

    await reportByUsers(count, 'notice', id);

    expect((await getNotice(server, id, poster)).status).toBe(status);
  });

  it('counts one report per user, also in parallel', async () => {
    const user = await createUser(server);
    const {id} = await createNotice(server);

    const responses = await Promise.all(
      [1, 2, 3].map(() => requestReport(server, user, 'notice', id)),
    );

    expect(new Set(responses.map(({text}) => text)).size).toBe(1);
    expect((await getNotice(server, id)).status).toBe('Active');
  });

  it('accepts the notice of a user whom the reporter has just blocked', async () => {
    const user = await createUser(server);
    const poster = await createUser(server);
    await server.request(user).put(`/blocks/${poster.id}`);

    expect(
      (
        await requestReport(
          server,
          user,
          'notice',
          (
            await createNotice(server, poster)
          ).id,
        )
      ).body.state,
    ).toBe('Open');
  });

  it("refuses the caller's own content", async () => {
    const user = await createUser(server);

    expect(
      (
        await requestReport(
          server,
          user,
          'notice',
          (
            await createNotice(server, user)
          ).id,
        )
      ).body.code,
    ).toBe('ownContent');
  });

  it.each(['notice', 'comment', 'user'])(
    'refuses an unknown %s',
    async targetType => {
      expect(
        (
          await requestReport(
            server,
            await createUser(server),
            targetType,
            randomUUID(),
          )
        ).status,
      ).toBe(404);
    },
  );
});

describe('dismissing the reports', () => {
  it.each(['Active', 'Filled', 'Expired'])(
    'restores a notice to %s',
    async status => {
      const {id} = await createHiddenNotice(status);

      await applyDecision(server, DISMISS_ALL);

      expect((await getNotice(server, id)).status).toBe(status);
    },
  );

  it('expires a notice whose time ran out while it was Hidden', async () => {
    const {id} = await createHiddenNotice();
    server.clock.advance(31 * DAY_MS);

    await applyDecision(server, DISMISS_ALL);

    expect((await getNotice(server, id)).status).toBe('Expired');
  });

  it('keeps the notice Hidden while one is Open', async () => {
    const {id, poster} = await createHiddenNotice();

    await applyDecision(
      server,
      `${DISMISS_ALL} WHERE id IN (SELECT id FROM reports LIMIT 2)`,
    );

    expect((await getNotice(server, id, poster)).status).toBe('Hidden');
  });

  it('broadcasts the notice that hiding had withdrawn', async () => {
    const client = await openSubscription(server);
    const {id} = await createHiddenNotice();
    expect(await client.takeMessage('notice.updated')).toMatchObject({
      noticeId: id,
      status: 'Hidden',
      notice: null,
    });

    await applyDecision(server, DISMISS_ALL);

    expect((await client.takeMessage('notice.active')).noticeId).toBe(id);
  });
});

describe('upholding a report', () => {
  it('rejects the notice, reverses its XP, deletes its photo and tells the poster', async () => {
    const poster = await createUser(server);
    const {id} = await publishNotice(server, poster);
    await reportByUsers(3, 'notice', id);

    await applyDecision(server, "UPDATE reports SET state = 'Upheld'");

    expect(await getNotice(server, id, poster)).toMatchObject({
      status: 'Rejected',
      rejectionReason: 'reportUpheld',
    });
    expect((await getProfile(server, poster)).xp).toBe(1);
    expect(await server.listMediaFiles()).toEqual([]);
    expect(
      await server.query(
        "SELECT FROM notifications WHERE kind = 'noticeRejected'",
      ),
    ).toHaveLength(1);
  });

  it("closes the target's other reports", async () => {
    await createHiddenNotice();

    await applyDecision(server, UPHOLD_ONE);

    expect(await server.query('SELECT DISTINCT state FROM reports')).toEqual([
      {state: 'Upheld'},
    ]);
  });

  it('hides a comment', async () => {
    const {id} = await createNotice(server);
    const {body: comment} = await requestComment(
      server,
      await createUser(server),
      id,
    );
    await reportByUsers(1, 'comment', comment.id);

    await applyDecision(server, UPHOLD_ONE);

    expect(
      (await server.request().get(`/notices/${id}/comments`)).body.items,
    ).toEqual([]);
    expect((await getNotice(server, id)).commentCount).toBe(0);
  });

  it('suspends a user and withdraws their notices', async () => {
    const user = await createUser(server);
    const {id} = await createNotice(server, user);
    await reportByUsers(1, 'user', user.id);
    const client = await openSubscription(server);

    await applyDecision(server, UPHOLD_ONE);

    expect((await getProfile(server, user)).isSuspended).toBe(true);
    expect(await client.takeMessage('notice.updated')).toMatchObject({
      noticeId: id,
      notice: null,
    });
  });

  it('on a user is undone by dismissing it', async () => {
    const user = await createUser(server);
    await reportByUsers(1, 'user', user.id);
    await applyDecision(server, UPHOLD_ONE);

    await applyDecision(server, DISMISS_ALL);

    expect((await getProfile(server, user)).isSuspended).toBe(false);
  });
});
