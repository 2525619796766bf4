import {z} from 'zod';

/** Every error of the API. Only a missing or invalid token is a 401, because the app ends the session on one. */
const ERRORS = {
  validationFailed: [400, 'The request has invalid fields; see fieldErrors.'],
  malformedRequest: [400, 'The request URL or body cannot be parsed.'],
  requestTooLarge: [413, 'The request body exceeds the size limit.'],
  notFound: [
    404,
    'The resource does not exist or is not visible to the caller.',
  ],
  forbidden: [403, 'The caller does not own the resource.'],
  rateLimited: [429, 'The rate limit is exceeded.'],
  idempotencyKeyReused: [
    409,
    'Idempotency-Key was already used for a different operation.',
  ],
  internalError: [500, 'The server failed to handle the request.'],
  serviceUnavailable: [
    503,
    'The database or the media storage is unavailable.',
  ],

  signInRequired: [401, 'The Authorization header is missing.'],
  invalidToken: [401, 'The bearer token does not belong to a session.'],
  accountSuspended: [403, 'The account is suspended.'],
  accountDeleted: [
    403,
    'The account of this address was deleted within the last 30 days.',
  ],
  codeInvalid: [400, 'The code does not match.'],
  codeExpired: [400, 'The code has expired or was already used.'],
  codeAttemptsExceeded: [
    400,
    'The code has no attempts left; request another.',
  ],
  codeResendTooSoon: [429, 'A code was sent less than 60 seconds ago.'],
  mailUnavailable: [503, 'The SMTP server did not accept the message.'],
  invalidCredentials: [400, 'email and password do not match an account.'],
  currentPasswordRequired: [
    403,
    'currentPassword or a recent sign-in by code is required.',
  ],
  currentPasswordWrong: [403, 'currentPassword does not match.'],

  photoEmpty: [400, 'photo has 0 bytes.'],
  photoUnsupported: [
    415,
    'photo is not a JPEG, PNG, WebP, AVIF or HEIC image.',
  ],
  photoCorrupt: [400, 'photo is truncated or cannot be decoded.'],
  photoTooLarge: [413, 'photo exceeds the byte limit.'],
  photoTooManyPixels: [413, 'photo exceeds the pixel limit.'],
  ocrUnavailable: [503, 'Text recognition is saturated or failed.'],

  noticeLimitReached: [429, 'The daily limit of notices is reached.'],
  commentLimitReached: [429, 'The daily limit of comments is reached.'],
  noticeClosed: [409, 'The status of the notice does not allow this action.'],
  noticeVerified: [403, 'Only the claim owner can edit a verified notice.'],
  ownContent: [
    403,
    "The action cannot target the caller or the caller's content.",
  ],
  noticeAlreadyClaimed: [409, 'The notice already has an Approved claim.'],
  claimAlreadyPending: [
    409,
    'The caller already has a Pending claim on the notice.',
  ],
} as const;

type ErrorCode = keyof typeof ERRORS;

const fieldErrorCodeSchema = z
  .enum([
    'required',
    'invalid',
    'tooShort',
    'tooLong',
    'tooMany',
    'outOfRange',
    'invalidEmail',
    'invalidPhone',
    'offensiveText',
    'freeMailDomain',
  ])
  .meta({id: 'FieldErrorCode'});
export type FieldErrorCode = z.infer<typeof fieldErrorCodeSchema>;
export type FieldErrors = Record<string, FieldErrorCode>;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(ERRORS) as ErrorCode[]).meta({id: 'ErrorCode'}),
    message: z.string().describe('Technical English; the app translates code.'),
    fieldErrors: z
      .record(z.string(), fieldErrorCodeSchema)
      .optional()
      .describe('Keyed by field path, such as title or phones.1.'),
    retryAfterSeconds: z
      .int()
      .optional()
      .describe('Equal to the Retry-After header.'),
  })
  .meta({id: 'ErrorBody'});
type ErrorBody = z.infer<typeof errorBodySchema>;

interface ApiErrorDetails {
  message?: string;
  fieldErrors?: FieldErrors;
  retryAfterSeconds?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    readonly code: ErrorCode,
    {cause, ...details}: ApiErrorDetails = {},
  ) {
    const [status, defaultMessage] = ERRORS[code];
    super(details.message ?? defaultMessage, {cause});
    this.status = status;
    this.body = {code, message: this.message, ...details};
  }
}

/** Throws validationFailed unless `fieldErrors` is empty. */
export function assertNoFieldErrors(fieldErrors: FieldErrors): void {
  if (Object.keys(fieldErrors).length > 0) {
    throw new ApiError('validationFailed', {fieldErrors});
  }
}
