import type {Pool, PoolClient, QueryResultRow} from 'pg';

/** A connection inside `runTransaction`. */
export type Transaction = PoolClient;
export type Database = Pool | Transaction;

export async function queryRows<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  return (await database.query<Row>(text, values)).rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row | null> {
  return (await queryRows<Row>(database, text, values))[0] ?? null;
}

/** For a statement that always returns a row. */
export async function queryRow<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, text, values);
  if (!row) {
    throw new Error(`Expected a row from: ${text}`);
  }
  return row;
}

/** Returns the first column of every row. */
export async function queryColumn<Value>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Value[]> {
  const {rows} = await database.query<[Value]>({
    text,
    values,
    rowMode: 'array',
  });
  return rows.map(([value]) => value);
}

/** Returns whether the statement returned or changed a row. */
export async function queryExists(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<boolean> {
  return Boolean((await database.query(text, values)).rowCount);
}

/**
 * Commits when `work` resolves. Inside it, use only `transaction`: waiting for a second connection can exhaust the pool.
 * To avoid deadlocks, lock notices before profiles.
 */
export async function runTransaction<Result>(
  pool: Pool,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}
