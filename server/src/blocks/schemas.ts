import {z} from 'zod';
import {defineList, pageQuery, timestamp, uuid} from '../http/fields.js';
import {defineRoute} from '../http/routeDefinition.js';

const blockSchema = z
  .object({
    blockedId: uuid,
    displayName: z.string().nullable(),
    createdAt: timestamp,
  })
  .meta({id: 'Block'});
export type Block = z.infer<typeof blockSchema>;

const userParams = z.object({userId: uuid});

export const listBlocksRoute = defineRoute({
  operationId: 'listBlocks',
  summary: 'List the users whom the caller has blocked, newest first',
  method: 'get',
  path: '/blocks',
  access: 'user',
  query: pageQuery,
  response: defineList(blockSchema).meta({id: 'BlockList'}),
});

export const blockUserRoute = defineRoute({
  operationId: 'blockUser',
  summary: "Hide a user's content from the caller",
  method: 'put',
  path: '/blocks/{userId}',
  access: 'user',
  params: userParams,
});

export const unblockUserRoute = defineRoute({
  operationId: 'unblockUser',
  summary: 'Remove a block',
  method: 'delete',
  path: '/blocks/{userId}',
  access: 'user',
  params: userParams,
});
