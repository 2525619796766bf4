import {readdir} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import type {Logger} from 'pino';
import {StartupError} from '../configuration.js';
import {withConnection} from './connection.js';
import {createJobLogger} from './jobLogger.js';

const MIGRATION_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

export function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  return withConnection(databaseUrl, async client => {
    // First, because triggers in the migrations enqueue jobs.
    await runMigrations({
      connectionString: databaseUrl,
      logger: createJobLogger(logger),
    });
    await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger: {
        info: message => logger.info(message),
        warn: message => logger.warn(message),
        // The runner also reports each file name that starts with a sequence number and not a timestamp. Failures throw.
        error: message => logger.debug(message),
      },
    });
  });
}

export function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  return withConnection(databaseUrl, async client => {
    const fileNames = await readdir(MIGRATION_DIRECTORY);
    const hasTable =
      (await client.query("SELECT WHERE to_regclass('migrations') IS NOT NULL"))
        .rowCount === 1;
    const applied = hasTable
      ? await client.query(
          "SELECT FROM migrations WHERE name || '.sql' = ANY($1)",
          [fileNames],
        )
      : null;
    if (applied?.rowCount !== fileNames.length) {
      throw new StartupError(
        'The database at DATABASE_URL has pending migrations. Run `npm run migrate`.',
      );
    }
  });
}
