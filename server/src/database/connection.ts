import pg from 'pg';
import {StartupError} from '../configuration.js';
import {CONNECTION_OPTIONS} from './pool.js';

function describeFailure(error: unknown): string {
  // Node reports one error per address of the host, under an empty message.
  const firstError: unknown =
    error instanceof AggregateError ? error.errors[0] : error;
  return firstError instanceof Error ? firstError.message : String(firstError);
}

/** Runs `work` on a connection of its own. Failing to connect throws a StartupError that names the setting. */
export async function withConnection<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
  });
  await client.connect().catch((cause: unknown) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL (${describeFailure(
        cause,
      )}). Start it, or correct DATABASE_URL.`,
      {cause},
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
