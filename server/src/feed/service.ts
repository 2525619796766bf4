import {createPage, parseCursor} from '../database/pagination.js';
import type {Dependencies} from '../dependencies.js';
import {createNoticeFilter} from '../notices/filters.js';
import type {NoticeList} from '../notices/schemas.js';
import {serializeNotice} from '../notices/serialization.js';
import {splitWords} from '../vocabulary/foldText.js';
import {findFeedRows} from './repository.js';
import type {FeedQuery} from './schemas.js';

export async function listNotices(
  dependencies: Dependencies,
  viewerId: string | null,
  query: FeedQuery,
): Promise<NoticeList> {
  const rows = await findFeedRows(dependencies.pool, {
    ...createNoticeFilter(query, dependencies.clock.now()),
    viewerId,
    center: query,
    radiusKm: query.radiusKm,
    cursor: parseCursor(query.cursor),
    words: splitWords(query.q ?? ''),
  });
  return createPage(rows, row => serializeNotice(dependencies, row));
}
