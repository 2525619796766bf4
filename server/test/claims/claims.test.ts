import {describe, expect, it} from 'vitest';
import type {Claim} from '../../src/claims/schemas.js';
import type {NotificationList} from '../../src/notifications/schemas.js';
import {
  applyDecision,
  getNotice,
  requestComment,
  requestEmailClaim,
  requestPhotoClaim,
  requestReport,
} from '../support/actions.js';
import {createNotice, createUser, type TestUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {openSubscription} from '../support/testSocket.js';

const server = useTestServer();
const BUSINESS_EMAIL = 'owner@cafe-duna.example';
const SET_STATE = 'UPDATE claims SET state = $2 WHERE id = $1';

async function createPendingClaim(
  noticeId?: string,
): Promise<Claim & {claimant: TestUser}> {
  const claimant = await createUser(server);
  const {body} = await requestPhotoClaim(
    server,
    claimant,
    noticeId ?? (await createNotice(server)).id,
  );
  return {...body, claimant};
}

async function listClaims(user: TestUser): Promise<Claim[]> {
  return (await server.request(user).get('/me/claims').expect(200)).body.items;
}

describe('a claim with e-mail proof', () => {
  it('is Pending, because every claim needs a moderator', async () => {
    const {id} = await createNotice(server);

    const {body} = await requestEmailClaim(
      server,
      await createUser(server),
      id,
      BUSINESS_EMAIL,
    );

    expect(body).toMatchObject({
      state: 'Pending',
      proofType: 'email',
      decidedAt: null,
      notice: {id, verified: false},
    });
  });

  it("gets its code in the user's language", async () => {
    await server
      .request(await createUser(server, {language: 'hu'}))
      .post('/claims/email-code')
      .send({email: BUSINESS_EMAIL});

    expect(server.fakes.getLastMail(BUSINESS_EMAIL).subject).toContain(
      'megerősítő',
    );
  });

  it.each(['anna@Gmail.com', 'anna@freemail.hu', 'anna@wp.pl'])(
    'is refused for the free-mail address %s',
    async email => {
      const {body} = await server
        .request(await createUser(server))
        .post('/claims/email-code')
        .send({email});

      expect(body.fieldErrors).toEqual({email: 'freeMailDomain'});
    },
  );

  it('spends no rate limit on a mail that failed', async () => {
    server.fakes.sendMail.mockRejectedValue(new Error('Connection refused'));

    await server
      .request(await createUser(server))
      .post('/claims/email-code')
      .send({email: BUSINESS_EMAIL})
      .expect(503);

    expect(
      await server.query('SELECT key FROM rate_limits WHERE points > 0'),
    ).toEqual([]);
  });

  it('does not accept a sign-in code, and does not answer 401', async () => {
    const {id} = await createNotice(server);
    await server.request().post('/auth/code').send({email: BUSINESS_EMAIL});

    const {status} = await requestEmailClaim(
      server,
      await createUser(server),
      id,
      BUSINESS_EMAIL,
      server.fakes.getLastCode(BUSINESS_EMAIL),
    );

    expect(status).toBe(400);
    expect(await server.query('SELECT FROM claims')).toEqual([]);
  });
});

describe('POST /notices/{id}/claims', () => {
  it.each([
    ['email', 'email'],
    ['photo', 'photo'],
  ])('with proofType %s requires %s', async (proofType, field) => {
    const {id} = await createNotice(server);

    const {body} = await server
      .request(await createUser(server))
      .post(`/notices/${id}/claims`)
      .field({businessName: 'Café Duna', role: 'Owner', proofType});

    expect(body.fieldErrors).toEqual({[field]: 'required'});
  });

  it("refuses a user's second Pending claim, and discards its photo", async () => {
    const {claimant, noticeId} = await createPendingClaim();

    const {body} = await requestPhotoClaim(server, claimant, noticeId);
    await server.drainJobs();

    expect(body.code).toBe('claimAlreadyPending');
    expect(await server.listMediaFiles()).toHaveLength(1);
  });

  it('refuses a notice with an Approved claim, even before its job has run', async () => {
    const {id, noticeId} = await createPendingClaim();
    await server.query(SET_STATE, [id, 'Approved']);

    expect(
      (await requestPhotoClaim(server, await createUser(server), noticeId)).body
        .code,
    ).toBe('noticeAlreadyClaimed');
  });
});

describe('approving a claim', () => {
  it('verifies the notice for live clients', async () => {
    const {id, claimant} = await createPendingClaim();
    const client = await openSubscription(server);

    await applyDecision(server, SET_STATE, [id, 'Approved']);

    expect((await client.takeMessage('notice.updated')).notice).toMatchObject({
      verified: true,
      claimOwnerId: claimant.id,
    });
  });

  it("rejects the notice's other Pending claims", async () => {
    const {id, noticeId} = await createPendingClaim();
    const otherClaim = await createPendingClaim(noticeId);

    await applyDecision(server, SET_STATE, [id, 'Approved']);

    expect(await listClaims(otherClaim.claimant)).toMatchObject([
      {state: 'Rejected'},
    ]);
  });

  it('is possible for one claim per notice', async () => {
    const {noticeId} = await createPendingClaim();
    await createPendingClaim(noticeId);

    await expect(
      server.query("UPDATE claims SET state = 'Approved'"),
    ).rejects.toThrow('claims_one_approved_index');
  });

  it('lets its owner mark the notice Filled', async () => {
    const {id, noticeId, claimant} = await createPendingClaim();
    await applyDecision(server, SET_STATE, [id, 'Approved']);

    expect(
      (await server.request(claimant).post(`/notices/${noticeId}/filled`)).body,
    ).toMatchObject({status: 'Filled', verified: true});
  });

  it('is undone by rejecting it', async () => {
    const {id, noticeId} = await createPendingClaim();
    await applyDecision(server, SET_STATE, [id, 'Approved']);

    await applyDecision(server, SET_STATE, [id, 'Rejected']);

    expect((await getNotice(server, noticeId)).verified).toBe(false);
  });
});

describe('the owner of an approved claim', () => {
  async function listNotificationKinds(user: TestUser): Promise<string[]> {
    const {body} = await server.request(user).get('/notifications').expect(200);
    const {items}: NotificationList = body;
    return items.map(({kind}) => kind);
  }

  it('is notified of a comment', async () => {
    const {id, noticeId, claimant} = await createPendingClaim();
    await applyDecision(server, SET_STATE, [id, 'Approved']);

    await requestComment(server, await createUser(server), noticeId);

    expect(await listNotificationKinds(claimant)).toContain('comment');
  });

  it('is notified when a moderator removes the notice', async () => {
    const {id, noticeId, claimant} = await createPendingClaim();
    await applyDecision(server, SET_STATE, [id, 'Approved']);
    await requestReport(server, await createUser(server), 'notice', noticeId);

    await applyDecision(server, "UPDATE reports SET state = 'Upheld'");

    expect(await listNotificationKinds(claimant)).toContain('noticeRejected');
  });
});

describe('a decided claim', () => {
  it.each(['Approved', 'Rejected'])(
    'that is %s notifies once and loses its proof photo',
    async state => {
      const {id, noticeId, claimant} = await createPendingClaim();

      await applyDecision(server, SET_STATE, [id, state]);
      await server.runJob('applyClaimDecisions', {noticeId});

      expect(await listClaims(claimant)).toMatchObject([
        {state, decidedAt: server.clock.now().toISOString()},
      ]);
      expect(
        (await server.request(claimant).get('/notifications')).body.items,
      ).toMatchObject([{kind: `claim${state}`}]);
      expect(await server.listMediaFiles()).toEqual([]);
    },
  );

  it('results from the deletion of the notice', async () => {
    const poster = await createUser(server);
    const {noticeId, claimant} = await createPendingClaim(
      (
        await createNotice(server, poster)
      ).id,
    );

    await server.request(poster).delete(`/notices/${noticeId}`);
    await server.drainJobs();

    expect(await listClaims(claimant)).toMatchObject([
      {state: 'Rejected', notice: null},
    ]);
    expect(await server.listMediaFiles()).toEqual([]);
  });
});
