import {bindRoute} from '../http/route.js';
import {getLeaderboardRoute} from './schemas.js';
import {getLeaderboard} from './service.js';

export const leaderboardRoutes = [
  bindRoute(getLeaderboardRoute, (dependencies, {user, query}) =>
    getLeaderboard(dependencies, user?.id ?? null, query.period),
  ),
];
