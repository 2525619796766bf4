import type {Request} from 'express';
import type {Dependencies} from '../dependencies.js';
import {consumeRateLimit} from '../http/rateLimits.js';
import {bindRoute} from '../http/route.js';
import {sendEmailCode} from './emailCodes.js';
import {
  deleteSessionRoute,
  requestSignInCodeRoute,
  setPasswordRoute,
  verifyPasswordRoute,
  verifySignInCodeRoute,
} from './schemas.js';
import {
  setPassword,
  signInWithCode,
  signInWithPassword,
  signOut,
} from './service.js';

async function limitByIpAddress(
  dependencies: Dependencies,
  request: Request,
): Promise<void> {
  await consumeRateLimit(dependencies, 'authRequestsPerIp', request.ip ?? '');
}

export const authRoutes = [
  bindRoute(requestSignInCodeRoute, async (dependencies, {request, body}) => {
    await limitByIpAddress(dependencies, request);
    return sendEmailCode(
      dependencies,
      'signIn',
      body.email,
      body.language ?? 'en',
    );
  }),
  bindRoute(verifySignInCodeRoute, async (dependencies, {request, body}) => {
    await limitByIpAddress(dependencies, request);
    return signInWithCode(dependencies, body.email, body.code);
  }),
  bindRoute(verifyPasswordRoute, async (dependencies, {request, body}) => {
    await limitByIpAddress(dependencies, request);
    return signInWithPassword(dependencies, body.email, body.password);
  }),
  bindRoute(deleteSessionRoute, (dependencies, {user}) =>
    signOut(dependencies, user),
  ),
  bindRoute(setPasswordRoute, (dependencies, {user, body}) =>
    setPassword(dependencies, user, body),
  ),
];
