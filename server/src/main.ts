import {createApp} from './app.js';
import {exitOnStartupError, readConfiguration} from './configuration.js';
import {createDependencies} from './createDependencies.js';
import {assertDatabaseMigrated} from './database/migrations.js';
import {serveUntilSignal} from './lifecycle.js';
import {createLogger} from './logger.js';

async function runServer(): Promise<void> {
  const configuration = readConfiguration(process.env);
  await assertDatabaseMigrated(configuration.DATABASE_URL);
  const logger = createLogger(configuration.LOG_LEVEL);
  const dependencies = await createDependencies(configuration, logger);
  await serveUntilSignal(
    dependencies,
    createApp(dependencies),
    configuration,
    port => logger.info({port}, 'Listening'),
  );
}

await runServer().catch(exitOnStartupError);
