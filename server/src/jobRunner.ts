import {setTimeout as delay} from 'node:timers/promises';
import {run, type Runner} from 'graphile-worker';
import {createJobLogger} from './database/jobLogger.js';
import type {Dependencies} from './dependencies.js';
import {createTaskList, CRONTAB} from './jobs.js';

const CONCURRENCY = 6;
const RESTART_DELAY_MS = 1000;

/** Runs jobs until the returned function is called. graphile-worker can exit after a database outage, so it is restarted. */
export function startJobRunner(
  dependencies: Dependencies,
): () => Promise<void> {
  const {pool, logger} = dependencies;
  let isStopped = false;
  let activeRunner: Runner | null = null;

  async function runUntilExit(): Promise<void> {
    const runner = await run({
      pgPool: pool,
      taskList: createTaskList(dependencies),
      crontab: CRONTAB,
      concurrency: CONCURRENCY,
      logger: createJobLogger(logger),
      noHandleSignals: true,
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
    await activeRunner?.stop();
    await supervision;
  };
}
