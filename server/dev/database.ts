import pg from 'pg';
import type {Logger} from 'pino';
import {withConnection} from '../src/database/connection.js';
import {migrateDatabase} from '../src/database/migrations.js';

/** Returns the URL of another database on the same server. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Creates the database if it does not exist, as a copy of the one at `templateUrl` if given. */
export function createDatabase(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const source = templateUrl
    ? pg.escapeIdentifier(getDatabaseName(templateUrl))
    : "template0 ENCODING 'UTF8'";
  return withConnection(
    replaceDatabaseName(databaseUrl, 'postgres'),
    async client => {
      const {rowCount} = await client.query(
        'SELECT FROM pg_database WHERE datname = $1',
        [name],
      );
      if (rowCount === 0) {
        await client.query(
          `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${source}`,
        );
      }
    },
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return withConnection(
    replaceDatabaseName(databaseUrl, 'postgres'),
    async client => {
      await client.query(
        `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(
          getDatabaseName(databaseUrl),
        )} WITH (FORCE)`,
      );
    },
  );
}

export async function prepareDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl, logger);
}
