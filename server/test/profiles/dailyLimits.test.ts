import type {Response} from 'supertest';
import {describe, expect, it} from 'vitest';
import {HOUR_MS} from '../../src/utils/time.js';
import {
  getProfile,
  publishNotice,
  requestComment,
  requestPublish,
  requestVote,
} from '../support/actions.js';
import {createNotice, createUser, type TestUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

/** Sends `count` requests at once, and returns how many succeeded. */
async function countSuccesses(
  count: number,
  sendRequest: () => Promise<Response>,
): Promise<number> {
  const responses = await Promise.all(Array.from({length: count}, sendRequest));
  return responses.filter(({ok}) => ok).length;
}

async function commentOnNewNotice(user: TestUser): Promise<Response> {
  return requestComment(server, user, (await createNotice(server)).id);
}

async function confirmNewNotice(
  user: TestUser,
  performedAt?: string,
): Promise<Response> {
  return requestVote(server, user, (await createNotice(server)).id, 'open', {
    performedAt,
  });
}

describe('the limit of 20 notices a day', () => {
  it('holds under a race, and leaves no file of a refused notice', async () => {
    const user = await createUser(server);

    expect(await countSuccesses(25, () => requestPublish(server, user))).toBe(
      20,
    );
    await server.drainJobs();
    expect(await server.listMediaFiles()).toHaveLength(40);
  });

  it('counts deleted and Rejected notices', async () => {
    const user = await createUser(server);
    await publishNotice(server, user, {fields: {title: 'fuck you'}});
    await server
      .request(user)
      .delete(`/notices/${(await publishNotice(server, user)).id}`);
    await countSuccesses(18, () => requestPublish(server, user));

    expect((await requestPublish(server, user)).body.code).toBe(
      'noticeLimitReached',
    );
  });
});

describe('the limit of 30 comments a day', () => {
  it('holds under a race', async () => {
    const user = await createUser(server);

    expect(await countSuccesses(40, () => commentOnNewNotice(user))).toBe(30);
  });

  it('neither counts nor refuses a replay', async () => {
    const user = await createUser(server);
    const notice = await createNotice(server);
    const replayRequest = (): Promise<Response> =>
      requestComment(server, user, notice.id, {}, 'key');
    await countSuccesses(3, replayRequest);

    expect(await countSuccesses(30, () => commentOnNewNotice(user))).toBe(29);
    expect((await replayRequest()).status).toBe(201);
  });

  it.each([
    ['2027-01-13T22:59:59Z', 'commentLimitReached'],
    ['2027-01-13T23:00:00Z', undefined],
  ])('resets at local midnight: %s gives the error %s', async (time, code) => {
    const user = await createUser(server, {time_zone: 'Europe/Budapest'});
    await countSuccesses(30, () => commentOnNewNotice(user));
    server.clock.set(time);

    expect((await commentOnNewNotice(user)).body.code).toBe(code);
  });

  it('is not reset by a move to a zone where it is already tomorrow', async () => {
    const user = await createUser(server);
    await countSuccesses(30, () => commentOnNewNotice(user));

    await server
      .request(user)
      .patch('/me')
      .send({timeZone: 'Pacific/Kiritimati'})
      .expect(200);

    expect((await commentOnNewNotice(user)).body.code).toBe(
      'commentLimitReached',
    );
  });
});

describe('the limit of 20 rewarded confirms a day', () => {
  it('holds under a race, while every vote counts', async () => {
    const user = await createUser(server);

    expect(await countSuccesses(30, () => confirmNewNotice(user))).toBe(30);
    expect((await getProfile(server, user)).xp).toBe(20 * 2 + 1);
  });

  it('goes by the time of arrival', async () => {
    const user = await createUser(server);
    await countSuccesses(20, () => confirmNewNotice(user));
    const yesterday = new Date(
      server.clock.now().getTime() - 20 * HOUR_MS,
    ).toISOString();

    expect((await confirmNewNotice(user, yesterday)).body.xpGain.confirm).toBe(
      0,
    );
  });
});
