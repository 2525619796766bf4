import {bindRoute} from '../http/route.js';
import {blockUserRoute, listBlocksRoute, unblockUserRoute} from './schemas.js';
import {blockUser, listBlocks, unblockUser} from './service.js';

export const blockRoutes = [
  bindRoute(listBlocksRoute, (dependencies, {user, query}) =>
    listBlocks(dependencies, user.id, query.cursor),
  ),
  bindRoute(blockUserRoute, (dependencies, {user, params}) =>
    blockUser(dependencies, user.id, params.userId),
  ),
  bindRoute(unblockUserRoute, (dependencies, {user, params}) =>
    unblockUser(dependencies, user.id, params.userId),
  ),
];
