import {z} from 'zod';
import {codeDeliverySchema, codeRequestSchema} from '../auth/schemas.js';
import {
  defineList,
  emailAddress,
  idParams,
  oneTimeCode,
  pageQuery,
  singleLineText,
  timestamp,
  uuid,
} from '../http/fields.js';
import {defineRoute} from '../http/routeDefinition.js';
import {businessName, noticeSchema} from '../notices/schemas.js';
import {photoFile} from '../photos/schemas.js';

const proofTypeSchema = z.enum(['email', 'photo']).meta({id: 'ProofType'});

const newClaimSchema = z
  .object({
    businessName: businessName.min(2),
    role: singleLineText.min(2).max(60),
    proofType: proofTypeSchema,
    email: emailAddress.optional().describe('Required for proofType email.'),
    code: oneTimeCode.optional().describe('Required for proofType email.'),
    photo: photoFile.optional(),
  })
  .meta({id: 'NewClaim'});
export type NewClaim = z.infer<typeof newClaimSchema>;

const claimSchema = z
  .object({
    id: uuid,
    noticeId: uuid,
    notice: z
      .union([noticeSchema, z.null()])
      .describe('null when the notice is no longer visible.'),
    businessName: z.string(),
    role: z.string(),
    proofType: proofTypeSchema,
    state: z.enum(['Pending', 'Approved', 'Rejected']).meta({id: 'ClaimState'}),
    createdAt: timestamp,
    decidedAt: timestamp.nullable(),
  })
  .meta({id: 'Claim'});
export type Claim = z.infer<typeof claimSchema>;

export const requestClaimCodeRoute = defineRoute({
  operationId: 'requestClaimCode',
  summary: 'Mail a code that proves an address at the business domain',
  method: 'post',
  path: '/claims/email-code',
  access: 'contributor',
  body: codeRequestSchema,
  response: codeDeliverySchema,
});

export const createClaimRoute = defineRoute({
  operationId: 'createClaim',
  summary: 'Claim a notice with a mailed code or a photo as proof',
  method: 'post',
  path: '/notices/{id}/claims',
  access: 'contributor',
  isMultipart: true,
  params: idParams,
  body: newClaimSchema,
  status: 201,
  response: claimSchema,
});

export const listMyClaimsRoute = defineRoute({
  operationId: 'listMyClaims',
  summary: "List the caller's claims, newest first",
  method: 'get',
  path: '/me/claims',
  access: 'user',
  query: pageQuery,
  response: defineList(claimSchema).meta({id: 'ClaimList'}),
});

export const markNoticeFilledRoute = defineRoute({
  operationId: 'markNoticeFilled',
  summary: 'Mark a notice Filled, as its claim owner',
  method: 'post',
  path: '/notices/{id}/filled',
  access: 'contributor',
  params: idParams,
  response: noticeSchema,
});
