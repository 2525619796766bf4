import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {isConnectionError} from '../database/pool.js';
import {ApiError} from './errors.js';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // The router throws this for a malformed percent-encoding in the path.
  if (error instanceof URIError) {
    return new ApiError('malformedRequest');
  }
  return new ApiError(
    isConnectionError(error) ? 'serviceUnavailable' : 'internalError',
    {cause: error},
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const {status, body, cause} = toApiError(error);
    if (status >= 500 && cause !== undefined) {
      logger.error({error: cause, code: body.code}, 'A request failed');
    }
    if (body.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(body.retryAfterSeconds));
    }
    response.status(status).set('Cache-Control', 'no-store').json(body);
  };
}
