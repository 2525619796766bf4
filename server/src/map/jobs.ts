import {runTransaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {addMilliseconds, HOUR_MS} from '../utils/time.js';
import {AGE_LIMIT_HOURS} from './ageBrackets.js';
import {advanceAgeBracket} from './repository.js';

/** Small, because a batch holds the lock that publishing needs. */
const BATCH_SIZE = 200;

export async function advanceAgeBrackets({
  pool,
  clock,
}: Pick<Dependencies, 'pool' | 'clock'>): Promise<void> {
  for (const [bracket, limitHours] of AGE_LIMIT_HOURS.entries()) {
    const createdBefore = addMilliseconds(clock.now(), -limitHours * HOUR_MS);
    let rowCount = BATCH_SIZE;
    while (rowCount === BATCH_SIZE) {
      rowCount = await runTransaction(pool, transaction =>
        advanceAgeBracket(transaction, bracket, createdBefore, BATCH_SIZE),
      );
    }
  }
}
