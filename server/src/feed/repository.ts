import {buildAuthorVisibility} from '../blocks/visibility.js';
import {type Cursor, PAGE_SIZE} from '../database/pagination.js';
import {type Database, queryRows} from '../database/queries.js';
import type {NoticeFilter} from '../notices/filters.js';
import {
  buildNoticeColumns,
  type NoticeRow,
  NOTICES_WITH_POSTERS,
} from '../notices/repository.js';
import {getEnclosingBounds, type Position} from '../utils/geometry.js';

export interface FeedCriteria extends NoticeFilter {
  viewerId: string | null;
  center: Position;
  radiusKm: number;
  cursor: Cursor;
  words: string[];
}

export function findFeedRows(
  database: Database,
  criteria: FeedCriteria,
): Promise<NoticeRow[]> {
  const {viewerId, center, radiusKm, createdSince, categories, cursor, words} =
    criteria;
  const {west, south, east, north} = getEnclosingBounds(center, radiusKm);
  return queryRows(
    database,
    `SELECT ${buildNoticeColumns('$1')} FROM ${NOTICES_WITH_POSTERS}
     WHERE notice.status = 'Active' AND ${buildAuthorVisibility('poster', '$1')}
       AND point(notice.lng, notice.lat) <@ box(point($2, $3), point($4, $5))
       AND distance_km(notice.lat, notice.lng, $6, $7) <= $8
       AND notice.created_at >= $9 AND notice.category = ANY($10)
       AND (notice.created_at, notice.id) < ($11, $12)
       AND lower(unaccent(concat_ws(' ', title, body, business_name))) LIKE ALL($13)
     ORDER BY notice.created_at DESC, notice.id DESC LIMIT ${PAGE_SIZE + 1}`,
    [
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
      words.map(word => `%${word}%`),
    ],
  );
}
