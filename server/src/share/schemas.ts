import {z} from 'zod';
import {defineRoute} from '../http/routeDefinition.js';

export const getSharePageRoute = defineRoute({
  operationId: 'getSharePage',
  summary: 'Render the page behind shareUrl',
  method: 'get',
  path: '/n/{id}',
  access: 'public',
  // Any string, so that a mistyped link gets the HTML 404 page and not a JSON error.
  params: z.object({id: z.string()}),
  contentType: 'text/html',
});
