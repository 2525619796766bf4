import express, {type Express} from 'express';
import helmet from 'helmet';
import {authenticateToken} from './auth/service.js';
import type {Dependencies} from './dependencies.js';
import {createErrorHandler} from './http/errorHandler.js';
import {ApiError} from './http/errors.js';
import type {Authenticate} from './http/route.js';
import {ROUTES} from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const {logger, settings} = dependencies;
  const authenticate: Authenticate = token =>
    authenticateToken(dependencies, token);

  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', settings.trustedProxyCount);
  // Link previews on other origins embed the photos.
  app.use(helmet({crossOriginResourcePolicy: {policy: 'cross-origin'}}));

  for (const route of ROUTES) {
    const {method, path, operationId} = route.definition;
    app[method](path.replace(/\{(\w+)\}/g, ':$1'), (request, response) => {
      const startTime = performance.now();
      response.on('finish', () => {
        const durationMs = Math.round(performance.now() - startTime);
        logger.info({operationId, status: response.statusCode, durationMs});
      });
      return route.handle(dependencies, authenticate, request, response);
    });
  }

  app.use(() => {
    throw new ApiError('notFound');
  });
  app.use(createErrorHandler(logger));
  return app;
}
