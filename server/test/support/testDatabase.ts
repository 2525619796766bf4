import {randomBytes} from 'node:crypto';
import type {Pool} from 'pg';
import {inject} from 'vitest';
import {createDatabase, replaceDatabaseName} from '../../dev/database.js';
import {queryColumn} from '../../src/database/queries.js';

/** Returns the URL of a new, migrated database. Remove it with `dropDatabase`. */
export async function createTestDatabase(): Promise<string> {
  const templateUrl = inject('templateDatabaseUrl');
  const databaseUrl = replaceDatabaseName(
    templateUrl,
    `vitrina_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export function listTables(pool: Pool): Promise<string[]> {
  return queryColumn(
    pool,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
}

/** DELETE, because on tables this small it is many times faster than TRUNCATE. */
export async function clearTables(pool: Pool): Promise<void> {
  // Profiles first: the cascade fires the triggers that write to other tables.
  const tables = [
    'profiles',
    ...(await listTables(pool)),
    'graphile_worker._private_jobs',
  ];
  await pool.query(tables.map(table => `DELETE FROM ${table}`).join(';'));
}
