import {bindRoute} from '../http/route.js';
import {getMapContentRoute} from './schemas.js';
import {getMapContent} from './service.js';

export const mapRoutes = [
  bindRoute(getMapContentRoute, (dependencies, {user, query}) =>
    getMapContent(dependencies, user?.id ?? null, query),
  ),
];
