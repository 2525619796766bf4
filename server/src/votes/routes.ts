import {bindRoute} from '../http/route.js';
import {castVoteRoute} from './schemas.js';
import {castVote} from './service.js';

export const voteRoutes = [
  bindRoute(
    castVoteRoute,
    (dependencies, {user, idempotencyKey, params, body}) =>
      castVote(dependencies, user.id, idempotencyKey, params.id, body),
  ),
];
