import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {
  PhotoClassifier,
  TextRecognizer,
} from './adapters/inference/types.js';
import type {Mailer} from './adapters/mail/types.js';
import type {MediaStorage} from './adapters/media/types.js';
import type {PushGateway} from './adapters/push/types.js';
import type {Settings} from './configuration.js';

export interface Clock {
  now(): Date;
}

/** What an entry point creates and passes to every route and job. */
export interface Dependencies {
  settings: Settings;
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  pushGateway: PushGateway;
  textRecognizer: TextRecognizer;
  photoClassifier: PhotoClassifier;
}
