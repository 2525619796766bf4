import {z} from 'zod';
import {categorySchema, rejectionReasonSchema} from '../http/enums.js';
import {
  defineList,
  idParams,
  latitude,
  longitude,
  multilineText,
  pageQuery,
  parseNumeric,
  parseRepeated,
  performedAt,
  region,
  singleLineText,
  timestamp,
  uuid,
} from '../http/fields.js';
import {defineRoute} from '../http/routeDefinition.js';
import {MAX_CONTACT_COUNT} from '../ocr/schemas.js';
import {photoFile} from '../photos/schemas.js';
import {publicProfileSchema} from '../profiles/schemas.js';

export const noticeStatusSchema = z
  .enum(['Pending', 'Active', 'Rejected', 'Hidden', 'Filled', 'Expired'])
  .meta({id: 'NoticeStatus'});
export type NoticeStatus = z.infer<typeof noticeStatusSchema>;

export const voteValueSchema = z
  .enum(['open', 'filled'])
  .meta({id: 'VoteValue'});
export type VoteValue = z.infer<typeof voteValueSchema>;

export const noticeSchema = z
  .object({
    id: uuid,
    posterId: uuid,
    poster: publicProfileSchema,
    title: z.string(),
    body: z.string(),
    businessName: z.string().nullable(),
    category: categorySchema,
    phones: z.array(z.string()).describe('E.164.'),
    emails: z.array(z.string()),
    lat: z.number(),
    lng: z.number(),
    currency: z.string().describe("ISO 4217 code of the notice's country."),
    photoUrl: z
      .string()
      .nullable()
      .describe(
        'Signed and expiring while the notice is not public; null once the photo is deleted.',
      ),
    thumbUrl: z.string().nullable(),
    shareUrl: z.string(),
    status: noticeStatusSchema,
    rejectionReason: z.union([rejectionReasonSchema, z.null()]),
    isAwaitingModerator: z
      .boolean()
      .describe('Pending, and flagged for a moderator.'),
    verified: z.boolean(),
    claimOwnerId: uuid.nullable(),
    openVotes: z.int(),
    filledVotes: z.int(),
    myVote: z.union([voteValueSchema, z.null()]),
    commentCount: z.int(),
    lastConfirmedAt: timestamp.nullable().describe('null before activation.'),
    createdAt: timestamp,
    expiresAt: timestamp.nullable(),
  })
  .meta({id: 'Notice'});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeListSchema = defineList(noticeSchema).meta({
  id: 'NoticeList',
});
export type NoticeList = z.infer<typeof noticeListSchema>;

/** The date and category filters that the feed, search and the map share. */
export const noticeFilterQuery = z.object({
  maxAgeHours: parseNumeric(
    z.number().positive().max(87_600).optional(),
  ).optional(),
  categories: parseRepeated(
    z.array(categorySchema).max(categorySchema.options.length),
  ).optional(),
});

export const businessName = singleLineText.max(80);
const title = singleLineText.min(3).max(80);
const body = multilineText.max(2000);
const phones = z
  .array(singleLineText.max(40))
  .max(MAX_CONTACT_COUNT)
  .describe('As typed; blank items are dropped.');
const emails = z
  .array(singleLineText.max(254))
  .max(MAX_CONTACT_COUNT)
  .describe('As typed; blank items are dropped.');

const newNoticeSchema = z
  .object({
    photo: photoFile,
    title,
    body: body.optional(),
    businessName: businessName.optional(),
    category: categorySchema,
    phones: parseRepeated(phones).optional(),
    emails: parseRepeated(emails).optional(),
    lat: parseNumeric(latitude),
    lng: parseNumeric(longitude),
    region,
    performedAt: performedAt.optional(),
  })
  .meta({id: 'NewNotice'});
export type NewNotice = z.infer<typeof newNoticeSchema>;

const noticeUpdateSchema = z
  .object({
    title,
    body,
    businessName: businessName.nullable(),
    category: categorySchema,
    phones,
    emails,
    lat: latitude,
    lng: longitude,
    region,
  })
  .partial()
  .meta({id: 'NoticeUpdate'});
export type NoticeUpdate = z.infer<typeof noticeUpdateSchema>;

const duplicateQuery = z.object({
  lat: parseNumeric(latitude),
  lng: parseNumeric(longitude),
  title,
  phones: parseRepeated(phones).optional(),
  region: region.optional(),
});
export type DuplicateQuery = z.infer<typeof duplicateQuery>;

const photoVariantSchema = z
  .enum(['photo.jpg', 'thumb.jpg'])
  .meta({id: 'PhotoVariant'});
export type PhotoVariant = z.infer<typeof photoVariantSchema>;

export const createNoticeRoute = defineRoute({
  operationId: 'createNotice',
  summary: 'Publish a notice, which is Pending until moderation decides',
  method: 'post',
  path: '/notices',
  access: 'contributor',
  isMultipart: true,
  isIdempotent: true,
  body: newNoticeSchema,
  status: 201,
  response: noticeSchema,
});

export const listDuplicateNoticesRoute = defineRoute({
  operationId: 'listDuplicateNotices',
  summary:
    'List Active notices within 30 m that have a similar title or the same phone number, nearest first',
  method: 'get',
  path: '/notices/duplicates',
  access: 'optional',
  query: duplicateQuery,
  response: noticeListSchema,
});

export const listNoticesByIdRoute = defineRoute({
  operationId: 'listNoticesById',
  summary:
    'Get several notices in the order of ids, omitting those that are not visible',
  method: 'get',
  path: '/notices/batch',
  access: 'optional',
  query: z.object({ids: parseRepeated(z.array(uuid).min(1).max(100))}),
  response: noticeListSchema,
});

export const getNoticeRoute = defineRoute({
  operationId: 'getNotice',
  summary:
    'Get a notice; only its poster and claim owner see it while Pending, Hidden or Rejected',
  method: 'get',
  path: '/notices/{id}',
  access: 'optional',
  params: idParams,
  response: noticeSchema,
});

export const updateNoticeRoute = defineRoute({
  operationId: 'updateNotice',
  summary:
    'Edit a notice that is not Hidden or Rejected, as its claim owner if it has one, else as its poster',
  method: 'patch',
  path: '/notices/{id}',
  access: 'contributor',
  params: idParams,
  body: noticeUpdateSchema,
  response: noticeSchema,
});

export const deleteNoticeRoute = defineRoute({
  operationId: 'deleteNotice',
  summary: "Delete the caller's notice and reverse its share XP",
  method: 'delete',
  path: '/notices/{id}',
  access: 'user',
  params: idParams,
});

export const listMyNoticesRoute = defineRoute({
  operationId: 'listMyNotices',
  summary: "List the caller's notices of every status, newest first",
  method: 'get',
  path: '/me/notices',
  access: 'user',
  query: pageQuery,
  response: noticeListSchema,
});

export const getNoticePhotoRoute = defineRoute({
  operationId: 'getNoticePhoto',
  summary: 'Serve the target of photoUrl or thumbUrl',
  method: 'get',
  path: '/media/{id}/{variant}',
  access: 'public',
  params: idParams.extend({variant: photoVariantSchema}),
  query: z.object({
    expires: parseNumeric(z.int().optional()).optional(),
    signature: z.string().max(100).optional(),
  }),
  contentType: 'image/jpeg',
});
