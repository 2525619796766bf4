import {createPage, parseCursor} from '../database/pagination.js';
import type {Dependencies} from '../dependencies.js';
import {createNoticeFilter} from '../notices/filters.js';
import type {NoticeList} from '../notices/schemas.js';
import {serializeNotice} from '../notices/serialization.js';
import {runSearch} from '../search/service.js';
import {findFeedRows} from './repository.js';
import type {FeedQuery} from './schemas.js';

export async function listNotices(
  dependencies: Dependencies,
  viewerId: string | null,
  query: FeedQuery,
): Promise<NoticeList> {
  const {pool, clock} = dependencies;
  const criteria = {
    ...createNoticeFilter(query, clock.now()),
    viewerId,
    center: query,
    radiusKm: query.radiusKm,
    cursor: parseCursor(query.cursor),
  };
  const rows = query.q
    ? await runSearch(pool, query.q, tsquery =>
        findFeedRows(pool, criteria, tsquery),
      )
    : await findFeedRows(pool, criteria);
  return createPage(rows, row => serializeNotice(dependencies, row));
}
