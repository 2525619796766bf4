import {
  OpenApiGeneratorV31,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type {z} from 'zod';
import {errorBodySchema} from './errors.js';
import {
  type Access,
  getSuccessStatus,
  type RouteDefinition,
} from './routeDefinition.js';
import {idempotencyHeaders} from './validation.js';

const SECURITY: Record<Access, RouteConfig['security']> = {
  public: [],
  optional: [{}, {bearerToken: []}],
  user: [{bearerToken: []}],
  contributor: [{bearerToken: []}],
};

function describeSuccess({
  response,
  contentType,
}: RouteDefinition): ResponseConfig {
  const description = 'Success';
  if (contentType) {
    const format = contentType === 'image/jpeg' ? 'binary' : undefined;
    return {
      description,
      content: {[contentType]: {schema: {type: 'string', format}}},
    };
  }
  return {
    description,
    content: response && {'application/json': {schema: response}},
  };
}

function describeRoute(definition: RouteDefinition): RouteConfig {
  const {operationId, summary, method, path, params, query, body} = definition;
  const bodyType = definition.isMultipart
    ? 'multipart/form-data'
    : 'application/json';
  return {
    operationId,
    summary,
    method,
    path,
    security: SECURITY[definition.access],
    request: {
      params,
      query,
      headers: definition.isIdempotent && idempotencyHeaders,
      body: body && {required: true, content: {[bodyType]: {schema: body}}},
    },
    responses: {
      [getSuccessStatus(definition)]: describeSuccess(definition),
      default: {
        description: 'Error',
        content: {'application/json': {schema: errorBodySchema}},
      },
    },
  };
}

export function createOpenApiDocument(
  routes: RouteDefinition[],
  schemas: z.ZodType[],
): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: {type: 'http', scheme: 'bearer'},
    },
    ...schemas,
    ...routes.map(route => ({
      type: 'route' as const,
      route: describeRoute(route),
    })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {title: 'Vitrina API', version: '1.0.0'},
  });
}
