import {createPage, mergeRows, parseCursor} from '../database/pagination.js';
import type {Database} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {createNoticeFilter} from '../notices/filters.js';
import type {NoticeRow} from '../notices/repository.js';
import type {NoticeList} from '../notices/schemas.js';
import {serializeNotice} from '../notices/serialization.js';
import {findNamedCategory} from '../search/categoryNames.js';
import {listQueryWords} from '../search/queryWords.js';
import {runSearch} from '../search/service.js';
import {type FeedCriteria, findFeedRows} from './repository.js';
import type {FeedQuery} from './schemas.js';

/** A search for the name of a category also finds the notices in that category, whatever their text. */
async function findSearchRows(
  database: Database,
  criteria: FeedCriteria,
  text: string,
): Promise<NoticeRow[]> {
  const words = listQueryWords(text);
  const textMatches = await runSearch(database, words, tsquery =>
    findFeedRows(database, criteria, tsquery),
  );
  const category = findNamedCategory(words);
  if (!category || !criteria.categories.includes(category)) {
    return textMatches;
  }
  const categoryMatches = await findFeedRows(database, {
    ...criteria,
    categories: [category],
  });
  return mergeRows(textMatches, categoryMatches);
}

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
    ? await findSearchRows(pool, criteria, query.q)
    : await findFeedRows(pool, criteria);
  return createPage(rows, row => serializeNotice(dependencies, row));
}
