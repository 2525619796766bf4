import {enqueueJob} from '../database/jobQueue.js';
import {runTransaction} from '../database/queries.js';
import type {Dependencies} from '../dependencies.js';
import {lockOverdueNotices} from './repository.js';
import {expireNotice} from './transitions.js';

const EXPIRY_BATCH_SIZE = 200;

export function expireNotices({pool, clock}: Dependencies): Promise<void> {
  return runTransaction(pool, async transaction => {
    const notices = await lockOverdueNotices(
      transaction,
      clock.now(),
      EXPIRY_BATCH_SIZE,
    );
    for (const notice of notices) {
      await expireNotice(transaction, notice);
    }
    if (notices.length === EXPIRY_BATCH_SIZE) {
      await enqueueJob(transaction, 'expireNotices', {});
    }
  });
}
