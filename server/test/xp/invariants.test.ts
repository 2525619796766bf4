import fc from 'fast-check';
import type {Response} from 'supertest';
import {expect, it} from 'vitest';
import {HOUR_MS} from '../../src/utils/time.js';
import {
  publishNotice,
  requestComment,
  requestPublish,
  requestVote,
} from '../support/actions.js';
import {createUsers, type TestUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const USER_COUNT = 5;

const actionArbitrary = fc.record({
  kind: fc.constantFrom(
    'voteOpen',
    'voteFilled',
    'voteOpen',
    'voteFilled',
    'comment',
    'publish',
    'publishOffensive',
    'editContacts',
    'delete',
    'changeZone',
  ),
  userIndex: fc.nat(USER_COUNT - 1),
  noticeIndex: fc.nat(2),
  // Few keys, so that some actions are replays.
  keyIndex: fc.nat(5),
  timeZone: fc.constantFrom('UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'),
});
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value>
  ? Value
  : never;

/** The actions of a round run at the same time as each other and as the jobs. */
const roundArbitrary = fc.record({
  actions: fc.array(actionArbitrary, {minLength: 1, maxLength: 8}),
  elapsedHours: fc.constantFrom(0, 1, 13, 24, 200, 500),
});

const VIOLATIONS = `
  SELECT 'profile XP' AS invariant FROM profiles
  WHERE xp <> (SELECT coalesce(sum(points), 0) FROM xp_events WHERE user_id = profiles.id)
  UNION ALL
  SELECT 'weekly XP' FROM weekly_xp
  FULL JOIN (SELECT user_id, week_start, sum(points) FROM xp_events GROUP BY 1, 2) events USING (user_id, week_start)
  WHERE points IS DISTINCT FROM sum
  UNION ALL
  SELECT 'share XP' FROM notices
  WHERE (SELECT coalesce(sum(points), 0) FROM xp_events WHERE ref_id = notices.id AND reason = 'share')
    <> CASE WHEN status IN ('Active', 'Filled', 'Expired') THEN 10 ELSE 0 END
  UNION ALL
  SELECT 'counts' FROM notices
  WHERE open_votes <> (SELECT count(*) FROM votes WHERE notice_id = notices.id AND value = 'open')
    OR filled_votes <> (SELECT count(*) FROM votes WHERE notice_id = notices.id AND value = 'filled')
    OR comment_count <> (SELECT count(*) FROM comments WHERE notice_id = notices.id)`;

async function performAction(
  {kind, userIndex, noticeIndex, keyIndex, timeZone}: Action,
  users: TestUser[],
): Promise<Response> {
  const notices = await server.query<{id: string; posterId: string}>(
    `SELECT id, poster_id AS "posterId" FROM notices ORDER BY status = 'Active' DESC, created_at, idempotency_key`,
  );
  const notice = notices[noticeIndex % notices.length];
  const user = users[userIndex];
  const poster = users.find(({id}) => id === notice?.posterId);
  if (!notice || !user || !poster) {
    throw new Error(
      `No target for userIndex ${userIndex} and noticeIndex ${noticeIndex}`,
    );
  }
  const key = `${kind}-${keyIndex}`;
  switch (kind) {
    case 'voteOpen':
      return requestVote(server, user, notice.id, 'open', {key});
    case 'voteFilled':
      return requestVote(server, user, notice.id, 'filled', {key});
    case 'comment':
      return requestComment(server, user, notice.id, {}, key);
    case 'publish':
      return requestPublish(server, user, {key});
    case 'publishOffensive':
      return requestPublish(server, user, {key, fields: {title: 'fuck you'}});
    case 'editContacts':
      return server
        .request(poster)
        .patch(`/notices/${notice.id}`)
        .send({emails: [`job${keyIndex}@example.com`]});
    case 'delete':
      return server.request(poster).delete(`/notices/${notice.id}`);
    case 'changeZone':
      return server.request(user).patch('/me').send({timeZone});
  }
}

it(
  'keeps XP totals and counts equal to their rows after any sequence of actions',
  {timeout: 180_000},
  async () => {
    const property = fc.asyncProperty(
      fc.array(roundArbitrary, {minLength: 3, maxLength: 8}),
      async rounds => {
        await server.reset();
        const users = await createUsers(server, USER_COUNT);
        for (const [index, user] of users.slice(0, 2).entries()) {
          await publishNotice(server, user, {key: `initial-${index}`});
        }

        for (const {actions, elapsedHours} of rounds) {
          server.clock.advance(elapsedHours * HOUR_MS);
          const [responses] = await Promise.all([
            Promise.all(actions.map(action => performAction(action, users))),
            server.runJob('expireNotices', {}),
          ]);

          expect(responses.filter(({status}) => status >= 500)).toEqual([]);
          expect(await server.query(VIOLATIONS)).toEqual([]);
        }
      },
    );

    await fc.assert(property, {seed: 20270113, numRuns: 25});
  },
);
