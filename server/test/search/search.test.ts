import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {RECENT_LISTING_COUNT} from '../../src/feed/repository.js';
import {addMilliseconds, HOUR_MS} from '../../src/utils/time.js';
import {
  createNoticeSeries,
  getFeedPage,
  listFeed,
  listTitles,
} from '../feed/feedRequests.js';
import {
  BUDAPEST,
  createNotice,
  createUser,
  moveNorth,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

async function expectMatch(q: string, title: string): Promise<void> {
  await createNotice(server, undefined, {title});
  await createNotice(server, undefined, {title: 'Unrelated sign'});

  expect(await listTitles(server, {q})).toEqual([title]);
}

describe('matching', () => {
  test.each(['title', 'body', 'business_name'])(
    'searches the %s',
    async column => {
      await createNotice(server, undefined, {[column]: 'Szilva Kávézó'});

      expect(await listFeed(server, {q: 'szilva'})).toHaveLength(1);
    },
  );

  test.each([
    ['lodz', 'Praca Łódź'],
    ['ŁÓDŹ', 'Praca Lodz'],
    ['gyor', 'Munka GYŐR'],
    ['strasse', 'Straße 5'],
    ['кофейня', 'Кофейня у метро'],
    ['kávézó'.normalize('NFD'), 'Szilva Kávézó'],
  ])('ignores accents and case: %s finds %s', expectMatch);

  test.each([
    ['p', 'Sarki Pékség'],
    ['peks', 'Sarki Pékség'],
    ['mcdonald', "McDonald's"],
    ['mail', 'Send an e-mail'],
    ['7', 'Open 24/7'],
  ])('matches the start of a word: %s finds %s', expectMatch);

  test.each([
    ['elado', 'Eladót keresünk'],
    ['eladót', 'Eladó kerestetik'],
    ['kelner', 'Zatrudnię kelnerkę'],
    ['kelnerkę', 'Kelner na weekendy'],
    ['hétvégére', 'Hétvége'],
    ['pierogarnia', 'Pomoc w pierogarni'],
    ['evenings', 'Evening shift'],
  ])('ignores inflection: %s finds %s', expectMatch);

  test.each([
    ['waiter', 'Felszolgálót keresünk'],
    ['waiter', 'Zatrudnię kelnerkę'],
    ['pincér', 'Waiting staff wanted'],
    ['sprzątaczka', 'Praca przy sprzątaniu'],
    ['raktári munkás', 'Raktárost felveszünk'],
    ['kitchen porter', 'Konyhai kisegítőt keresünk'],
    ['pomoc do kuchni', 'Kitchen assistant'],
    ['waitr', 'Felszolgálót keresünk'],
    ['recep', 'Front desk'],
    ['Varsó', 'Praca Warszawa'],
  ])('crosses languages: %s finds %s', expectMatch);

  test.each([
    ['wiater', 'Waiter wanted'],
    ['barrista', 'Baristát keresünk'],
    ['szliva', 'Szilva Kávézó'],
    ['gesztnye', 'Gesztenyébe keresünk'],
    ['pipacs kavezp', 'Pipacs Kávézó'],
  ])('corrects a typo: %s finds %s', expectMatch);

  test.each([
    ['waiter job', 'Felszolgálót keresünk'],
    ['praca', 'Praca od zaraz'],
  ])(
    'requires a stop word only when it is all there is: %s finds %s',
    expectMatch,
  );

  test('requires every word, in any order', async () => {
    await createNotice(server, undefined, {title: 'Weekend barista'});
    await createNotice(server, undefined, {title: 'Weekend cleaner'});

    expect(await listTitles(server, {q: 'barista weekend'})).toEqual([
      'Weekend barista',
    ]);
  });

  test('does not correct a word that has matches', async () => {
    await createNotice(server, undefined, {title: 'Malna'});
    await createNoticeSeries(server, {count: 3, title: 'Malwa'});

    expect(await listTitles(server, {q: 'malna'})).toEqual(['Malna']);
  });

  test('does not correct the name of a job', async () => {
    await createNotice(server, undefined, {title: 'Book club'});

    expect(await listTitles(server, {q: 'cook'})).toEqual([]);
  });

  test('pages through the results of a corrected word', async () => {
    await createNoticeSeries(server, {count: 45, title: 'Szilva'});

    expect(await listFeed(server, {q: 'szliva'})).toHaveLength(45);
  });

  test('follows an edit', async () => {
    const poster = await createUser(server);
    const {id} = await createNotice(server, poster, {title: 'Florist'});
    await server
      .request(poster)
      .patch(`/notices/${id}`)
      .send({title: 'Butcher'})
      .expect(200);

    expect(await listTitles(server, {q: 'florist'})).toEqual([]);
    expect(await listTitles(server, {q: 'butcher'})).toEqual(['Butcher']);
  });
});

describe.each([
  ['a sparse area', 1],
  ['an area with many newer notices', RECENT_LISTING_COUNT + 5],
])('in %s', (_name, count) => {
  test('applies the radius, the filters and blocks', async () => {
    const viewer = await createUser(server);
    const blocked = await createUser(server);
    await server.request(viewer).put(`/blocks/${blocked.id}`).expect(204);
    await createNoticeSeries(server, {count, category: 'retail'});
    const getTime = (ageHours: number): Date =>
      addMilliseconds(server.clock.now(), -ageHours * HOUR_MS);
    const columns = {
      title: 'Florist',
      category: 'retail',
      created_at: getTime(1),
    };
    const expected = await createNotice(server, undefined, {
      ...columns,
      ...moveNorth(BUDAPEST, 9.9),
    });
    await createNotice(server, undefined, {
      ...columns,
      ...moveNorth(BUDAPEST, 10.1),
    });
    await createNotice(server, undefined, {...columns, category: 'care'});
    await createNotice(server, undefined, {
      ...columns,
      created_at: getTime(25),
    });
    await createNotice(server, blocked, columns);

    expect(
      await listFeed(
        server,
        {q: 'florist', categories: 'retail', maxAgeHours: 24},
        viewer,
      ),
    ).toMatchObject([expected]);
  });

  test('returns each match once, newest first', async () => {
    await createNoticeSeries(server, {count});
    await createNoticeSeries(server, {
      count: 45,
      title: 'Florist',
      intervalMs: 50,
    });
    const expected = await server.query(
      "SELECT id FROM notices WHERE title = 'Florist' ORDER BY created_at DESC",
    );

    expect(await listFeed(server, {q: 'florist'})).toMatchObject(expected);
  });

  test('reaches across the antimeridian', async () => {
    const center = {lat: -16.8, lng: 179.98};
    await createNotice(server, undefined, {
      ...center,
      lng: -179.98,
      title: 'Florist',
    });
    server.clock.advance(HOUR_MS);
    await createNoticeSeries(server, {count, ...center});

    expect(await listTitles(server, {q: 'florist', ...center})).toEqual([
      'Florist',
    ]);
  });
});

describe('typed text', () => {
  test.each([
    "'; DROP TABLE notices; --",
    'x & !y | (z <-> q):*',
    '%',
    '_',
    '\\',
    "''",
    '🙂',
    'x\0y',
    '㌀'.repeat(200),
  ])('%j is only text', async q => {
    await createNotice(server);

    expect(await listFeed(server, {q})).toEqual([]);
  });

  test('any string gets an answer', async () => {
    await createNotice(server);

    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string(), fc.string({unit: 'binary', maxLength: 100})),
        async q => {
          expect(await getFeedPage(server, {q})).toHaveProperty('items');
        },
      ),
      {seed: 1, numRuns: 150},
    );
  });

  test('blank text lists the feed', async () => {
    await createNotice(server);

    expect(await listFeed(server, {q: '  '})).toHaveLength(1);
  });

  test('more than 200 characters are refused', async () => {
    const response = await server
      .request()
      .get('/notices')
      .query({...BUDAPEST, radiusKm: 10, q: 'a'.repeat(201)})
      .expect(400);

    expect(response.body.fieldErrors).toEqual({q: 'tooLong'});
  });
});

describe('the typo dictionary', () => {
  const listWords = (): Promise<unknown[]> =>
    server.query('SELECT word FROM search_words');

  test('holds no word of a notice that is not public', async () => {
    await createNotice(server, undefined, {status: 'Pending'});

    expect(await listWords()).toEqual([]);
  });

  test("keeps only other users' words after an account is deleted", async () => {
    const poster = await createUser(server);
    await createNotice(server, poster, {title: 'Szilva florist'});
    await createNotice(server, undefined, {title: 'Florist'});
    await server.query('UPDATE profiles SET deleted_at = now() WHERE id = $1', [
      poster.id,
    ]);

    expect(await listWords()).toEqual([{word: 'florist'}]);
  });
});
