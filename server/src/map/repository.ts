import {buildAuthorVisibility} from '../blocks/visibility.js';
import {type Database, queryRows} from '../database/queries.js';
import type {NoticeFilter} from '../notices/filters.js';
import {NOTICES_WITH_POSTERS} from '../notices/repository.js';
import type {Bounds} from '../utils/geometry.js';
import type {MapContent} from './schemas.js';

export function findPins(
  database: Database,
  viewerId: string | null,
  {west, south, east, north}: Bounds,
  {createdSince, categories}: NoticeFilter,
): Promise<MapContent['pins']> {
  return queryRows(
    database,
    `SELECT notice.id, poster_id AS "posterId", lat, lng, title, category, verified, open_votes AS "openVotes", filled_votes AS "filledVotes"
     FROM ${NOTICES_WITH_POSTERS}
     WHERE status = 'Active' AND ${buildAuthorVisibility(
       'poster',
       '$1',
     )} AND lat BETWEEN $3 AND $5
       AND CASE WHEN $2::float8 <= $4::float8 THEN lng BETWEEN $2 AND $4 ELSE lng >= $2 OR lng <= $4 END
       AND notice.created_at >= $6 AND category = ANY($7)`,
    [viewerId, west, south, east, north, createdSince, categories],
  );
}
