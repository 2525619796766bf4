import {z} from 'zod';
import {categorySchema} from '../http/enums.js';
import {latitude, longitude, parseNumeric, uuid} from '../http/fields.js';
import {defineRoute} from '../http/routeDefinition.js';
import {noticeFilterQuery} from '../notices/schemas.js';

const mapQuery = noticeFilterQuery.extend({
  west: parseNumeric(longitude).describe(
    'Greater than east when the view crosses the antimeridian.',
  ),
  south: parseNumeric(latitude),
  east: parseNumeric(longitude),
  north: parseNumeric(latitude),
  zoom: parseNumeric(z.number().min(0).max(24)),
});
export type MapQuery = z.infer<typeof mapQuery>;

const mapPinSchema = z
  .object({
    id: uuid,
    posterId: uuid,
    lat: z.number(),
    lng: z.number(),
    title: z.string(),
    category: categorySchema,
    verified: z.boolean(),
    openVotes: z.int(),
    filledVotes: z.int(),
  })
  .meta({id: 'MapPin'});

const mapClusterSchema = z
  .object({lat: z.number(), lng: z.number(), count: z.int()})
  .meta({id: 'MapCluster'});

const mapContentSchema = z
  .object({pins: z.array(mapPinSchema), clusters: z.array(mapClusterSchema)})
  .meta({id: 'MapContent'});
export type MapContent = z.infer<typeof mapContentSchema>;

export const getMapContentRoute = defineRoute({
  operationId: 'getMapContent',
  summary:
    'Get every Active notice in a viewport, as a pin or counted in a cluster',
  method: 'get',
  path: '/map',
  access: 'optional',
  query: mapQuery,
  response: mapContentSchema,
});
