import {EventEmitter} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
import {
  run,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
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

/** Runs jobs until the returned function is called. graphile-worker exits when it cannot store a result, so it is restarted. */
export function startJobRunner(
  dependencies: Dependencies,
): () => Promise<void> {
  const {pool, logger} = dependencies;
  let isStopped = false;
  let activeRunner: Runner | null = null;
  let lastWorkerPoolId: string | null = null;

  async function runUntilExit(): Promise<void> {
    if (lastWorkerPoolId) {
      await unlockWorkerPools(pool, [lastWorkerPoolId]);
    }
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({workerPool}) => {
      lastWorkerPoolId = workerPool.id;
    });
    const runner = await run({
      ...createRunnerOptions(dependencies),
      crontab: CRONTAB,
      concurrency: CONCURRENCY,
      events,
    });
    activeRunner = runner;
    await (isStopped ? runner.stop() : runner.promise);
  }

  async function supervise(): Promise<void> {
    while (!isStopped) {
      await runUntilExit().catch((error: unknown) =>
        logger.error({error}, 'The job runner failed'),
      );
      activeRunner = null;
      if (!isStopped) {
        await delay(RESTART_DELAY_MS);
      }
    }
  }

  const supervision = supervise();
  return async () => {
    isStopped = true;
    // `stop` rejects when the runner is already exiting by itself.
    await Promise.allSettled([activeRunner?.stop(), supervision]);
  };
}
