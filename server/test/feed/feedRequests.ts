import type {Notice, NoticeList} from '../../src/notices/schemas.js';
import {BUDAPEST, createUser, type TestUser} from '../support/factories.js';
import type {TestServer} from '../support/testServer.js';

/** Requests 10 km around Budapest, unless `query` says otherwise. */
export async function getFeedPage(
  server: TestServer,
  query: object = {},
  user?: TestUser,
): Promise<NoticeList> {
  const response = await server
    .request(user)
    .get('/notices')
    .query({...BUDAPEST, radiusKm: 10, ...query})
    .expect(200);
  return response.body;
}

/** Follows nextCursor to the end. */
export async function listFeed(
  server: TestServer,
  query: object = {},
  user?: TestUser,
): Promise<Notice[]> {
  const notices: Notice[] = [];
  let cursor: string | null | undefined;
  while (cursor !== null) {
    const page = await getFeedPage(server, {...query, cursor}, user);
    notices.push(...page.items);
    cursor = page.nextCursor;
  }
  return notices;
}

export async function listTitles(
  server: TestServer,
  query: object = {},
  user?: TestUser,
): Promise<string[]> {
  return (await listFeed(server, query, user)).map(notice => notice.title);
}

interface NoticeSeries {
  count: number;
  poster?: {id: string};
  title?: string;
  category?: string;
  lat?: number;
  lng?: number;
  /** The first notice is created now, and each further one this much earlier. */
  intervalMs?: number;
}

/** Inserts Active notices at one position in one statement. */
export async function createNoticeSeries(
  server: TestServer,
  series: NoticeSeries,
): Promise<void> {
  const {
    count,
    title = 'Help wanted',
    category = 'other',
    lat = BUDAPEST.lat,
    lng = BUDAPEST.lng,
    intervalMs = 1,
  } = series;
  const poster = series.poster ?? (await createUser(server));
  await server.query(
    `INSERT INTO notices (poster_id, title, category, lat, lng, status, created_at, last_confirmed_at, expires_at)
     SELECT $1, $2, $3, $4, $5, 'Active', $6::timestamptz - index * $7::float8 * interval '1 ms', $6, $6 + interval '30 days'
     FROM generate_series(0, $8::integer - 1) index`,
    [
      poster.id,
      title,
      category,
      lat,
      lng,
      server.clock.now(),
      intervalMs,
      count,
    ],
  );
}
