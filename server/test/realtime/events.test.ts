import {describe, expect, it} from 'vitest';
import {
  publishNotice,
  requestComment,
  requestVote,
} from '../support/actions.js';
import {
  BUDAPEST,
  createNotice,
  createUser,
  createUsers,
  moveNorth,
  WARSAW,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {openSubscription, type TestSocket} from '../support/testSocket.js';

const server = useTestServer();

/** Events arrive in order, so a marker event that follows the others proves that no more are coming. */
async function listReceivedTypes(client: TestSocket): Promise<string[]> {
  const marker = await createNotice(server);
  await requestVote(server, await createUser(server), marker.id, 'open');
  await client.takeMessage('vote.changed');
  return client.messages
    .map(({type}) => type)
    .filter(type => type !== 'heartbeat');
}

describe('notice.active', () => {
  it('carries the notice to a guest 2 km away', async () => {
    const client = await openSubscription(server, {
      ...moveNorth(BUDAPEST, 2),
      radiusKm: 3,
    });

    const notice = await publishNotice(server, await createUser(server));

    expect(await client.takeMessage('notice.active')).toEqual({
      type: 'notice.active',
      noticeId: notice.id,
      notice,
    });
  });

  it('does not reach a client outside the radius', async () => {
    const client = await openSubscription(server, {radiusKm: 3});

    await publishNotice(server, await createUser(server), {
      fields: {...moveNorth(BUDAPEST, 3.1)},
    });

    expect(await listReceivedTypes(client)).toEqual([]);
  });

  it('reaches a client whose map shows the position', async () => {
    const client = await openSubscription(server, {
      ...WARSAW,
      bounds: {west: 19, south: 47, east: 20, north: 48},
    });

    const {id} = await publishNotice(server, await createUser(server));

    expect((await client.takeMessage('notice.active')).noticeId).toBe(id);
  });

  it('follows the latest subscription only', async () => {
    const client = await openSubscription(server, WARSAW);
    client.sendSubscription(BUDAPEST);
    await client.takeMessage('subscribed');

    await publishNotice(server, await createUser(server), {
      fields: {...WARSAW},
    });

    expect(await listReceivedTypes(client)).toEqual([]);
  });

  it('does not reach a user who blocked the poster after subscribing', async () => {
    const poster = await createUser(server);
    const blocker = await createUser(server);
    const client = await openSubscription(server, {token: blocker.token});
    await server.request(blocker).put(`/blocks/${poster.id}`);

    await publishNotice(server, poster);

    expect(await listReceivedTypes(client)).toEqual([]);
  });
});

describe('notice.updated', () => {
  it('tells the poster the moderation result at any distance', async () => {
    const poster = await createUser(server);
    const client = await openSubscription(server, {
      ...WARSAW,
      token: poster.token,
    });

    await publishNotice(server, poster);

    expect(await client.takeMessage('notice.updated')).toMatchObject({
      status: 'Active',
      notice: {status: 'Active'},
    });
  });

  it('tells only the poster of a rejection', async () => {
    const poster = await createUser(server);
    const posterClient = await openSubscription(server, {token: poster.token});
    const guestClient = await openSubscription(server);
    server.fakes.classifyPhoto.mockResolvedValue(1);

    await publishNotice(server, poster);

    expect(
      (await posterClient.takeMessage('notice.updated')).notice,
    ).toMatchObject({
      status: 'Rejected',
      rejectionReason: 'inappropriatePhoto',
    });
    expect(await listReceivedTypes(guestClient)).toEqual([]);
  });

  it("carries each recipient's own vote", async () => {
    const voter = await createUser(server);
    const {id} = await createNotice(server);
    await requestVote(server, voter, id, 'filled');
    const clients = [
      await openSubscription(server, {token: voter.token}),
      await openSubscription(server),
    ];

    await requestComment(server, await createUser(server), id);

    const messages = await Promise.all(
      clients.map(client => client.takeMessage('notice.updated')),
    );
    expect(messages.map(({notice}) => notice)).toMatchObject([
      {myVote: 'filled', commentCount: 1},
      {myVote: null, commentCount: 1},
    ]);
  });

  it('announces a notice that votes have Filled', async () => {
    const {id} = await createNotice(server);
    const client = await openSubscription(server);

    await Promise.all(
      (
        await createUsers(server, 3)
      ).map(user => requestVote(server, user, id, 'filled')),
    );

    expect(await client.takeMessage('notice.updated')).toMatchObject({
      noticeId: id,
      status: 'Filled',
    });
  });

  it('announces a deletion without content', async () => {
    const poster = await createUser(server);
    const {id} = await createNotice(server, poster);
    const client = await openSubscription(server);

    await server.request(poster).delete(`/notices/${id}`);

    expect(await client.takeMessage('notice.updated')).toEqual({
      type: 'notice.updated',
      noticeId: id,
      status: null,
      notice: null,
    });
  });

  it('reaches the old position of a moved pin', async () => {
    const poster = await createUser(server);
    const {id} = await createNotice(server, poster);
    const client = await openSubscription(server);

    await server.request(poster).patch(`/notices/${id}`).send(WARSAW);

    expect((await client.takeMessage('notice.updated')).notice).toMatchObject(
      WARSAW,
    );
  });
});

describe('vote.changed', () => {
  it('carries the counts to a distant client that follows the notice', async () => {
    const {id} = await createNotice(server);
    const client = await openSubscription(server, {...WARSAW, noticeIds: [id]});

    await requestVote(server, await createUser(server), id, 'open');

    expect(await client.takeMessage('vote.changed')).toMatchObject({
      noticeId: id,
      openVotes: 1,
      filledVotes: 0,
      status: 'Active',
    });
  });

  it("tells a voter that the counts include the voter's own vote", async () => {
    const {id} = await createNotice(server);
    const voter = await createUser(server);
    const client = await openSubscription(server, {token: voter.token});

    await requestVote(server, voter, id, 'open');

    expect(await client.takeMessage('vote.changed')).toMatchObject({
      openVotes: 1,
      myVote: 'open',
    });
  });

  it('ends a burst with the final counts', async () => {
    const {id} = await createNotice(server);
    const client = await openSubscription(server);

    await Promise.all(
      (
        await createUsers(server, 20)
      ).map(user => requestVote(server, user, id, 'open')),
    );

    await expect
      .poll(() => client.messages.findLast(({type}) => type === 'vote.changed'))
      .toMatchObject({openVotes: 20});
  });
});

describe("a user's own events", () => {
  it('include xp.changed with the new profile', async () => {
    const user = await createUser(server);
    const client = await openSubscription(server, {token: user.token});

    await publishNotice(server, user);

    expect(await client.takeMessage('xp.changed')).toMatchObject({
      reason: 'share',
      points: 10,
      profile: {xp: 11},
    });
  });

  it('include notification.created', async () => {
    const poster = await createUser(server);
    const client = await openSubscription(server, {token: poster.token});

    await requestComment(
      server,
      await createUser(server),
      (
        await createNotice(server, poster)
      ).id,
    );

    const {notificationId} = await client.takeMessage('notification.created');
    expect(await server.query('SELECT id FROM notifications')).toEqual([
      {id: notificationId},
    ]);
  });

  it('stop when the client subscribes again without a token', async () => {
    const user = await createUser(server);
    const client = await openSubscription(server, {token: user.token});
    client.sendSubscription();
    await client.takeMessage('subscribed');

    await publishNotice(server, user);

    expect(await listReceivedTypes(client)).toEqual(['notice.active']);
  });
});
