import {bindRoute} from '../http/route.js';
import {getProfileRoute, updateProfileRoute} from './schemas.js';
import {getCallerProfile, updateProfile} from './service.js';

export const profileRoutes = [
  bindRoute(getProfileRoute, ({pool, clock}, {user}) =>
    getCallerProfile(pool, user.id, clock.now()),
  ),
  bindRoute(updateProfileRoute, (dependencies, {user, body}) =>
    updateProfile(dependencies, user.id, body),
  ),
];
