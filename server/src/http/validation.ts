import {z} from 'zod';
import {ApiError, type FieldErrorCode, type FieldErrors} from './errors.js';

export const idempotencyHeaders = z.object({
  'Idempotency-Key': z
    .string()
    .regex(/^[!-~]{1,128}$/)
    .describe('Unique per user. A replay returns the original response.'),
});

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  switch (issue.code) {
    case 'too_small':
      if (issue.origin !== 'string') {
        return 'outOfRange';
      }
      return issue.input === '' ? 'required' : 'tooShort';
    case 'too_big':
      if (issue.origin === 'array') {
        return 'tooMany';
      }
      return issue.origin === 'string' ? 'tooLong' : 'outOfRange';
    case 'invalid_format':
      return issue.format === 'email' ? 'invalidEmail' : 'invalid';
    default:
      return issue.input === undefined ? 'required' : 'invalid';
  }
}

/** Returns the parsed input, or throws validationFailed with the first error of each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, {reportInput: true});
  if (result.success) {
    return result.data;
  }
  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[issue.path.join('.') || 'body'] ??= getFieldErrorCode(issue);
  }
  throw new ApiError('validationFailed', {fieldErrors});
}
