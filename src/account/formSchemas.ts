import {z} from 'zod';

import {
  requestSignInCodeBody,
  updateProfileBody,
} from '@/api/generated/validators';

export const CODE_LENGTH = 6;

/** Applies `schema` to the text without its surrounding whitespace. */
export function createTrimmedSchema(
  schema: z.ZodType<string, string>,
): z.ZodType<string, string> {
  return z.string().trim().pipe(schema);
}

export const emailSchema = createTrimmedSchema(
  requestSignInCodeBody.shape.email,
);

export const displayNameSchema = createTrimmedSchema(
  updateProfileBody.shape.displayName.unwrap(),
);

/** The digits of a typed or pasted code, such as `123 456`. */
export function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}
