import type {TFunction} from 'i18next';

import {ApiError, getErrorMessage} from '@/api/errors';

import type {Failure, QueuedAction} from '../types';

/** Whether the queue sends the action without further input from the user. */
export function isPending({state}: QueuedAction): boolean {
  return state.status === 'waiting' || state.status === 'unconfirmed';
}

/** An unconfirmed action may already exist on the server, so it must not change. */
export function isEditable({state}: QueuedAction): boolean {
  return state.status !== 'unconfirmed';
}

export function createFailure(error: unknown): Failure {
  return error instanceof ApiError
    ? {code: error.code, fieldErrors: error.fieldErrors}
    : {code: 'internalError', fieldErrors: {}};
}

export function restoreApiError(failure: Failure): ApiError {
  return new ApiError({...failure, message: failure.code}, null);
}

export function getFailureMessage(t: TFunction, failure: Failure): string {
  return getErrorMessage(t, restoreApiError(failure));
}
