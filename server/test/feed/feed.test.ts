import {describe, expect, test} from 'vitest';
import {addMilliseconds, HOUR_MS} from '../../src/utils/time.js';
import {requestVote} from '../support/actions.js';
import {
  BUDAPEST,
  createNotice,
  createUser,
  moveNorth,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {
  createNoticeSeries,
  getFeedPage,
  listFeed,
  listTitles,
} from './feedRequests.js';

const server = useTestServer();

function createAgedNotice(title: string, ageHours: number): Promise<unknown> {
  return createNotice(server, undefined, {
    title,
    created_at: addMilliseconds(server.clock.now(), -ageHours * HOUR_MS),
  });
}

test('is empty on a new server', async () => {
  expect(await getFeedPage(server)).toEqual({items: [], nextCursor: null});
});

test('lists the newest notice first', async () => {
  await createAgedNotice('Middle', 2);
  await createAgedNotice('Newest', 1);
  await createAgedNotice('Oldest', 3);

  expect(await listTitles(server)).toEqual(['Newest', 'Middle', 'Oldest']);
});

test("includes the caller's vote", async () => {
  const voter = await createUser(server);
  const notice = await createNotice(server);
  await requestVote(server, voter, notice.id, 'open');

  expect(await listFeed(server, {}, voter)).toMatchObject([
    {myVote: 'open', openVotes: 1},
  ]);
});

describe('area', () => {
  test.each([1, 3, 10, 25])('ends at a radius of %i km', async radiusKm => {
    await createNotice(server, undefined, {
      title: 'Inside',
      ...moveNorth(BUDAPEST, radiusKm - 0.005),
    });
    await createNotice(server, undefined, {
      title: 'Outside',
      ...moveNorth(BUDAPEST, radiusKm + 0.005),
    });

    expect(await listTitles(server, {radiusKm})).toEqual(['Inside']);
  });

  test('excludes the corner of the enclosing box', async () => {
    await createNotice(server, undefined, {
      lat: BUDAPEST.lat + 0.08,
      lng: BUDAPEST.lng + 0.12,
    });

    expect(await listTitles(server)).toEqual([]);
  });

  test.each([
    [
      'the antimeridian eastward',
      {lat: -16.8, lng: 179.98},
      {lat: -16.8, lng: -179.98},
    ],
    [
      'the antimeridian westward',
      {lat: -16.8, lng: -179.98},
      {lat: -16.8, lng: 179.98},
    ],
    ['the prime meridian', {lat: 51.48, lng: 0.02}, {lat: 51.48, lng: -0.02}],
    ['the North Pole', {lat: 89.97, lng: 10}, {lat: 89.97, lng: -170}],
    ['the South Pole', {lat: -90, lng: 0}, {lat: -89.95, lng: 120}],
  ])('reaches across %s', async (_name, center, position) => {
    await createNotice(server, undefined, position);

    expect(await listFeed(server, center)).toHaveLength(1);
  });

  test('follows a notice whose position is edited', async () => {
    const poster = await createUser(server);
    const {id} = await createNotice(server, poster);
    const position = moveNorth(BUDAPEST, 50);
    await server
      .request(poster)
      .patch(`/notices/${id}`)
      .send(position)
      .expect(200);

    expect(await listFeed(server)).toEqual([]);
    expect(await listFeed(server, position)).toMatchObject([{id}]);
  });
});

describe('filters', () => {
  test('maxAgeHours excludes older notices', async () => {
    await createAgedNotice('At the limit', 24);
    await createAgedNotice('Past the limit', 24.01);

    expect(await listTitles(server, {maxAgeHours: 24})).toEqual([
      'At the limit',
    ]);
  });

  test('without maxAgeHours, a reconfirmed notice older than 30 days is listed', async () => {
    await createAgedNotice('Reconfirmed', 45 * 24);

    expect(await listTitles(server)).toEqual(['Reconfirmed']);
  });

  test.each([[['care']], [['care', 'office']]])(
    'categories selects %j',
    async categories => {
      for (const category of ['care', 'office', 'retail']) {
        await createNotice(server, undefined, {category});
      }

      const notices = await listFeed(server, {categories});

      expect(notices.map(notice => notice.category).sort()).toEqual(categories);
    },
  );

  test.each([
    {lat: ''},
    {lat: 91},
    {lng: 'east'},
    {radiusKm: 0},
    {radiusKm: 26},
    {maxAgeHours: -1},
    {cursor: 'first'},
  ])('refuses %j and names the field', async query => {
    const response = await server
      .request()
      .get('/notices')
      .query({...BUDAPEST, radiusKm: 10, ...query})
      .expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(query));
  });
});

describe('paging', () => {
  test('merges the selected categories, each once', async () => {
    await createNoticeSeries(server, {
      count: 30,
      category: 'care',
      intervalMs: 2,
    });
    await createNoticeSeries(server, {
      count: 30,
      category: 'office',
      intervalMs: 3,
    });
    const expected = await server.query(
      'SELECT id FROM notices ORDER BY created_at DESC, id DESC',
    );

    expect(
      await listFeed(server, {categories: ['care', 'office', 'care']}),
    ).toMatchObject(expected);
  });

  test.each([
    ['distinct times', 1],
    ['one time', 0],
  ])('returns each of 65 notices with %s once', async (_name, intervalMs) => {
    await createNoticeSeries(server, {count: 65, intervalMs});
    const expected = await server.query(
      'SELECT id FROM notices ORDER BY created_at DESC, id DESC',
    );

    expect(await listFeed(server)).toMatchObject(expected);
  });

  test('has no cursor after an exactly full last page', async () => {
    await createNoticeSeries(server, {count: 20});

    expect((await getFeedPage(server)).nextCursor).toBeNull();
  });

  test('is not shifted by a notice that arrives between pages', async () => {
    await createNoticeSeries(server, {count: 25});
    const {nextCursor} = await getFeedPage(server);
    await createAgedNotice('Arrival', -1);

    expect(
      (await getFeedPage(server, {cursor: nextCursor})).items,
    ).toHaveLength(5);
  });
});

describe('visibility', () => {
  test.each([
    {status: 'Pending'},
    {status: 'Filled'},
    {status: 'Expired'},
    {status: 'Hidden', status_before_hidden: 'Active'},
    {status: 'Rejected', rejection_reason: 'offensiveText'},
  ])('omits a $status notice, even for its poster', async columns => {
    const poster = await createUser(server);
    await createNotice(server, poster, columns);

    expect(await listFeed(server, {}, poster)).toEqual([]);
  });

  test('drops a notice that its poster deletes', async () => {
    const poster = await createUser(server);
    const {id} = await createNotice(server, poster);
    await server.request(poster).delete(`/notices/${id}`).expect(204);

    expect(await listFeed(server)).toEqual([]);
  });

  test('a block hides notices from the blocker only', async () => {
    const blocker = await createUser(server);
    const blocked = await createUser(server);
    await createNotice(server, blocker, {title: 'By the blocker'});
    await createNoticeSeries(server, {count: 30, poster: blocked});
    await server.request(blocker).put(`/blocks/${blocked.id}`).expect(204);

    expect(await listTitles(server, {}, blocker)).toEqual(['By the blocker']);
    expect(await listFeed(server, {}, blocked)).toHaveLength(31);
  });

  test.each(['deleted_at', 'suspended_at'])(
    "drops a poster's notices as soon as %s is set",
    async column => {
      await createNotice(server);
      await server.query(`UPDATE profiles SET ${column} = now()`);

      expect(await listFeed(server)).toEqual([]);
    },
  );

  test('lists the notices again when a suspension is lifted', async () => {
    await createNotice(
      server,
      await createUser(server, {suspended_at: new Date()}),
    );
    await server.query('UPDATE profiles SET suspended_at = NULL');

    expect(await listFeed(server)).toHaveLength(1);
  });

  test('omits a notice whose activation overlaps the suspension of its poster', async () => {
    await createNotice(server, undefined, {status: 'Pending'});
    const activation = await server.pool.connect();
    await activation.query("BEGIN; UPDATE notices SET status = 'Active'");
    await server.query('UPDATE profiles SET suspended_at = now()');
    await activation.query('COMMIT');
    activation.release();

    expect(await listFeed(server)).toEqual([]);
  });
});
