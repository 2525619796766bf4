import {bindRoute} from '../http/route.js';
import {readReviewPhoto} from './reviewLinks.js';
import {getReviewPhotoRoute} from './schemas.js';

export const moderationRoutes = [
  bindRoute(getReviewPhotoRoute, async (dependencies, {params, response}) => {
    const photo = await readReviewPhoto(dependencies, params.token);
    response.type('jpeg').set('Cache-Control', 'no-store').send(photo);
  }),
];
