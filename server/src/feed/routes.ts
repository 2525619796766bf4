import {bindRoute} from '../http/route.js';
import {listNoticesRoute} from './schemas.js';
import {listNotices} from './service.js';

export const feedRoutes = [
  bindRoute(listNoticesRoute, (dependencies, {user, query}) =>
    listNotices(dependencies, user?.id ?? null, query),
  ),
];
