import type {Request, Response} from 'express';
import type {z} from 'zod';
import type {Dependencies} from '../dependencies.js';
import {ApiError} from './errors.js';
import {readRequestBody} from './requestBody.js';
import {
  type Access,
  getSuccessStatus,
  type RouteDefinition,
} from './routeDefinition.js';
import {idempotencyHeaders, parseInput} from './validation.js';

export interface SessionUser {
  id: string;
  sessionId: string;
  isSuspended: boolean;
}

/** Throws invalidToken when the token has no session. */
export type Authenticate = (token: string) => Promise<SessionUser>;

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteInput<Definition extends RouteDefinition> {
  params: Parsed<Definition['params']>;
  query: Parsed<Definition['query']>;
  body: Parsed<Definition['body']>;
  user: Definition['access'] extends 'user' | 'contributor'
    ? SessionUser
    : SessionUser | null;
  idempotencyKey: Definition['isIdempotent'] extends true ? string : undefined;
  request: Request;
  response: Response;
}

type RouteOutput<Definition extends RouteDefinition> =
  Definition['response'] extends z.ZodType
    ? z.output<Definition['response']>
    : void;

export interface Route {
  definition: RouteDefinition;
  handle(
    dependencies: Dependencies,
    authenticate: Authenticate,
    request: Request,
    response: Response,
  ): Promise<void>;
}

async function authorizeRequest(
  access: Access,
  header: string | undefined,
  authenticate: Authenticate,
): Promise<SessionUser | null> {
  if (access === 'public' || (access === 'optional' && !header)) {
    return null;
  }
  if (!header) {
    throw new ApiError('signInRequired');
  }
  const user = await authenticate(header.replace(/^Bearer +/i, ''));
  if (access === 'contributor' && user.isSuspended) {
    throw new ApiError('accountSuspended');
  }
  return user;
}

/** Joins a definition to its handler, which gets authorized, validated input and returns the reply. */
export function bindRoute<Definition extends RouteDefinition>(
  definition: Definition,
  handler: (
    dependencies: Dependencies,
    input: RouteInput<Definition>,
  ) => Promise<RouteOutput<Definition>>,
): Route {
  const {
    access,
    params,
    query,
    body,
    isIdempotent,
    isMultipart = false,
  } = definition;
  return {
    definition,
    async handle(dependencies, authenticate, request, response) {
      // The body is read last, so that a refused upload is never buffered.
      const input = {
        user: await authorizeRequest(
          access,
          request.headers.authorization,
          authenticate,
        ),
        params: params && parseInput(params, request.params),
        query: query && parseInput(query, request.query),
        idempotencyKey:
          isIdempotent &&
          parseInput(idempotencyHeaders, {
            'Idempotency-Key': request.get('Idempotency-Key'),
          })['Idempotency-Key'],
        body:
          body &&
          parseInput(
            body,
            await readRequestBody(request, response, isMultipart),
          ),
        request,
        response,
      };
      const output = await handler(
        dependencies,
        input as RouteInput<Definition>,
      );
      if (!definition.contentType) {
        response
          .status(getSuccessStatus(definition))
          .set('Cache-Control', 'no-store')
          .json(output);
      }
    },
  };
}
