import {bindRoute} from '../http/route.js';
import {createReportRoute} from './schemas.js';
import {createReport} from './service.js';

export const reportRoutes = [
  bindRoute(createReportRoute, (dependencies, {user, body}) =>
    createReport(dependencies, user.id, body),
  ),
];
