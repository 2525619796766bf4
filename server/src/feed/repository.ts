import {type Cursor, PAGE_SIZE} from '../database/pagination.js';
import type {Database} from '../database/queries.js';
import {buildBlockedIds, type NoticeFilter} from '../notices/filters.js';
import {buildNoticeColumns, type NoticeRow} from '../notices/repository.js';
import {getEnclosingBounds, type Position} from '../utils/geometry.js';

/** How many of an area's newest listings a search reads before it turns to the word index. */
export const RECENT_LISTING_COUNT = 300;

export interface FeedCriteria extends NoticeFilter {
  viewerId: string | null;
  center: Position;
  radiusKm: number;
  cursor: Cursor;
}

/** Returns parameters $1 to $12 of both statements. */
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
const LISTINGS_IN_AREA = `listings WHERE location <@ ${AREA} AND ${MEETS_CRITERIA}`;

/** A nearest-neighbour scan on the time, so that the cost follows `rowCount` and not the density of the area. */
function buildNewestListings(rowCount: number): string {
  return `SELECT notice_id, created_at, created_at <-> $11 AS age FROM ${LISTINGS_IN_AREA}
    ORDER BY age FETCH FIRST ${rowCount} ROWS WITH TIES`;
}

function buildPage(listings: string): string {
  return `SELECT ${buildNoticeColumns('$1')}
    FROM (SELECT * FROM (${listings}) candidate ORDER BY created_at DESC, notice_id DESC LIMIT ${
    PAGE_SIZE + 1
  }) page
    JOIN notices notice ON notice.id = page.notice_id JOIN profiles poster ON poster.id = notice.poster_id
    ORDER BY page.created_at DESC, page.notice_id DESC`;
}

const SELECT_FEED = buildPage(buildNewestListings(PAGE_SIZE + 1));

// A frequent word soon fills the page from the newest listings, and a rare one is cheap to find in the word index.
const SELECT_MATCHES = buildPage(`
  WITH recent_match AS (
    SELECT notice_id, created_at FROM (${buildNewestListings(
      RECENT_LISTING_COUNT,
    )}) recent
    WHERE (SELECT search_vector @@ $13::tsquery FROM listings WHERE notice_id = recent.notice_id)
    ORDER BY age FETCH FIRST ${PAGE_SIZE + 1} ROWS WITH TIES
  )
  SELECT * FROM recent_match
  UNION
  SELECT notice_id, created_at FROM (
    SELECT * FROM listings WHERE localize_vector(search_vector, location) @@ ANY(localize_query($13, ${AREA}))
    OFFSET 0 -- Keeps the planner from adding a scan of another index.
  ) indexed_match
  WHERE (SELECT count(*) FROM recent_match) <= ${PAGE_SIZE}
    AND EXISTS (SELECT FROM ${LISTINGS_IN_AREA} OFFSET ${RECENT_LISTING_COUNT})
    AND ${MEETS_CRITERIA} AND search_vector @@ $13`);

export async function findFeedRows(
  database: Database,
  criteria: FeedCriteria,
): Promise<NoticeRow[]> {
  const {rows} = await database.query<NoticeRow>({
    name: 'find_feed_rows',
    text: SELECT_FEED,
    values: listValues(criteria),
  });
  return rows;
}

export async function findMatchingRows(
  database: Database,
  criteria: FeedCriteria,
  tsquery: string,
): Promise<NoticeRow[]> {
  const {rows} = await database.query<NoticeRow>({
    name: 'find_matching_rows',
    text: SELECT_MATCHES,
    values: [...listValues(criteria), tsquery],
  });
  return rows;
}
