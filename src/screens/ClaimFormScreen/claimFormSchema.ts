import {z} from 'zod';

import {createTrimmedSchema, emailSchema} from '@/account/formSchemas';
import {createClaimBody} from '@/api/generated/validators';

const claimantSchema = z.object({
  businessName: createTrimmedSchema(createClaimBody.shape.businessName),
  role: createTrimmedSchema(createClaimBody.shape.role),
});

/** Both proofs stay in the form, so that switching loses neither; only the chosen one is checked. */
export const claimFormSchema = z.discriminatedUnion('proofType', [
  claimantSchema.extend({
    proofType: z.literal('email'),
    email: emailSchema,
    photoUri: z.string(),
  }),
  claimantSchema.extend({
    proofType: z.literal('photo'),
    email: z.string(),
    photoUri: z.string().min(1),
  }),
]);

export type ClaimValues = z.infer<typeof claimFormSchema>;
