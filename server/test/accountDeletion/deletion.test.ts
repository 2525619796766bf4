import {describe, expect, it} from 'vitest';
import {hashEmail} from '../../src/auth/emailCodes.js';
import {createRecognizedLines} from '../ocr/createRecognizedLines.js';
import {
  applyDecision,
  getNotice,
  getProfile,
  publishNotice,
  requestComment,
  requestEmailClaim,
  requestPhotoClaim,
  requestReport,
  requestSignIn,
  requestVote,
} from '../support/actions.js';
import {
  BUDAPEST,
  createNotice,
  createUser,
  createUsers,
  type TestUser,
} from '../support/factories.js';
import {listTables} from '../support/testDatabase.js';
import {useTestServer} from '../support/testServer.js';
import {openSubscription} from '../support/testSocket.js';

const server = useTestServer();

/** Part of every text that the user writes. */
const MARKER = 'zebrafinch';

async function deleteAndPurge(user: TestUser): Promise<void> {
  await server.request(user).delete('/me').expect(200);
  await server.drainJobs();
}

async function findTablesContaining(texts: string[]): Promise<string[]> {
  const tables: string[] = [];
  for (const table of [
    ...(await listTables(server.pool)),
    'graphile_worker._private_jobs',
  ]) {
    const rows = await server.query(
      `SELECT FROM ${table} record WHERE record::text ILIKE ANY($1)`,
      [texts.map(text => `%${text}%`)],
    );
    if (rows.length > 0) {
      tables.push(table);
    }
  }
  return tables;
}

async function useEveryFeature(user: TestUser, other: TestUser): Promise<void> {
  const client = server.request(user);
  await client
    .patch('/me')
    .send({displayName: MARKER, homeLat: BUDAPEST.lat, homeLng: BUDAPEST.lng})
    .expect(200);
  await client
    .put('/me/password')
    .send({password: 'a long password'})
    .expect(200);
  await client
    .put('/me/push-devices/installation')
    .send({platform: 'ios'})
    .expect(204);
  await server
    .request()
    .post('/auth/code')
    .send({email: user.email})
    .expect(200);
  await openSubscription(server, {token: user.token});

  server.fakes.recognizeText.mockResolvedValue(createRecognizedLines([MARKER]));
  const own = await publishNotice(server, user, {fields: {title: MARKER}});
  await client
    .delete(`/notices/${(await publishNotice(server, user)).id}`)
    .expect(204);
  server.fakes.classifyPhoto.mockResolvedValueOnce(0.6);
  await publishNotice(server, user, {fields: {title: `${MARKER} flagged`}});
  await requestVote(server, other, own.id, 'open');
  await requestComment(server, other, own.id);
  await requestPhotoClaim(server, other, own.id);

  const [claimed, pending] = [
    await createNotice(server, other),
    await createNotice(server, other),
  ];
  await requestVote(server, user, claimed.id, 'open');
  const {body: comment} = await requestComment(server, user, claimed.id, {
    text: MARKER,
  });
  const {body: claim} = await requestEmailClaim(
    server,
    user,
    claimed.id,
    `owner@${MARKER}.example`,
  );
  await applyDecision(
    server,
    "UPDATE claims SET state = 'Approved' WHERE id = $1",
    [claim.id],
  );
  await requestVote(server, await createUser(server), claimed.id, 'open');
  await requestPhotoClaim(server, user, pending.id);

  await requestReport(server, user, 'notice', pending.id);
  await requestReport(server, other, 'notice', own.id);
  await requestReport(server, other, 'comment', comment.id);
  await requestReport(server, other, 'user', user.id);
  await applyDecision(
    server,
    "UPDATE reports SET state = 'Dismissed' WHERE target_id = $1",
    [user.id],
  );
  await client.put(`/blocks/${other.id}`).expect(204);
  await server.request(other).put(`/blocks/${user.id}`).expect(204);
}

describe('DELETE /me, before its job', () => {
  it('ends the sessions and sockets', async () => {
    const user = await createUser(server);
    const client = await openSubscription(server, {token: user.token});

    await server.request(user).delete('/me').expect(200);

    expect((await server.request(user).get('/me')).status).toBe(401);
    expect(await client.closed).toBe(4401);
  });

  it('refuses sign-in by code and by password', async () => {
    const user = await createUser(server);
    await server
      .request(user)
      .put('/me/password')
      .send({password: 'a long password'});

    await server.request(user).delete('/me');

    expect((await requestSignIn(server, user.email)).body.code).toBe(
      'accountDeleted',
    );
    expect(
      (
        await server
          .request()
          .post('/auth/password')
          .send({email: user.email, password: 'a long password'})
      ).body.code,
    ).toBe('invalidCredentials');
  });

  it("withdraws the user's notices and photos from other devices", async () => {
    const user = await createUser(server);
    const {id, photoUrl} = await publishNotice(server, user);
    const client = await openSubscription(server);

    await server.request(user).delete('/me');

    expect(await client.takeMessage('notice.updated')).toMatchObject({
      noticeId: id,
      notice: null,
    });
    expect(
      (
        await server
          .request()
          .get('/notices')
          .query({...BUDAPEST, radiusKm: 10})
      ).body.items,
    ).toEqual([]);
    expect((await fetch(photoUrl ?? '', {method: 'HEAD'})).status).toBe(404);
  });
});

describe('DELETE /me, after its job', () => {
  it('leaves nothing of a user of every feature but the hash of the address', async () => {
    const user = await createUser(server, {email: `${MARKER}@example.com`});
    await useEveryFeature(user, await createUser(server));
    expect(
      (await findTablesContaining([user.id])).length,
    ).toBeGreaterThanOrEqual(15);

    await deleteAndPurge(user);

    expect(await findTablesContaining([user.id, MARKER])).toEqual([]);
    expect(
      await findTablesContaining([
        hashEmail(server.dependencies.settings, user.email),
      ]),
    ).toEqual(['deleted_accounts']);
    expect(
      await server.query(
        'SELECT id FROM reports UNION SELECT token FROM review_links',
      ),
    ).toEqual([]);
    expect(await server.listMediaFiles()).toEqual([]);
  });

  it('recounts other notices without changing their status', async () => {
    const user = await createUser(server);
    const {id} = await createNotice(server);
    await requestComment(server, user, id);
    for (const voter of [user, ...(await createUsers(server, 2))]) {
      await requestVote(server, voter, id, 'filled');
    }

    await deleteAndPurge(user);

    expect(await getNotice(server, id)).toMatchObject({
      status: 'Filled',
      filledVotes: 2,
      commentCount: 0,
    });
  });

  it("clears the Verified badge of the user's claim", async () => {
    const user = await createUser(server);
    const {id} = await createNotice(server);
    await requestPhotoClaim(server, user, id);
    await applyDecision(server, "UPDATE claims SET state = 'Approved'");

    await deleteAndPurge(user);

    expect(await getNotice(server, id)).toMatchObject({
      verified: false,
      claimOwnerId: null,
    });
  });

  it("keeps the XP that others earned on the user's notices", async () => {
    const user = await createUser(server);
    const voter = await createUser(server);
    await requestVote(
      server,
      voter,
      (
        await createNotice(server, user)
      ).id,
      'open',
    );

    await deleteAndPurge(user);

    expect((await getProfile(server, voter)).xp).toBe(3);
  });

  it('restores a Hidden notice that has no report left', async () => {
    const {id} = await createNotice(server);
    const reporters = await createUsers(server, 3);
    await Promise.all(
      reporters.map(reporter => requestReport(server, reporter, 'notice', id)),
    );

    for (const reporter of reporters) {
      await deleteAndPurge(reporter);
    }

    expect((await getNotice(server, id)).status).toBe('Active');
  });
});
