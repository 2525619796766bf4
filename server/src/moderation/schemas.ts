import {z} from 'zod';
import {uuid} from '../http/fields.js';
import {defineRoute} from '../http/routeDefinition.js';

export const getReviewPhotoRoute = defineRoute({
  operationId: 'getReviewPhoto',
  summary: "Serve the target of a photo link in the moderators' queues",
  method: 'get',
  path: '/review-photos/{token}',
  access: 'public',
  params: z.object({token: uuid}),
  contentType: 'image/jpeg',
});
