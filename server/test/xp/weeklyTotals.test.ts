import {describe, expect, it} from 'vitest';
import {publishNotice} from '../support/actions.js';
import {createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

describe('weekly XP', () => {
  it.each([
    ['2027-01-17T23:59:59Z', '2027-01-11'],
    ['2027-01-18T00:00:00Z', '2027-01-18'],
  ])('earned at %s counts in the week of %s', async (time, weekStart) => {
    server.clock.set(time);

    await publishNotice(
      server,
      await createUser(server, {time_zone: 'Europe/Warsaw'}),
    );

    expect(
      await server.query(
        'SELECT week_start, points, last_event_at FROM weekly_xp',
      ),
    ).toEqual([
      {week_start: weekStart, points: 11, last_event_at: new Date(time)},
    ]);
  });

  it('is reversed by one negative event in the week of the original', async () => {
    const user = await createUser(server);
    const {id} = await publishNotice(server, user);
    server.clock.set('2027-01-20T12:00:00Z');

    await server.request(user).delete(`/notices/${id}`);

    expect(
      await server.query('SELECT points FROM xp_events WHERE points < 0'),
    ).toEqual([{points: -10}]);
    expect(
      await server.query('SELECT week_start, points FROM weekly_xp'),
    ).toEqual([{week_start: '2027-01-11', points: 1}]);
  });
});
