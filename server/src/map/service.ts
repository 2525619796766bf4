import type {Dependencies} from '../dependencies.js';
import {createNoticeFilter} from '../notices/filters.js';
import {findPins} from './repository.js';
import type {MapContent, MapQuery} from './schemas.js';

export async function getMapContent(
  {pool, clock}: Dependencies,
  viewerId: string | null,
  query: MapQuery,
): Promise<MapContent> {
  return {
    pins: await findPins(
      pool,
      viewerId,
      query,
      createNoticeFilter(query, clock.now()),
    ),
    clusters: [],
  };
}
