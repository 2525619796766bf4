import {bindRoute} from '../http/route.js';
import {
  createClaimRoute,
  listMyClaimsRoute,
  markNoticeFilledRoute,
  requestClaimCodeRoute,
} from './schemas.js';
import {
  createClaim,
  listOwnClaims,
  markNoticeFilled,
  requestClaimCode,
} from './service.js';

export const claimRoutes = [
  bindRoute(requestClaimCodeRoute, (dependencies, {user, body}) =>
    requestClaimCode(dependencies, user.id, body.email, body.language),
  ),
  bindRoute(createClaimRoute, (dependencies, {user, params, body}) =>
    createClaim(dependencies, user.id, params.id, body),
  ),
  bindRoute(listMyClaimsRoute, (dependencies, {user, query}) =>
    listOwnClaims(dependencies, user.id, query.cursor),
  ),
  bindRoute(markNoticeFilledRoute, (dependencies, {user, params}) =>
    markNoticeFilled(dependencies, user.id, params.id),
  ),
];
