import type {z} from 'zod';
import {
  latitude,
  longitude,
  pageQuery,
  parseNumeric,
  radiusKm,
  singleLineText,
} from '../http/fields.js';
import {defineRoute} from '../http/routeDefinition.js';
import {noticeFilterQuery, noticeListSchema} from '../notices/schemas.js';

const feedQuery = noticeFilterQuery.extend({
  lat: parseNumeric(latitude),
  lng: parseNumeric(longitude),
  radiusKm: parseNumeric(radiusKm),
  q: singleLineText.max(200).optional().describe('Search text.'),
  ...pageQuery.shape,
});
export type FeedQuery = z.infer<typeof feedQuery>;

export const listNoticesRoute = defineRoute({
  operationId: 'listNotices',
  summary: 'List or search the Active notices around a position, newest first',
  method: 'get',
  path: '/notices',
  access: 'optional',
  query: feedQuery,
  response: noticeListSchema,
});
