import {threadId} from 'node:worker_threads';

export function getThreadId(): number {
  return threadId;
}

export function exitThread(): never {
  process.exit(1);
}

export function throwOutsideTask(): Promise<never> {
  return new Promise(() => {
    setImmediate(() => {
      throw new Error('Uncaught error in the worker');
    });
  });
}

/** Blocks the thread until the test stores a non-zero value in `gate`. */
export function waitForGate(gate: Int32Array): void {
  Atomics.wait(gate, 0, 0);
}
