import type {Database} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {assertNoFieldErrors} from '../http/errors.js';
import {createNoticeFilter} from '../notices/filters.js';
import {getOldestBracket} from './ageBrackets.js';
import {
  getGridLevel,
  MAX_ROLLUP_LEVEL,
  splitAtAntimeridian,
  STREET_LEVEL,
} from './grid.js';
import {
  countListings,
  countRollupCells,
  findPins,
  type MapCriteria,
} from './repository.js';
import type {MapContent, MapQuery} from './schemas.js';

export const MAX_PIN_COUNT = 300;
/** Higher, because notices at one position can be opened only as pins. */
const MAX_STREET_PIN_COUNT = 5000;

async function getBoxContent(
  database: Database,
  criteria: MapCriteria,
  maxAgeHours: number | undefined,
): Promise<MapContent> {
  const cells =
    criteria.level <= MAX_ROLLUP_LEVEL
      ? await countRollupCells(
          database,
          criteria,
          getOldestBracket(maxAgeHours),
        )
      : await countListings(database, criteria);
  const total = cells.reduce((sum, {count}) => sum + count, 0);
  const isClustered =
    total >
    (criteria.level < STREET_LEVEL ? MAX_PIN_COUNT : MAX_STREET_PIN_COUNT);
  const pinCells = cells.filter(({count}) => !isClustered || count === 1);
  const clusterCells = cells.filter(({count}) => isClustered && count > 1);
  return {
    pins:
      pinCells.length > 0 ? await findPins(database, criteria, pinCells) : [],
    clusters: clusterCells.map(({lat, lng, count}) => ({lat, lng, count})),
  };
}

export async function getMapContent(
  {pool, clock}: Dependencies,
  viewerId: string | null,
  query: MapQuery,
): Promise<MapContent> {
  assertNoFieldErrors(query.south > query.north ? {north: 'outOfRange'} : {});
  const criteria = {
    ...createNoticeFilter(query, clock.now()),
    viewerId,
    level: getGridLevel(query, query.zoom),
  };
  const contents = await Promise.all(
    splitAtAntimeridian(query).map(box =>
      getBoxContent(pool, {...criteria, ...box}, query.maxAgeHours),
    ),
  );
  return {
    pins: contents.flatMap(({pins}) => pins),
    clusters: contents.flatMap(({clusters}) => clusters),
  };
}
