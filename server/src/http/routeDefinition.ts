import type {z} from 'zod';

/**
 * - `public`: the token is ignored.
 * - `optional`: guests are served; a token, if sent, must be valid.
 * - `user`: needs a session, and admits a suspended user.
 * - `contributor`: needs the session of a user who is not suspended.
 */
export type Access = 'public' | 'optional' | 'user' | 'contributor';

/** The contract of one operation: the source of both its validation and its OpenAPI entry. */
export interface RouteDefinition {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/notices/{id}`. */
  path: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is multipart/form-data, and its file arrives as the Buffer `photo`. */
  isMultipart?: true;
  /** The Idempotency-Key header is required. */
  isIdempotent?: true;
  /** Defaults to 200, or to 204 without `response` and `contentType`. */
  status?: 201 | 202;
  response?: z.ZodType;
  /** For a reply that is not JSON; the handler writes it to `response` itself. */
  contentType?: 'text/html' | 'image/jpeg';
}

export function defineRoute<const Definition extends RouteDefinition>(
  definition: Definition,
): Definition {
  return definition;
}

export function getSuccessStatus({
  status,
  response,
  contentType,
}: RouteDefinition): number {
  return status ?? (response || contentType ? 200 : 204);
}
