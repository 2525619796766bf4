import {describe, expect, it} from 'vitest';
import {getProfile} from '../support/actions.js';
import {createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

describe('GET /me', () => {
  it.each([
    [99, 'Rookie', 0, 'Scout', 100],
    [100, 'Scout', 100, 'Tracker', 500],
    [500, 'Tracker', 500, 'Hunter', 1500],
    [4999, 'Hunter', 1500, 'Master', 5000],
    [5000, 'Master', 5000, null, null],
  ])('ranks %i XP as %s', async (xp, rank, rankXp, nextRank, nextRankXp) => {
    expect(
      await getProfile(server, await createUser(server, {xp})),
    ).toMatchObject({rank, rankXp, nextRank, nextRankXp});
  });
});

describe('PATCH /me', () => {
  it('changes only the given preferences', async () => {
    const user = await createUser(server, {language: 'hu'});

    await server
      .request(user)
      .patch('/me')
      .send({
        displayName: '  Kovács   Anna ',
        timeZone: 'Europe/Kyiv',
        xp: 5000,
      })
      .expect(200);

    expect(await getProfile(server, user)).toMatchObject({
      displayName: 'Kovács Anna',
      timeZone: 'Europe/Kyiv',
      language: 'hu',
      xp: 0,
    });
  });

  it('stores the home origin rounded to about 1 km', async () => {
    await server
      .request(await createUser(server))
      .patch('/me')
      .send({homeLat: 47.49791, homeLng: 19.04023});

    expect(
      await server.query('SELECT home_lat, home_lng FROM profiles'),
    ).toEqual([{home_lat: 47.5, home_lng: 19.04}]);
  });

  it('clears the home origin', async () => {
    const user = await createUser(server, {home_lat: 47.5, home_lng: 19.04});

    const {body} = await server
      .request(user)
      .patch('/me')
      .send({homeLat: null, homeLng: null});

    expect(body).toMatchObject({homeLat: null, homeLng: null});
  });

  it('replaces a lone surrogate', async () => {
    const {body} = await server
      .request(await createUser(server))
      .patch('/me')
      .send({displayName: 'Anna\uD83D'});

    expect(body.displayName).toBe('Anna\uFFFD');
  });

  it.each([
    [{displayName: ' ab '}, {displayName: 'tooShort'}],
    [{displayName: 'a'.repeat(25)}, {displayName: 'tooLong'}],
    [{displayName: 'fuck you'}, {displayName: 'offensiveText'}],
    [{timeZone: 'Europe/Atlantis'}, {timeZone: 'invalid'}],
    [{notifyRadiusKm: 26}, {notifyRadiusKm: 'outOfRange'}],
    [{homeLat: 47.5}, {homeLng: 'required'}],
    [{homeLat: null, homeLng: 19}, {homeLat: 'required'}],
  ])('refuses %j', async (update, fieldErrors) => {
    const {body} = await server
      .request(await createUser(server))
      .patch('/me')
      .send(update)
      .expect(400);

    expect(body.fieldErrors).toEqual(fieldErrors);
  });
});
