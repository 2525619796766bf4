import {bindRoute} from '../http/route.js';
import {recognizeSignRoute} from './schemas.js';
import {recognizeSign} from './service.js';

export const ocrRoutes = [
  bindRoute(recognizeSignRoute, (dependencies, {user, body}) =>
    recognizeSign(dependencies, user.id, body),
  ),
];
