import {EventEmitter, once} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
import {run, type RunnerOptions, type WorkerEvents} from 'graphile-worker';
import {createJobLogger} from './database/jobLogger.js';
import {unlockWorkerPools} from './database/jobQueue.js';
import type {Dependencies} from './dependencies.js';
import {createTaskList, CRONTAB} from './jobs.js';

const CONCURRENCY = 6;
const RESTART_DELAY_MS = 1000;
const FAILED_RUNNER_EXIT_TIMEOUT_MS = 5000;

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
 * graphile-worker does not recover from every lost connection. It exits when it cannot store a
 * result, and when its first query fails, it caches the failure and never fetches a job.
 */
function waitForDatabaseFailure(events: WorkerEvents): Promise<unknown> {
  return new Promise(resolve => {
    events.once('pool:fatalError', ({error}) => resolve(error));
    events.once('worker:getJob:error', ({error}) => resolve(error));
  });
}

/** Runs jobs until the returned function is called, with a new runner after each database failure. */
export function startJobRunner(
  dependencies: Dependencies,
): () => Promise<void> {
  const {pool, logger} = dependencies;
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');
  let lastWorkerPoolId: string | null = null;

  async function pauseAfterFailure(error: unknown): Promise<void> {
    logger.error({error}, 'The job runner failed');
    await delay(RESTART_DELAY_MS);
  }

  async function runUntilFailure(): Promise<void> {
    if (lastWorkerPoolId) {
      await unlockWorkerPools(pool, [lastWorkerPoolId]);
    }
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({workerPool}) => {
      lastWorkerPoolId = workerPool.id;
    });
    // The pause precedes the stop: stopping a runner while its LISTEN query is failing
    // releases the connection twice, which ends the process.
    const failure = waitForDatabaseFailure(events).then(pauseAfterFailure);
    const runner = await run({
      ...createRunnerOptions(dependencies),
      crontab: CRONTAB,
      concurrency: CONCURRENCY,
      events,
    });
    await Promise.race([failure, runner.promise, stopRequest]);
    // `stop` rejects when the runner is already exiting by itself.
    const exit = Promise.allSettled([runner.stop(), runner.promise]);
    if (stopController.signal.aborted) {
      await exit;
    } else {
      // After two failed writes of results, the runner's promise can stay pending.
      await Promise.race([
        exit,
        delay(FAILED_RUNNER_EXIT_TIMEOUT_MS, undefined, {ref: false}),
      ]);
    }
  }

  async function superviseRunner(): Promise<void> {
    while (!stopController.signal.aborted) {
      await runUntilFailure().catch(pauseAfterFailure);
    }
  }

  const supervision = superviseRunner();
  return () => {
    stopController.abort();
    return supervision;
  };
}
