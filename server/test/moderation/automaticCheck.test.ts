import {describe, expect, it} from 'vitest';
import {MINUTE_MS} from '../../src/utils/time.js';
import {createRecognizedLines} from '../ocr/createRecognizedLines.js';
import {
  getNotice,
  getProfile,
  publishNotice,
  requestPublish,
} from '../support/actions.js';
import {createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
const OFFENSIVE_TEXT = 'fuck you';

describe('a notice that passes', () => {
  it('becomes Active and is confirmed for 30 days', async () => {
    const notice = await publishNotice(server, await createUser(server));

    expect(notice).toMatchObject({
      status: 'Active',
      lastConfirmedAt: '2027-01-13T12:00:00.000Z',
      expiresAt: '2027-02-12T12:00:00.000Z',
    });
  });

  it('earns the share and streak XP once, even if two workers check it', async () => {
    const user = await createUser(server);
    await requestPublish(server, user);
    await server.query(
      "SELECT graphile_worker.add_job('moderateNotice', json_build_object('noticeId', id)) FROM notices",
    );

    await server.drainJobs(2);

    expect(await getProfile(server, user)).toMatchObject({
      xp: 11,
      streakCurrent: 1,
    });
  });
});

describe('a notice that fails', () => {
  it('loses its photo and earns nothing', async () => {
    const user = await createUser(server);
    server.fakes.classifyPhoto.mockResolvedValue(0.99);

    const notice = await publishNotice(server, user);

    expect(notice).toMatchObject({
      status: 'Rejected',
      rejectionReason: 'inappropriatePhoto',
      photoUrl: null,
      thumbUrl: null,
    });
    expect(await server.listMediaFiles()).toEqual([]);
    expect(await getProfile(server, user)).toMatchObject({
      xp: 0,
      streakCurrent: 0,
    });
  });

  it('is Rejected for the text in its photo', async () => {
    server.fakes.recognizeText.mockResolvedValue(
      createRecognizedLines([OFFENSIVE_TEXT]),
    );

    expect(
      (await publishNotice(server, await createUser(server))).rejectionReason,
    ).toBe('offensivePhotoText');
  });

  it.each(['title', 'body', 'businessName'])(
    'is Rejected for its typed %s',
    async field => {
      const notice = await publishNotice(server, await createUser(server), {
        fields: {[field]: OFFENSIVE_TEXT},
      });

      expect(notice.rejectionReason).toBe('offensiveText');
    },
  );

  it('is Rejected for a typed e-mail address', async () => {
    const notice = await publishNotice(server, await createUser(server), {
      fields: {emails: ['fuck.you@example.com']},
    });

    expect(notice.rejectionReason).toBe('offensiveText');
  });
});

describe('an uncertain photo', () => {
  it('stays Pending, and its poster is told that a moderator will decide', async () => {
    const user = await createUser(server);
    server.fakes.classifyPhoto.mockResolvedValue(0.6);

    const notice = await publishNotice(server, user);

    expect(notice).toMatchObject({
      status: 'Pending',
      isAwaitingModerator: true,
    });
    expect(
      (await server.request(user).get('/notifications')).body.items,
    ).toMatchObject([{kind: 'noticeFlagged'}]);
  });
});

describe('a check that cannot be made', () => {
  it.each(['classifyPhoto', 'recognizeText'] as const)(
    'publishes nothing until %s recovers',
    async name => {
      const user = await createUser(server);
      server.fakes[name].mockRejectedValueOnce(
        new Error('The worker timed out'),
      );

      const notice = await publishNotice(server, user);
      await server.drainDelayedJobs();

      expect(notice).toMatchObject({
        status: 'Pending',
        isAwaitingModerator: false,
      });
      expect((await getNotice(server, notice.id, user)).status).toBe('Active');
    },
  );

  it.each([
    [9, false, 1],
    [10, true, 0],
  ])(
    'after %i minutes sets isAwaitingModerator to %s',
    async (minutes, isAwaitingModerator, retryCount) => {
      const user = await createUser(server);
      server.fakes.classifyPhoto.mockRejectedValue(
        new Error('The worker crashed'),
      );
      const {id} = await publishNotice(server, user);
      server.clock.advance(minutes * MINUTE_MS);

      await server.drainDelayedJobs();

      expect(await getNotice(server, id, user)).toMatchObject({
        status: 'Pending',
        isAwaitingModerator,
      });
      expect(
        await server.query('SELECT FROM graphile_worker.jobs'),
      ).toHaveLength(retryCount);
    },
  );
});

describe('an interrupted check', () => {
  it('does not revive a notice that was deleted meanwhile', async () => {
    const user = await createUser(server);
    const {body} = await requestPublish(server, user);
    server.fakes.classifyPhoto.mockImplementation(async () => {
      await server.request(user).delete(`/notices/${body.id}`).expect(204);
      return 0;
    });

    await server.drainJobs();

    expect(await server.query('SELECT status FROM notices')).toEqual([
      {status: 'Deleted'},
    ]);
  });

  it.each([
    ['1 minute', 'Pending'],
    ['3 minutes', 'Active'],
  ])(
    'whose worker took the job %s ago leaves the notice %s',
    async (age, status) => {
      const user = await createUser(server);
      const {body} = await requestPublish(server, user);
      await server.query(
        "UPDATE graphile_worker._private_jobs SET locked_by = 'other', locked_at = now() - $1::interval",
        [age],
      );

      await server.runJob('unlockAbandonedJobs', {});

      expect((await getNotice(server, body.id, user)).status).toBe(status);
    },
  );
});
