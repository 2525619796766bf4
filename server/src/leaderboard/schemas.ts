import {z} from 'zod';
import {uuid} from '../http/fields.js';
import {defineRoute} from '../http/routeDefinition.js';
import {rankSchema} from '../profiles/schemas.js';

const leaderboardPeriodSchema = z
  .enum(['weekly', 'allTime'])
  .meta({id: 'LeaderboardPeriod'});
export type LeaderboardPeriod = z.infer<typeof leaderboardPeriodSchema>;

const leaderboardEntrySchema = z
  .object({
    position: z.int(),
    userId: uuid,
    displayName: z
      .string()
      .nullable()
      .describe('null when unset, or when the caller has blocked the user.'),
    isBlocked: z.boolean(),
    rank: rankSchema,
    points: z.int(),
  })
  .meta({id: 'LeaderboardEntry'});
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

const leaderboardSchema = z
  .object({
    items: z.array(leaderboardEntrySchema),
    me: z
      .union([leaderboardEntrySchema, z.null()])
      .describe('null for a guest, or a user without points in the period.'),
  })
  .meta({id: 'Leaderboard'});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

export const getLeaderboardRoute = defineRoute({
  operationId: 'getLeaderboard',
  summary: "Get the top 100 and the caller's position",
  method: 'get',
  path: '/leaderboard',
  access: 'optional',
  query: z.object({period: leaderboardPeriodSchema}),
  response: leaderboardSchema,
});
