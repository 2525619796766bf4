import {AxiosError, isAxiosError} from 'axios';
import type {TFunction} from 'i18next';

import {
  type ErrorBody,
  ErrorCode,
  type ErrorBodyFieldErrors,
  FieldErrorCode,
} from './generated/api';

const PAYLOAD_TOO_LARGE = 413;

export type ApiErrorCode = ErrorCode | 'network';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fieldErrors: ErrorBodyFieldErrors;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    body: Omit<ErrorBody, 'code'> & {code: ApiErrorCode},
    /** Null when the API itself did not answer. */
    readonly status: number | null,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fieldErrors = Object.fromEntries(
      Object.entries(body.fieldErrors ?? {}).map(([name, code]) => [
        name,
        code in FieldErrorCode ? code : 'invalid',
      ]),
    );
    this.retryAfterSeconds = body.retryAfterSeconds;
  }
}

export class TimeoutError extends ApiError {}

/** Converts an axios failure to an ApiError and returns other errors unchanged. */
export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    return error;
  }
  const {response, message} = error;
  if (response === undefined) {
    const body = {code: 'network', message} as const;
    return error.code === AxiosError.ECONNABORTED
      ? new TimeoutError(body, null)
      : new ApiError(body, null);
  }
  const {data, status} = response;
  if (data?.code !== undefined) {
    // A newer server may send a code that this build does not know.
    const code = data.code in ErrorCode ? data.code : 'internalError';
    return new ApiError({message, ...data, code}, status);
  }
  // A reply without a code comes from a proxy, not from the API.
  return status === PAYLOAD_TOO_LARGE
    ? new ApiError({code: 'requestTooLarge', message}, status)
    : new ApiError({code: 'serviceUnavailable', message}, null);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, 'network');
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === null || error.status >= 500)
  );
}

export function getErrorMessage(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('errors.api.internalError');
  }
  const [fieldError] = Object.values(error.fieldErrors);
  return fieldError === undefined
    ? t(`errors.api.${error.code}`)
    : t(`errors.field.${fieldError}`);
}
