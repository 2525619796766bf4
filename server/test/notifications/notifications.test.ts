import {describe, expect, it} from 'vitest';
import type {NotificationList} from '../../src/notifications/schemas.js';
import {publishNotice, requestComment} from '../support/actions.js';
import {
  BUDAPEST,
  createNotice,
  createUser,
  moveNorth,
  type TestUser,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

function createNeighbor(
  distanceKm: number,
  columns: object = {},
): Promise<TestUser> {
  const {lat, lng} = moveNorth(BUDAPEST, distanceKm);
  return createUser(server, {home_lat: lat, home_lng: lng, ...columns});
}

async function listNotifications(user: TestUser): Promise<NotificationList> {
  return (await server.request(user).get('/notifications').expect(200)).body;
}

describe('a new notice', () => {
  it.each([
    [4.9, 5, 1],
    [5.1, 5, 0],
    [24.9, 25, 1],
  ])(
    '%f km from a home with a radius of %i km causes %i notifications',
    async (distanceKm, radiusKm, count) => {
      const neighbor = await createNeighbor(distanceKm, {
        notify_radius_km: radiusKm,
      });

      const {id} = await publishNotice(server, await createUser(server));

      expect((await listNotifications(neighbor)).items).toMatchObject(
        Array(count).fill({
          kind: 'nearbyNotice',
          noticeId: id,
          noticeTitle: 'Waiter wanted',
        }),
      );
    },
  );

  it('notifies once when the job repeats', async () => {
    const neighbor = await createNeighbor(1);
    const {id} = await publishNotice(server, await createUser(server));

    await server.runJob('notifyNearbyUsers', {noticeId: id});

    expect((await listNotifications(neighbor)).unreadCount).toBe(1);
  });

  it('gives its poster only the moderation result, already read', async () => {
    const poster = await createNeighbor(0);

    await publishNotice(server, poster);

    expect(await listNotifications(poster)).toMatchObject({
      items: [{kind: 'noticeApproved'}],
      unreadCount: 0,
    });
  });

  it('tells its poster the reason for a rejection', async () => {
    const poster = await createUser(server);
    server.fakes.classifyPhoto.mockResolvedValue(1);

    await publishNotice(server, poster);

    expect(await listNotifications(poster)).toMatchObject({
      items: [{kind: 'noticeRejected', rejectionReason: 'inappropriatePhoto'}],
      unreadCount: 1,
    });
  });

  it('does not notify a user who has blocked the poster', async () => {
    const neighbor = await createNeighbor(1);
    const poster = await createUser(server);
    await server.request(neighbor).put(`/blocks/${poster.id}`);

    await publishNotice(server, poster);

    expect(
      await server.query('SELECT FROM notifications WHERE user_id = $1', [
        neighbor.id,
      ]),
    ).toEqual([]);
  });

  it('leaves the list when it is Hidden', async () => {
    const neighbor = await createNeighbor(1);
    await publishNotice(server, await createUser(server));

    await server.query(
      "UPDATE notices SET status = 'Hidden', status_before_hidden = 'Active'",
    );

    expect(await listNotifications(neighbor)).toMatchObject({
      items: [],
      unreadCount: 0,
    });
  });
});

describe('a comment', () => {
  it('notifies the poster, unless it is their own', async () => {
    const poster = await createUser(server);
    const {id} = await createNotice(server, poster);

    await requestComment(server, poster, id);
    await requestComment(
      server,
      await createUser(server, {display_name: 'Béla'}),
      id,
      {text: 'Still hiring'},
    );

    expect((await listNotifications(poster)).items).toMatchObject([
      {kind: 'comment', actorName: 'Béla', commentText: 'Still hiring'},
    ]);
  });

  it('leaves the list when its author is blocked', async () => {
    const poster = await createUser(server);
    const author = await createUser(server);
    await requestComment(
      server,
      author,
      (
        await createNotice(server, poster)
      ).id,
    );

    await server.request(poster).put(`/blocks/${author.id}`);

    expect(await listNotifications(poster)).toMatchObject({
      items: [],
      unreadCount: 0,
    });
  });
});

describe('POST /notifications/read', () => {
  async function createNotifiedUser(): Promise<TestUser> {
    const user = await createUser(server);
    const {id} = await createNotice(server, user);
    await requestComment(server, await createUser(server), id);
    await requestComment(server, await createUser(server), id);
    return user;
  }

  it('marks the given notifications', async () => {
    const user = await createNotifiedUser();
    const [first] = (await listNotifications(user)).items;

    expect(
      (
        await server
          .request(user)
          .post('/notifications/read')
          .send({ids: [first?.id]})
      ).body,
    ).toEqual({unreadCount: 1});
  });

  it("marks all of the caller's, and nobody else's", async () => {
    const user = await createNotifiedUser();
    const otherUser = await createNotifiedUser();

    expect(
      (await server.request(user).post('/notifications/read')).body,
    ).toEqual({unreadCount: 0});
    expect((await listNotifications(otherUser)).unreadCount).toBe(2);
  });
});
