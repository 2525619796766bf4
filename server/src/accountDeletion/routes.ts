import {bindRoute} from '../http/route.js';
import {deleteAccountRoute} from './schemas.js';
import {deleteAccount} from './service.js';

export const accountDeletionRoutes = [
  bindRoute(deleteAccountRoute, (dependencies, {user}) =>
    deleteAccount(dependencies, user.id),
  ),
];
