import {describe, expect, it} from 'vitest';
import type {Notice} from '../../src/notices/schemas.js';
import {requestPublish} from '../support/actions.js';
import {
  BUDAPEST,
  createNotice,
  createUser,
  moveNorth,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

async function listDuplicates(query: object): Promise<Notice[]> {
  return (
    await server
      .request()
      .get('/notices/duplicates')
      .query({...BUDAPEST, title: 'Waiter wanted', ...query})
      .expect(200)
  ).body.items;
}

describe('GET /notices/duplicates', () => {
  it.each([
    ['Eladót keresünk', 'ELADOT KERESUNK!', 1],
    ['Zatrudnię kelnerkę – Łódź', 'zatrudnie kelnerke lodz', 1],
    ['Waiter wanted', 'Walter wanted', 1],
    ['Cook needed', 'Chef needed', 0],
    ['Pincért keresünk', 'Szakácsot keresünk', 0],
  ])('compares %j with %j and finds %i', async (storedTitle, title, count) => {
    await createNotice(server, undefined, {title: storedTitle});

    expect(await listDuplicates({title})).toHaveLength(count);
  });

  it.each([
    [29, 1],
    [31, 0],
  ])('at %i m finds %i', async (meters, count) => {
    await createNotice(server);

    expect(
      await listDuplicates(moveNorth(BUDAPEST, meters / 1000)),
    ).toHaveLength(count);
  });

  it('finds the same phone number under another title', async () => {
    const notice = await createNotice(server, undefined, {
      title: 'Join our team',
      phones: ['+36301234567'],
    });

    expect(await listDuplicates({phones: '06 30 123 4567'})).toMatchObject([
      notice,
    ]);
  });

  it('accepts a coordinate that is almost 0', async () => {
    await createNotice(server, undefined, {lat: 0, lng: 0});

    expect(await listDuplicates({lat: 1e-200, lng: 1e-200})).toHaveLength(1);
  });

  it('ignores a notice that is not Active', async () => {
    await createNotice(server, undefined, {status: 'Filled'});

    expect(await listDuplicates({})).toEqual([]);
  });

  it('leaves the decision to the user: publishing a duplicate succeeds', async () => {
    await createNotice(server);

    expect(
      (await requestPublish(server, await createUser(server))).status,
    ).toBe(201);
  });
});
