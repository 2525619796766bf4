import {promisify} from 'node:util';
import express, {type Request, type Response} from 'express';
import multer, {MulterError} from 'multer';
import {MAX_PHOTO_BYTES} from '../photos/schemas.js';
import {ApiError} from './errors.js';

const MAX_TEXT_BYTES = 64 * 1024;

const parseJson = promisify(express.json({limit: MAX_TEXT_BYTES}));
const parseMultipart = promisify(
  multer({
    limits: {
      files: 1,
      fileSize: MAX_PHOTO_BYTES,
      fields: 40,
      fieldSize: MAX_TEXT_BYTES,
      fieldNestingDepth: 0,
    },
  }).single('photo'),
);

function toApiError(error: unknown): ApiError {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('photoTooLarge', {
      message: `photo exceeds ${MAX_PHOTO_BYTES} bytes.`,
    });
  }
  if (
    error instanceof MulterError &&
    error.code === 'LIMIT_FIELD_VALUE' &&
    error.field
  ) {
    return new ApiError('validationFailed', {
      fieldErrors: {[error.field]: 'tooLong'},
    });
  }
  if (
    error instanceof Error &&
    'type' in error &&
    error.type === 'entity.too.large'
  ) {
    return new ApiError('requestTooLarge', {
      message: `The request body exceeds ${MAX_TEXT_BYTES} bytes.`,
    });
  }
  return new ApiError('malformedRequest');
}

/** Reads a JSON or multipart body. An uploaded file becomes the Buffer `photo`. */
export async function readRequestBody(
  request: Request,
  response: Response,
  isMultipart: boolean,
): Promise<unknown> {
  try {
    await (isMultipart ? parseMultipart : parseJson)(request, response);
  } catch (error) {
    throw toApiError(error);
  }
  const fields = (request.body ?? {}) as object;
  return request.file ? {...fields, photo: request.file.buffer} : fields;
}
