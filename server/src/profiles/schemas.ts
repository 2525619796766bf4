import {z} from 'zod';
import {
  latitude,
  longitude,
  singleLineText,
  timestamp,
  uuid,
} from '../http/fields.js';
import {defineRoute} from '../http/routeDefinition.js';

export const MAX_NOTIFY_RADIUS_KM = 25;

export const languageSchema = z.enum(['en', 'hu', 'pl']).meta({id: 'Language'});
export type Language = z.infer<typeof languageSchema>;

export const rankSchema = z
  .enum(['Rookie', 'Scout', 'Tracker', 'Hunter', 'Master'])
  .meta({id: 'Rank'});
export type Rank = z.infer<typeof rankSchema>;

export const publicProfileSchema = z
  .object({id: uuid, displayName: z.string().nullable(), rank: rankSchema})
  .meta({id: 'PublicProfile'});

export const profileSchema = z
  .object({
    id: uuid,
    email: z.string(),
    displayName: z.string().nullable().describe('null until the user sets it.'),
    xp: z.int(),
    rank: rankSchema,
    rankXp: z.int().describe('The XP threshold of rank.'),
    nextRank: z.union([rankSchema, z.null()]),
    nextRankXp: z.int().nullable(),
    streakCurrent: z.int(),
    streakBest: z.int(),
    lastActiveDay: z.iso.date().nullable(),
    language: languageSchema,
    timeZone: z.string(),
    notifyRadiusKm: z.int(),
    homeLat: z.number().nullable(),
    homeLng: z.number().nullable(),
    pushNearby: z.boolean(),
    pushReplies: z.boolean(),
    hasPassword: z.boolean(),
    isSuspended: z.boolean(),
    createdAt: timestamp,
  })
  .meta({id: 'Profile'});
export type Profile = z.infer<typeof profileSchema>;

const profileUpdateSchema = z
  .object({
    displayName: singleLineText.min(3).max(24),
    language: languageSchema,
    timeZone: singleLineText.max(64).describe('An IANA time zone.'),
    notifyRadiusKm: z.int().min(1).max(MAX_NOTIFY_RADIUS_KM),
    homeLat: latitude
      .nullable()
      .describe(
        'Sent together with homeLng, and stored rounded to about 1 km.',
      ),
    homeLng: longitude.nullable(),
    pushNearby: z.boolean(),
    pushReplies: z.boolean(),
  })
  .partial()
  .meta({id: 'ProfileUpdate'});
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const getProfileRoute = defineRoute({
  operationId: 'getProfile',
  summary: "Get the caller's profile",
  method: 'get',
  path: '/me',
  access: 'user',
  response: profileSchema,
});

export const updateProfileRoute = defineRoute({
  operationId: 'updateProfile',
  summary: "Change the caller's name or preferences",
  method: 'patch',
  path: '/me',
  access: 'user',
  body: profileUpdateSchema,
  response: profileSchema,
});
