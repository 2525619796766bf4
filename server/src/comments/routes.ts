import {bindRoute} from '../http/route.js';
import {createCommentRoute, listCommentsRoute} from './schemas.js';
import {createComment, listComments} from './service.js';

export const commentRoutes = [
  bindRoute(listCommentsRoute, (dependencies, {user, params, query}) =>
    listComments(dependencies, user?.id ?? null, params.id, query.cursor),
  ),
  bindRoute(
    createCommentRoute,
    (dependencies, {user, idempotencyKey, params, body}) =>
      createComment(dependencies, user.id, idempotencyKey, params.id, body),
  ),
];
