import {type Cursor, PAGE_SIZE} from '../database/pagination.js';
import type {Database} from '../database/queries.js';
import {buildBlockedIds, type NoticeFilter} from '../notices/filters.js';
import {buildNoticeColumns, type NoticeRow} from '../notices/repository.js';
import {getEnclosingBounds, type Position} from '../utils/geometry.js';
import {CATEGORIES} from '../vocabulary/categories.js';

const ROW_COUNT = PAGE_SIZE + 1;
/** How many of an area's newest listings a search reads before it turns to the word index. */
export const RECENT_LISTING_COUNT = 300;

export interface FeedCriteria extends NoticeFilter {
  viewerId: string | null;
  center: Position;
  radiusKm: number;
  cursor: Cursor;
}

/** Returns parameters $1 to $12 of every statement. */
function listValues({
  viewerId,
  center,
  radiusKm,
  createdSince,
  categories,
  cursor,
}: FeedCriteria): unknown[] {
  const {west, south, east, north} = getEnclosingBounds(center, radiusKm);
  return [
    viewerId,
    west,
    south,
    east,
    north,
    center.lat,
    center.lng,
    radiusKm,
    createdSince,
    categories,
    cursor.createdAt,
    cursor.id,
  ];
}

const MEETS_CRITERIA = `created_at BETWEEN $9 AND $11 AND (created_at, notice_id) < ($11, $12)
  AND category = ANY($10) AND poster_id <> ALL(${buildBlockedIds('$1')})
  AND distance_km(location[1], location[0], $6, $7) <= $8`;

const AREA = 'box(point($2, $3), point($4, $5))';
const SELECT_LISTINGS = `SELECT notice_id, created_at, created_at <-> $11 AS age FROM listings WHERE ${MEETS_CRITERIA}`;

/** Returns the SQL that reads the listings of the area. `limit` is the clause that ends each index scan. */
type Scan = (limit: string) => string;

// Here and below, a parameter in a subquery is hidden from the planner, which then keeps one plan for all values.
const SCANS = {
  all: limit => `${SELECT_LISTINGS} AND location <@ ${AREA} ${limit}`,
  // One scan per category, so that a rare one does not read the listings of all the others.
  category:
    limit => `SELECT listing.* FROM unnest((SELECT $10::text[])) selected_category,
    LATERAL (${SELECT_LISTINGS} AND category = selected_category AND box(location) <@ ${AREA} ${limit}) listing`,
} satisfies Record<string, Scan>;

/** Makes a scan a nearest-neighbour search on the time, whose cost follows `rowCount` and not the density of the area. */
function limitToNewest(rowCount: number | string): string {
  return `ORDER BY age FETCH FIRST ${rowCount} ROWS WITH TIES`;
}

function buildPage(listings: string): string {
  const page = `SELECT * FROM (${listings}) candidate ORDER BY created_at DESC, notice_id DESC LIMIT ${ROW_COUNT}`;
  return `SELECT ${buildNoticeColumns('$1')} FROM (${page}) page
    JOIN notices notice ON notice.id = page.notice_id JOIN profiles poster ON poster.id = notice.poster_id
    ORDER BY page.created_at DESC, page.notice_id DESC`;
}

function buildFeed(scan: Scan): string {
  return buildPage(scan(limitToNewest(ROW_COUNT)));
}

// At the antimeridian or a pole the box spans thousands of the word index's bands, so every listing counts as recent.
const RECENT_COUNT = `(CASE WHEN $4::float8 - $2::float8 > 3 THEN 1e9 ELSE ${RECENT_LISTING_COUNT} END)`;

/** A frequent word soon fills the page from the newest listings, and a rare one is cheap to find in the word index. */
function buildSearch(scan: Scan): string {
  const recentLimit = limitToNewest(RECENT_COUNT);
  const sample = scan(`LIMIT ${RECENT_COUNT} + 1`);
  return buildPage(`
    WITH recent_match AS (
      SELECT notice_id, created_at FROM (SELECT * FROM (${scan(
        recentLimit,
      )}) listing ${recentLimit}) recent
      WHERE (SELECT search_vector @@ $13::tsquery FROM listings WHERE notice_id = recent.notice_id)
      ${limitToNewest(ROW_COUNT)}
    )
    SELECT * FROM recent_match
    UNION
    SELECT notice_id, created_at FROM (
      SELECT * FROM listings
      WHERE localize_vector(search_vector, location) @@ ANY((SELECT localize_query($13, ${AREA}))::tsquery[])
      OFFSET 0 -- Keeps the planner from adding a scan of another index.
    ) indexed_match
    WHERE (SELECT count(*) FROM recent_match) < ${ROW_COUNT}
      AND EXISTS (SELECT FROM (${sample}) listing OFFSET ${RECENT_COUNT})
      AND ${MEETS_CRITERIA} AND search_vector @@ $13`);
}

const STATEMENTS = {
  all: {feed: buildFeed(SCANS.all), search: buildSearch(SCANS.all)},
  category: {
    feed: buildFeed(SCANS.category),
    search: buildSearch(SCANS.category),
  },
};

/** With `tsquery`, returns only the notices that match it. */
export async function findFeedRows(
  database: Database,
  criteria: FeedCriteria,
  tsquery?: string,
): Promise<NoticeRow[]> {
  const scanName =
    criteria.categories.length < CATEGORIES.length ? 'category' : 'all';
  const kind = tsquery ? 'search' : 'feed';
  const {rows} = await database.query<NoticeRow>({
    name: `find_${kind}_rows_${scanName}`,
    text: STATEMENTS[scanName][kind],
    values: tsquery ? [...listValues(criteria), tsquery] : listValues(criteria),
  });
  return rows;
}
