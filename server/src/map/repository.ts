import {
  type Database,
  queryRows,
  type Transaction,
} from '../database/queries.js';
import {buildBlockedIds, type NoticeFilter} from '../notices/filters.js';
import type {Bounds, Position} from '../utils/geometry.js';
import type {MapContent} from './schemas.js';

export interface MapCriteria extends NoticeFilter, Bounds {
  viewerId: string | null;
  level: number;
}

/** The listings of one grid cell, at their mean position. */
interface CellCount extends Position {
  x: number;
  y: number;
  count: number;
}

/** Returns parameters $1 to $8 of the statements that read. */
function listValues({
  viewerId,
  createdSince,
  categories,
  west,
  south,
  east,
  north,
  level,
}: MapCriteria): unknown[] {
  return [
    viewerId,
    createdSince,
    categories,
    west,
    south,
    east,
    north,
    2 ** level,
  ];
}

function buildCellIndex(degrees: string): string {
  return `floor(${degrees} * $8::float8)::integer`;
}

const CELL_X = buildCellIndex('location[0]');
const CELL_Y = buildCellIndex('location[1]');
const BLOCKED_IDS = buildBlockedIds('$1');
const IS_SHOWN = `location <@ box(point($4, $5), point($6, $7))
  AND created_at >= $2 AND category = ANY($3) AND poster_id <> ALL(${BLOCKED_IDS})`;

export function countListings(
  database: Database,
  criteria: MapCriteria,
): Promise<CellCount[]> {
  return queryRows(
    database,
    `SELECT ${CELL_X} AS x, ${CELL_Y} AS y, count(*)::integer, avg(location[0]) AS lng, avg(location[1]) AS lat
     FROM listings WHERE ${IS_SHOWN} GROUP BY 1, 2`,
    listValues(criteria),
  );
}

/**
 * Counts whole cells from map_cells. The result is exact even if the age brackets lag: the few listings that the
 * rollup includes and the viewer must not see are subtracted.
 */
export function countRollupCells(
  database: Database,
  criteria: MapCriteria,
  oldestBracket: number,
): Promise<CellCount[]> {
  return queryRows(
    database,
    `SELECT x, y, sum(listing_count)::integer AS count,
       sum(lng_sum) / sum(listing_count) AS lng, sum(lat_sum) / sum(listing_count) AS lat
     FROM (
       SELECT x, y, age_bracket, category, listing_count, lng_sum, lat_sum FROM map_cells WHERE level = $9
       UNION ALL
       SELECT ${CELL_X}, ${CELL_Y}, age_bracket, category, -1, -location[0], -location[1]
       FROM unnest($10::smallint[]) bracket, LATERAL (
         SELECT age_bracket, category, location FROM listings WHERE age_bracket = bracket AND created_at < $2
         OFFSET 0 -- The planner expects many rows here, and would start parallel workers.
       ) outdated
       UNION ALL
       SELECT ${CELL_X}, ${CELL_Y}, age_bracket, category, -1, -location[0], -location[1] FROM listings
       WHERE created_at >= $2 AND poster_id = ANY(${BLOCKED_IDS})
     ) term
     WHERE age_bracket = ANY($10) AND category = ANY($3)
       AND x BETWEEN ${buildCellIndex('$4')} AND ${buildCellIndex('$6')}
       AND y BETWEEN ${buildCellIndex('$5')} AND ${buildCellIndex('$7')}
     GROUP BY x, y HAVING sum(listing_count) > 0`,
    [
      ...listValues(criteria),
      criteria.level,
      Array.from({length: oldestBracket + 1}, (_, bracket) => bracket),
    ],
  );
}

export function findPins(
  database: Database,
  criteria: MapCriteria,
  cells: CellCount[],
): Promise<MapContent['pins']> {
  return queryRows(
    database,
    `SELECT id, poster_id AS "posterId", lat, lng, title, category, verified,
       open_votes AS "openVotes", filled_votes AS "filledVotes"
     FROM notices WHERE id = ANY(ARRAY(
       SELECT notice_id FROM unnest($9::integer[], $10::integer[]) AS cell (x, y), LATERAL (
         SELECT notice_id, ${CELL_X} = x AND ${CELL_Y} = y AS is_in_cell FROM listings
         WHERE location <@ box(point(x / $8, y / $8), point((x + 1) / $8, (y + 1) / $8)) AND ${IS_SHOWN}
         OFFSET 0 -- Keeps the planner from scanning the whole viewport.
       ) listing WHERE is_in_cell
     ))
     ORDER BY created_at DESC, id DESC`,
    [
      ...listValues(criteria),
      cells.map(cell => cell.x),
      cells.map(cell => cell.y),
    ],
  );
}

/** Moves up to `limit` listings of `bracket` that were created before `createdBefore` to the next one. Returns their number. */
export async function advanceAgeBracket(
  transaction: Transaction,
  bracket: number,
  createdBefore: Date,
  limit: number,
): Promise<number> {
  await transaction.query('SELECT lock_listings()');
  const {rowCount} = await transaction.query(
    `UPDATE listings SET age_bracket = age_bracket + 1
     WHERE notice_id IN (SELECT notice_id FROM listings WHERE age_bracket = $1 AND created_at < $2 LIMIT $3)`,
    [bracket, createdBefore, limit],
  );
  return rowCount ?? 0;
}
