import {ApiError} from '../http/errors.js';
import {bindRoute} from '../http/route.js';
import {getHealthRoute} from './schemas.js';

export const healthRoutes = [
  bindRoute(getHealthRoute, async ({pool}) => {
    await pool.query('SELECT 1').catch((cause: unknown) => {
      throw new ApiError('serviceUnavailable', {cause});
    });
    return {status: 'ok' as const};
  }),
];
