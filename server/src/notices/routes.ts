import {bindRoute} from '../http/route.js';
import {listDuplicates} from './duplicates.js';
import {deleteNotice, updateNotice} from './editing.js';
import {publishNotice} from './publishing.js';
import {
  createNoticeRoute,
  deleteNoticeRoute,
  getNoticePhotoRoute,
  getNoticeRoute,
  listDuplicateNoticesRoute,
  listMyNoticesRoute,
  listNoticesByIdRoute,
  updateNoticeRoute,
} from './schemas.js';
import {
  getNotice,
  listNoticesById,
  listOwnNotices,
  readNoticePhoto,
} from './service.js';

export const noticeRoutes = [
  bindRoute(createNoticeRoute, (dependencies, {user, idempotencyKey, body}) =>
    publishNotice(dependencies, user.id, idempotencyKey, body),
  ),
  // These two precede /notices/{id}, which would match them.
  bindRoute(listDuplicateNoticesRoute, (dependencies, {user, query}) =>
    listDuplicates(dependencies, user?.id ?? null, query),
  ),
  bindRoute(listNoticesByIdRoute, (dependencies, {user, query}) =>
    listNoticesById(dependencies, user?.id ?? null, query.ids),
  ),
  bindRoute(getNoticeRoute, (dependencies, {user, params}) =>
    getNotice(dependencies, user?.id ?? null, params.id),
  ),
  bindRoute(updateNoticeRoute, (dependencies, {user, params, body}) =>
    updateNotice(dependencies, user.id, params.id, body),
  ),
  bindRoute(deleteNoticeRoute, (dependencies, {user, params}) =>
    deleteNotice(dependencies, user.id, params.id),
  ),
  bindRoute(listMyNoticesRoute, (dependencies, {user, query}) =>
    listOwnNotices(dependencies, user.id, query.cursor),
  ),
  bindRoute(
    getNoticePhotoRoute,
    async (dependencies, {params, query, response}) => {
      const photo = await readNoticePhoto(
        dependencies,
        params.id,
        params.variant,
        query,
      );
      // Private, so that no shared cache keeps serving the photo of a removed notice.
      response
        .type('jpeg')
        .set('Cache-Control', 'private, max-age=604800, immutable')
        .send(photo);
    },
  ),
];
