import {Logger as JobLogger} from 'graphile-worker';
import type {Logger} from 'pino';
import {maskEmailAddresses} from '../logger.js';

const LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
} as const;

/** Routes graphile-worker's messages to `logger`, without their metadata, which holds job payloads. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, message) => {
    logger[LEVELS[level]](maskEmailAddresses(message));
  });
}
