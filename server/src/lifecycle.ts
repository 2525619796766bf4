import type {RequestListener} from 'node:http';
import type {Configuration} from './configuration.js';
import type {ClosableDependencies} from './createDependencies.js';
import {startJobRunner} from './jobRunner.js';
import {startServer} from './server.js';

// Under the 30 seconds after which process managers commonly send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

function waitForSignal(): Promise<void> {
  return new Promise(resolve => {
    // `on` and not `once`: Ctrl-C under npm delivers the signal twice.
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

/** Serves requests and runs jobs until SIGINT or SIGTERM, then finishes the work in progress. */
export async function serveUntilSignal(
  dependencies: ClosableDependencies,
  app: RequestListener,
  {PORT, LISTEN_HOST}: Pick<Configuration, 'PORT' | 'LISTEN_HOST'>,
  onListening: (port: number) => void,
): Promise<void> {
  const {logger} = dependencies;
  const signal = waitForSignal();
  const server = await startServer(dependencies, app, PORT, LISTEN_HOST);
  const stopJobRunner = startJobRunner(dependencies);
  onListening(server.port);

  await signal;
  logger.info('Shutting down');
  setTimeout(() => {
    logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([server.stop(), stopJobRunner()]);
  await dependencies.close();
}
