import {z} from 'zod';
import {defineRoute} from '../http/routeDefinition.js';

export const getHealthRoute = defineRoute({
  operationId: 'getHealth',
  summary: 'Report whether the server is ready to serve',
  method: 'get',
  path: '/health',
  access: 'public',
  response: z.object({status: z.literal('ok')}).meta({id: 'Health'}),
});
