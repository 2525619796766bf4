import {once} from 'node:events';
import {createDiskMediaStorage} from '../../../src/adapters/media/diskMediaStorage.js';
import {createWebSocketPushGateway} from '../../../src/adapters/push/webSocketPushGateway.js';
import {createApp} from '../../../src/app.js';
import {exitOnStartupError, type Settings} from '../../../src/configuration.js';
import type {ClosableDependencies} from '../../../src/createDependencies.js';
import {createPool} from '../../../src/database/pool.js';
import {serveUntilSignal} from '../../../src/lifecycle.js';
import {createLogger} from '../../../src/logger.js';

// The production lifecycle, with stand-ins for the inference models, which take seconds to load.

export interface ProcessOptions {
  databaseUrl: string;
  mediaDirectory: string;
  settings: Settings;
  /** Each photo check then waits for a message from the parent process. */
  isCheckPaused: boolean;
}

export type ProcessMessage = {port: number} | 'checkStarted';

const options = JSON.parse(process.argv[2] ?? '') as ProcessOptions;

function notifyParent(message: ProcessMessage): void {
  process.send?.(message);
}

async function classifyPhoto(): Promise<number> {
  notifyParent('checkStarted');
  if (options.isCheckPaused) {
    await once(process, 'message');
  }
  return 0;
}

const logger = createLogger('info');
const pool = createPool(options.databaseUrl, logger, 10);
const dependencies: ClosableDependencies = {
  settings: options.settings,
  pool,
  logger,
  clock: {now: () => new Date()},
  mailer: {send: () => Promise.resolve()},
  mediaStorage: await createDiskMediaStorage(options.mediaDirectory),
  pushGateway: createWebSocketPushGateway(pool),
  textRecognizer: {recognizeText: () => Promise.resolve([])},
  photoClassifier: {classifyPhoto},
  close: () => pool.end(),
};

await serveUntilSignal(
  dependencies,
  createApp(dependencies),
  {PORT: 0, LISTEN_HOST: '127.0.0.1'},
  port => notifyParent({port}),
).catch(exitOnStartupError);
