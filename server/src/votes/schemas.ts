import {z} from 'zod';
import {idParams, performedAt} from '../http/fields.js';
import {defineRoute} from '../http/routeDefinition.js';
import {noticeSchema, voteValueSchema} from '../notices/schemas.js';
import {profileSchema} from '../profiles/schemas.js';
import {xpGainSchema} from '../xp/schemas.js';

const newVoteSchema = z
  .object({value: voteValueSchema, performedAt: performedAt.optional()})
  .meta({id: 'NewVote'});
export type NewVote = z.infer<typeof newVoteSchema>;

const voteResultSchema = z
  .object({notice: noticeSchema, xpGain: xpGainSchema, profile: profileSchema})
  .meta({id: 'VoteResult'});
export type VoteResult = z.infer<typeof voteResultSchema>;

export const castVoteRoute = defineRoute({
  operationId: 'castVote',
  summary: "Vote on another user's Active notice, replacing an earlier vote",
  method: 'put',
  path: '/notices/{id}/vote',
  access: 'contributor',
  isIdempotent: true,
  params: idParams,
  body: newVoteSchema,
  response: voteResultSchema,
});
