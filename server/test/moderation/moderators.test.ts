import {randomBytes} from 'node:crypto';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import type {QueryResultRow} from 'pg';
import {withConnection} from '../../src/database/connection.js';
import type {Notice} from '../../src/notices/schemas.js';
import {DAY_MS} from '../../src/utils/time.js';
import {
  getNotice,
  getStatusCode,
  getProfile,
  publishNotice,
  requestComment,
  requestEmailClaim,
  requestPhotoClaim,
  requestReport,
} from '../support/actions.js';
import {createNotice, createUser, type TestUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
const ROLE = `vitrina_test_moderator_${randomBytes(6).toString('hex')}`;
const PASSWORD = randomBytes(12).toString('hex');

beforeAll(async () => {
  await server.query(`CREATE ROLE ${ROLE} LOGIN PASSWORD '${PASSWORD}'`);
  await server.query('CALL grant_moderator_access($1)', [ROLE]);
});

afterAll(async () => {
  await server.query(`DROP OWNED BY ${ROLE}; DROP ROLE ${ROLE}`);
});

/** Runs the pending jobs, then the statement in a moderator's own connection. */
async function queryAsModerator(
  statement: string,
  values?: unknown[],
): Promise<QueryResultRow[]> {
  await server.drainJobs();
  const url = Object.assign(new URL(server.databaseUrl), {
    username: ROLE,
    password: PASSWORD,
  });
  return withConnection(
    url.href,
    async client =>
      (await client.query<QueryResultRow>(statement, values)).rows,
  );
}

async function createFlaggedNotice(): Promise<Notice & {user: TestUser}> {
  const user = await createUser(server);
  server.fakes.classifyPhoto.mockResolvedValueOnce(0.6);
  return {...(await publishNotice(server, user)), user};
}

describe('photo_queue', () => {
  it.each([
    ['Approved', {status: 'Active', rejectionReason: null}, 11],
    ['Rejected', {status: 'Rejected', rejectionReason: 'moderatorDecision'}, 0],
  ])('applies the decision %s', async (decision, expectedNotice, xp) => {
    const {id, user} = await createFlaggedNotice();

    await queryAsModerator(
      'UPDATE notices SET moderator_decision = $2 WHERE id = $1',
      [id, decision],
    );

    expect(await queryAsModerator('SELECT FROM photo_queue')).toEqual([]);
    expect(await getNotice(server, id, user)).toMatchObject(expectedNotice);
    expect((await getProfile(server, user)).xp).toBe(xp);
  });

  it('links to the photo until the decision', async () => {
    await createFlaggedNotice();
    const [row] = await queryAsModerator('SELECT * FROM photo_queue');
    expect(await getStatusCode(row?.photo_url)).toBe(200);

    await queryAsModerator(
      "UPDATE notices SET moderator_decision = 'Approved' WHERE id = $1",
      [row?.id],
    );
    await server.drainJobs();

    expect(await getStatusCode(row?.photo_url)).toBe(404);
  });

  it('replaces a link that expires', async () => {
    await createFlaggedNotice();
    const [oldRow] = await queryAsModerator('SELECT * FROM photo_queue');
    server.clock.advance(DAY_MS);
    expect(await getStatusCode(oldRow?.photo_url)).toBe(404);

    await server.runJob('refreshReviewLinks', {});

    const [newRow] = await queryAsModerator('SELECT * FROM photo_queue');
    expect(await getStatusCode(newRow?.photo_url)).toBe(200);
  });
});

describe('report_queue', () => {
  it('shows each kind of target with its author', async () => {
    const author = await createUser(server, {display_name: 'Béla'});
    const reporter = await createUser(server);
    const notice = await publishNotice(server, author);
    const {body: comment} = await requestComment(server, author, notice.id);
    await requestReport(server, reporter, 'notice', notice.id);
    await requestReport(server, reporter, 'comment', comment.id);
    await requestReport(server, reporter, 'user', author.id);

    expect(
      await queryAsModerator(
        'SELECT target_type, author_name, text, photo_url FROM report_queue ORDER BY 1',
      ),
    ).toEqual([
      {
        target_type: 'comment',
        author_name: 'Béla',
        text: 'Ask for Anna',
        photo_url: null,
      },
      {
        target_type: 'notice',
        author_name: 'Béla',
        text: 'Ask inside',
        photo_url: expect.stringContaining('/review-photos/'),
      },
      {target_type: 'user', author_name: 'Béla', text: null, photo_url: null},
    ]);
  });

  it('shows what a reported user has posted', async () => {
    const author = await createUser(server);
    const notice = await createNotice(server, author, {
      title: 'Easy money',
      body: 'Pay a deposit',
    });
    await requestComment(server, author, notice.id);
    await requestReport(server, await createUser(server), 'user', author.id);

    expect(
      await queryAsModerator(
        'SELECT recent_notices, recent_comments FROM report_queue',
      ),
    ).toEqual([
      {
        recent_notices: ['Easy money: Pay a deposit'],
        recent_comments: ['Ask for Anna'],
      },
    ]);
  });

  it('names the notice of a reported comment', async () => {
    const notice = await createNotice(server, undefined, {
      title: 'Baker wanted',
    });
    const {body: comment} = await requestComment(
      server,
      await createUser(server),
      notice.id,
    );
    await requestReport(
      server,
      await createUser(server),
      'comment',
      comment.id,
    );

    expect(
      await queryAsModerator('SELECT commented_notice_title FROM report_queue'),
    ).toEqual([{commented_notice_title: 'Baker wanted'}]);
  });

  it("records a decision under the moderator's name", async () => {
    const {id} = await createNotice(server);
    const {body: report} = await requestReport(
      server,
      await createUser(server),
      'notice',
      id,
    );

    await queryAsModerator(
      "UPDATE reports SET state = 'Dismissed' WHERE target_id = $1 AND state = 'Open'",
      [id],
    );

    expect(
      await queryAsModerator('SELECT * FROM moderation_audit'),
    ).toMatchObject([
      {
        decided_by: ROLE,
        report_id: report.id,
        old_value: 'Open',
        new_value: 'Dismissed',
      },
    ]);
  });
});

describe('claim_queue', () => {
  it('shows either proof', async () => {
    const {id} = await createNotice(server);
    await requestEmailClaim(
      server,
      await createUser(server),
      id,
      'owner@cafe-duna.example',
    );
    await requestPhotoClaim(server, await createUser(server), id);

    const [emailRow, photoRow] = await queryAsModerator(
      'SELECT * FROM claim_queue ORDER BY proof_email',
    );

    expect(emailRow?.proof_email).toBe('owner@cafe-duna.example');
    expect(await getStatusCode(photoRow?.proof_photo_url)).toBe(200);
  });

  it('verifies the notice of an approved claim', async () => {
    const {id} = await createNotice(server);
    const {body: claim} = await requestPhotoClaim(
      server,
      await createUser(server),
      id,
    );

    await queryAsModerator(
      "UPDATE claims SET state = 'Approved' WHERE id = $1",
      [claim.id],
    );
    await server.drainJobs();

    expect((await getNotice(server, id)).verified).toBe(true);
  });
});

describe('the moderator role', () => {
  it.each([
    'SELECT email FROM profiles',
    'SELECT * FROM sessions',
    'SELECT reporter_id FROM reports',
    "UPDATE notices SET status = 'Active'",
    'DELETE FROM reports',
    'DELETE FROM moderation_audit',
    'SELECT * FROM graphile_worker.jobs',
  ])('cannot run %s', async statement => {
    await expect(queryAsModerator(statement)).rejects.toThrow(
      'permission denied',
    );
  });
});
