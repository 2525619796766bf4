import type {Logger} from 'pino';
import {
  createInference,
  type Inference,
} from './adapters/inference/createInference.js';
import {createSmtpMailer} from './adapters/mail/smtpMailer.js';
import {createDiskMediaStorage} from './adapters/media/diskMediaStorage.js';
import {createS3MediaStorage} from './adapters/media/s3MediaStorage.js';
import {createWebSocketPushGateway} from './adapters/push/webSocketPushGateway.js';
import {type Configuration, getSettings} from './configuration.js';
import {createPool} from './database/pool.js';
import type {Dependencies} from './dependencies.js';

export interface ClosableDependencies extends Dependencies {
  close(): Promise<void>;
}

/** Creates the real adapters. Resolves once the inference models are loaded. */
export async function createDependencies(
  configuration: Configuration,
  logger: Logger,
  loadInference: () => Promise<Inference> = createInference,
): Promise<ClosableDependencies> {
  const pool = createPool(
    configuration.DATABASE_URL,
    logger,
    configuration.DATABASE_POOL_SIZE,
  );
  const mediaStorage =
    'S3_BUCKET' in configuration
      ? await createS3MediaStorage(configuration)
      : await createDiskMediaStorage(configuration.MEDIA_DIRECTORY);
  const inference = await loadInference();
  return {
    settings: getSettings(configuration),
    pool,
    clock: {now: () => new Date()},
    logger,
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    mediaStorage,
    pushGateway: createWebSocketPushGateway(pool),
    textRecognizer: inference.textRecognizer,
    photoClassifier: inference.photoClassifier,
    async close() {
      await inference.close();
      await pool.end();
    },
  };
}
