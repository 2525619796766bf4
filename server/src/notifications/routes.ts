import {bindRoute} from '../http/route.js';
import {
  listNotificationsRoute,
  markNotificationsReadRoute,
  registerPushDeviceRoute,
  unregisterPushDeviceRoute,
} from './schemas.js';
import {
  listNotifications,
  markNotificationsRead,
  registerPushDevice,
  unregisterPushDevice,
} from './service.js';

export const notificationRoutes = [
  bindRoute(listNotificationsRoute, (dependencies, {user, query}) =>
    listNotifications(dependencies, user.id, query.cursor),
  ),
  bindRoute(markNotificationsReadRoute, (dependencies, {user, body}) =>
    markNotificationsRead(dependencies, user.id, body.ids),
  ),
  bindRoute(registerPushDeviceRoute, (dependencies, {user, params, body}) =>
    registerPushDevice(dependencies, user, params.token, body.platform),
  ),
  bindRoute(unregisterPushDeviceRoute, (dependencies, {user, params}) =>
    unregisterPushDevice(dependencies, user.id, params.token),
  ),
];
