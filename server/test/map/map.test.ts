import {describe, expect, test} from 'vitest';
import type {MapContent} from '../../src/map/schemas.js';
import {MAX_PIN_COUNT} from '../../src/map/service.js';
import {DAY_MS, HOUR_MS} from '../../src/utils/time.js';
import {createNoticeSeries} from '../feed/feedRequests.js';
import {requestVote} from '../support/actions.js';
import {
  BUDAPEST,
  createNotice,
  createUser,
  type TestUser,
  WARSAW,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const WORLD = {west: -180, south: -90, east: 180, north: 90, zoom: 0};
const CLUSTER_SIZE = MAX_PIN_COUNT + 1;
const ZOOMS = [0, 4, 8, 12, 13, 16, 18];

/** Returns a phone's viewport around Budapest. */
function getViewport(zoom: number): object {
  const extent = Math.min(40, 140 / 2 ** zoom);
  const {lat, lng} = BUDAPEST;
  return {
    west: lng - extent,
    south: lat - extent,
    east: lng + extent,
    north: lat + extent,
    zoom,
  };
}

async function getMap(query: object, user?: TestUser): Promise<MapContent> {
  return (await server.request(user).get('/map').query(query).expect(200)).body;
}

/** Returns the number of notices that the map accounts for at each of ZOOMS. */
function countAtEachZoom(
  query: object = {},
  user?: TestUser,
): Promise<number[]> {
  return Promise.all(
    ZOOMS.map(async zoom => {
      const {pins, clusters} = await getMap(
        {...getViewport(zoom), ...query},
        user,
      );
      return clusters.reduce((total, {count}) => total + count, pins.length);
    }),
  );
}

function repeatPerZoom(count: number): number[] {
  return ZOOMS.map(() => count);
}

describe('pins', () => {
  test('carry the current votes', async () => {
    const poster = await createUser(server);
    const {id} = await createNotice(server, poster);
    await requestVote(server, await createUser(server), id, 'open');

    expect(await getMap(getViewport(14))).toEqual({
      pins: [
        {
          id,
          posterId: poster.id,
          ...BUDAPEST,
          title: 'Waiter wanted',
          category: 'hospitality',
          verified: false,
          openVotes: 1,
          filledVotes: 0,
        },
      ],
      clusters: [],
    });
  });

  test('are limited to the viewport', async () => {
    await createNotice(server);

    expect(
      (await getMap({west: 19.041, south: 47, east: 20, north: 48, zoom: 9}))
        .pins,
    ).toEqual([]);
  });

  test('cover both sides of the antimeridian', async () => {
    for (const lng of [179.5, -179.5, 180, 0]) {
      await createNotice(server, undefined, {lat: -17, lng});
    }

    const {pins} = await getMap({
      west: 179,
      south: -18,
      east: -179,
      north: -16,
      zoom: 7,
    });

    expect(new Set(pins.map(pin => pin.lng))).toEqual(
      new Set([179.5, -179.5, 180]),
    );
  });

  test('show a few notices even in a view of the world', async () => {
    await createNoticeSeries(server, {count: 3});

    expect((await getMap(WORLD)).pins).toHaveLength(3);
  });

  test('show each of many notices at one position at street level', async () => {
    await createNoticeSeries(server, {count: CLUSTER_SIZE});

    expect((await getMap(getViewport(17))).pins).toHaveLength(CLUSTER_SIZE);
  });

  test('omit a notice that is not Active', async () => {
    await createNotice(server, undefined, {status: 'Pending'});

    expect(await getMap(WORLD)).toEqual({pins: [], clusters: []});
  });
});

describe('clusters', () => {
  test('stand at the mean position, while a lone notice stays a pin', async () => {
    await createNoticeSeries(server, {
      count: MAX_PIN_COUNT,
      lat: 47.1,
      lng: 19.1,
    });
    await createNoticeSeries(server, {
      count: MAX_PIN_COUNT,
      lat: 47.3,
      lng: 19.5,
    });
    const loneNotice = await createNotice(server, undefined, {...WARSAW});

    expect(await getMap(getViewport(4))).toMatchObject({
      pins: [loneNotice],
      clusters: [
        {
          lat: expect.closeTo(47.2),
          lng: expect.closeTo(19.3),
          count: 2 * MAX_PIN_COUNT,
        },
      ],
    });
  });

  test('do not also pin the notices on the edge of a cell', async () => {
    await createNoticeSeries(server, {count: CLUSTER_SIZE, lat: 48, lng: 20});
    const loneNotice = await createNotice(server);

    expect((await getMap(getViewport(4))).pins).toMatchObject([loneNotice]);
  });

  test('stay coarse when the zoom is too high for the bounds', async () => {
    await createNoticeSeries(server, {count: CLUSTER_SIZE});
    await createNotice(server, undefined, {lat: 47.9});

    expect(await getMap({...WORLD, zoom: 20})).toMatchObject({
      pins: [],
      clusters: [{count: CLUSTER_SIZE + 1}],
    });
  });
});

describe('at every zoom, the count', () => {
  test('honours categories', async () => {
    await createNoticeSeries(server, {count: CLUSTER_SIZE, category: 'care'});
    await createNoticeSeries(server, {count: 5, category: 'office'});

    expect(await countAtEachZoom({categories: 'care'})).toEqual(
      repeatPerZoom(CLUSTER_SIZE),
    );
  });

  test('honours blocks', async () => {
    const viewer = await createUser(server);
    const blocked = await createUser(server);
    await server.request(viewer).put(`/blocks/${blocked.id}`).expect(204);
    await createNoticeSeries(server, {count: CLUSTER_SIZE});
    await createNoticeSeries(server, {
      count: 5,
      poster: blocked,
      intervalMs: 10 * HOUR_MS,
    });

    expect(await countAtEachZoom({maxAgeHours: 24}, viewer)).toEqual(
      repeatPerZoom(CLUSTER_SIZE),
    );
  });

  test.each([
    [24, 2],
    [100, 5],
    [7 * 24, 8],
    [30 * 24, 31],
    [undefined, 40],
  ])(
    'honours maxAgeHours %s before and after the age brackets advance',
    async (maxAgeHours, dayCount) => {
      await createNoticeSeries(server, {count: 40, intervalMs: DAY_MS});
      await createNoticeSeries(server, {count: CLUSTER_SIZE});
      const expected = repeatPerZoom(CLUSTER_SIZE + dayCount);

      expect(await countAtEachZoom({maxAgeHours})).toEqual(expected);
      await server.runJob('advanceAgeBrackets', {});
      expect(await countAtEachZoom({maxAgeHours})).toEqual(expected);
    },
  );

  test.each([
    ['are filled', "UPDATE notices SET status = 'Filled' WHERE poster_id = $1"],
    [
      'lose their poster',
      'UPDATE profiles SET deleted_at = now() WHERE id = $1',
    ],
    ['are purged', 'DELETE FROM profiles WHERE id = $1'],
  ])('falls at once when notices %s', async (_name, statement) => {
    const poster = await createUser(server);
    await createNoticeSeries(server, {count: CLUSTER_SIZE});
    await createNoticeSeries(server, {count: 5, poster});
    await server.query(statement, [poster.id]);

    expect(await countAtEachZoom()).toEqual(repeatPerZoom(CLUSTER_SIZE));
  });
});

test('the job moves more than one batch of listings to their age bracket', async () => {
  await createNoticeSeries(server, {count: CLUSTER_SIZE});
  server.clock.advance(8 * DAY_MS);
  await server.runJob('advanceAgeBrackets', {});

  expect(
    await server.query(
      'SELECT DISTINCT age_bracket, listing_count FROM map_cells',
    ),
  ).toEqual([{age_bracket: 2, listing_count: CLUSTER_SIZE}]);
});

test('the rollup keeps no trace of a deleted notice', async () => {
  const poster = await createUser(server);
  const {id} = await createNotice(server, poster);
  await server.request(poster).delete(`/notices/${id}`).expect(204);

  expect(await server.query('SELECT * FROM map_cells')).toEqual([]);
});

test('refuses bounds whose north is below their south', async () => {
  const response = await server
    .request()
    .get('/map')
    .query({...WORLD, south: 10, north: 5})
    .expect(400);

  expect(response.body.fieldErrors).toEqual({north: 'outOfRange'});
});
