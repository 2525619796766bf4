import {EventEmitter, once} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
import {run, type RunnerOptions, type WorkerEvents} from 'graphile-worker';
import {createJobLogger} from './database/jobLogger.js';
import {unlockWorkerPools} from './database/jobQueue.js';
import type {Dependencies} from './dependencies.js';
import {createTaskList, CRONTAB} from './jobs.js';

const CONCURRENCY = 6;
const RESTART_DELAY_MS = 1000;

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    taskList: createTaskList(dependencies),
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    // Without batching, nothing awaits the write of a job's result: a shutdown loses it,
    // and a database outage turns it into an unhandled rejection that ends the process.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
  };
}

/**
 * Runs jobs until the returned function is called. The runner is replaced after a database failure:
 * graphile-worker exits when it cannot store a result, and when its first query fails, it caches
 * the failure and never fetches a job.
 */
export function startJobRunner(
  dependencies: Dependencies,
): () => Promise<void> {
  const {pool, logger} = dependencies;
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');
  let lastWorkerPoolId: string | null = null;

  async function runUntilFailure(): Promise<void> {
    if (lastWorkerPoolId) {
      await unlockWorkerPools(pool, [lastWorkerPoolId]);
    }
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({workerPool}) => {
      lastWorkerPoolId = workerPool.id;
    });
    const fetchFailure = once(events, 'worker:getJob:error').then(([{error}]) =>
      logger.error({error}, 'The job runner cannot fetch jobs'),
    );
    const runner = await run({
      ...createRunnerOptions(dependencies),
      crontab: CRONTAB,
      concurrency: CONCURRENCY,
      events,
    });
    await Promise.race([runner.promise, fetchFailure, stopRequest]);
    // `stop` rejects when the runner is already exiting by itself.
    await Promise.allSettled([runner.stop(), runner.promise]);
  }

  async function supervise(): Promise<void> {
    while (!stopController.signal.aborted) {
      await runUntilFailure().catch((error: unknown) =>
        logger.error({error}, 'The job runner cannot start'),
      );
      if (!stopController.signal.aborted) {
        await delay(RESTART_DELAY_MS);
      }
    }
  }

  const supervision = supervise();
  return () => {
    stopController.abort();
    return supervision;
  };
}
