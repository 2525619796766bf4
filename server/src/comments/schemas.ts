import {z} from 'zod';
import {
  defineList,
  idParams,
  multilineText,
  pageQuery,
  singleLineText,
  timestamp,
  uuid,
} from '../http/fields.js';
import {defineRoute} from '../http/routeDefinition.js';
import {publicProfileSchema} from '../profiles/schemas.js';

const commentKindSchema = z
  .enum(['tip', 'salary', 'update'])
  .meta({id: 'CommentKind'});
const salaryPeriodSchema = z.enum(['hour', 'month']).meta({id: 'SalaryPeriod'});

const commentSchema = z
  .object({
    id: uuid,
    noticeId: uuid,
    authorId: uuid,
    author: publicProfileSchema,
    kind: commentKindSchema,
    text: z.string(),
    salaryAmount: z.number().nullable(),
    salaryPeriod: z.union([salaryPeriodSchema, z.null()]),
    currency: z.string().nullable(),
    createdAt: timestamp,
  })
  .meta({id: 'Comment'});
export type Comment = z.infer<typeof commentSchema>;

const newCommentSchema = z
  .object({
    kind: commentKindSchema,
    text: multilineText.min(1).max(500),
    salaryAmount: z
      .number()
      .min(0.01)
      .max(999_999_999)
      .optional()
      .describe('Only for kind salary, together with salaryPeriod.'),
    salaryPeriod: salaryPeriodSchema.optional(),
    currency: singleLineText
      .toUpperCase()
      .regex(/^[A-Z]{3}$/)
      .optional()
      .describe("ISO 4217; defaults to the notice's currency."),
  })
  .meta({id: 'NewComment'});
export type NewComment = z.infer<typeof newCommentSchema>;

export const listCommentsRoute = defineRoute({
  operationId: 'listComments',
  summary: 'List the comments on a notice, newest first',
  method: 'get',
  path: '/notices/{id}/comments',
  access: 'optional',
  params: idParams,
  query: pageQuery,
  response: defineList(commentSchema).meta({id: 'CommentList'}),
});

export const createCommentRoute = defineRoute({
  operationId: 'createComment',
  summary: 'Comment on an Active, Filled or Expired notice',
  method: 'post',
  path: '/notices/{id}/comments',
  access: 'contributor',
  isIdempotent: true,
  params: idParams,
  body: newCommentSchema,
  status: 201,
  response: commentSchema,
});
