import {Piscina} from 'piscina';

import {InferenceSaturatedError} from './types.js';

interface WorkerQueueOptions {
  workerUrl: URL;
  /** Includes the running task. */
  maxTaskCount: number;
  /** Counts from the start of a task, not from its arrival. */
  timeoutMs: number;
  /** Lowers the scheduling priority of the worker thread. */
  niceIncrement: number;
}

export interface WorkerQueue {
  runTask<Result>(exportName: string, input: unknown): Promise<Result>;
  close(): Promise<void>;
}

/**
 * A worker thread does not inherit the loader that runs TypeScript source, and
 * on Node 20 `--import tsx` registers it in the main thread only.
 */
function getLoaderArguments(workerUrl: URL): string[] {
  if (!workerUrl.pathname.endsWith('.ts')) {
    return [];
  }
  const apiUrl = import.meta.resolve('tsx/esm/api');
  const script = `import {register} from ${JSON.stringify(
    apiUrl,
  )}; register();`;
  return ['--import', `data:text/javascript,${encodeURIComponent(script)}`];
}

/**
 * Runs tasks in order on one worker thread. Piscina replaces the thread when
 * it exits or when a task's timeout aborts it.
 */
export function createWorkerQueue({
  workerUrl,
  maxTaskCount,
  timeoutMs,
  niceIncrement,
}: WorkerQueueOptions): WorkerQueue {
  const pool = new Piscina({
    filename: workerUrl.href,
    execArgv: getLoaderArguments(workerUrl),
    minThreads: 1,
    maxThreads: 1,
    niceIncrement,
    // An idle worker's event loop has to run, or native buffers are not freed.
    atomics: 'disabled',
  });
  // A worker that fails between tasks is replaced; without a listener, the
  // event would end the process. A lasting cause rejects the next task.
  pool.on('error', () => undefined);

  let taskCount = 0;
  let previousTask: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function startTask(exportName: string, input: unknown): Promise<unknown> {
    if (isClosed) {
      throw new Error(`The worker queue was closed before ${exportName} ran`);
    }
    return pool.run(input, {
      name: exportName,
      signal: AbortSignal.timeout(timeoutMs),
    });
  }

  return {
    async runTask<Result>(exportName: string, input: unknown): Promise<Result> {
      if (taskCount >= maxTaskCount) {
        throw new InferenceSaturatedError();
      }
      taskCount++;
      const task = previousTask.then(() => startTask(exportName, input));
      previousTask = Promise.allSettled([task]).then(() => undefined);
      try {
        return (await task) as Result;
      } finally {
        taskCount--;
      }
    },

    async close(): Promise<void> {
      isClosed = true;
      await previousTask;
      await pool.destroy();
    },
  };
}
