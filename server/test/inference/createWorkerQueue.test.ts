import {describe, expect, it, onTestFinished, vi} from 'vitest';

import {
  createWorkerQueue,
  type WorkerQueue,
} from '../../src/adapters/inference/createWorkerQueue.js';
import {InferenceSaturatedError} from '../../src/adapters/inference/types.js';

function createQueue(maxTaskCount = 5): WorkerQueue {
  const queue = createWorkerQueue({
    workerUrl: new URL('./faultyWorker.ts', import.meta.url),
    maxTaskCount,
    timeoutMs: 60_000,
    niceIncrement: 0,
  });
  onTestFinished(() => queue.close());
  return queue;
}

function createGate(): Int32Array {
  return new Int32Array(new SharedArrayBuffer(4));
}

function openGate(gate: Int32Array): void {
  Atomics.store(gate, 0, 1);
  Atomics.notify(gate, 0);
}

describe('createWorkerQueue', () => {
  it.each(['exitThread', 'throwOutsideTask'])(
    'rejects the task and replaces the worker after %s',
    async exportName => {
      const queue = createQueue();
      const threadId = await queue.runTask('getThreadId', null);

      await expect(queue.runTask(exportName, null)).rejects.toThrow();

      expect(await queue.runTask('getThreadId', null)).not.toBe(threadId);
    },
  );

  it('aborts a hanging task at its timeout and runs the next on a new worker', async () => {
    const queue = createQueue();
    const threadId = await queue.runTask('getThreadId', null);
    const timeout = new AbortController();
    const timeoutSpy = vi
      .spyOn(AbortSignal, 'timeout')
      .mockReturnValueOnce(timeout.signal);
    onTestFinished(() => timeoutSpy.mockRestore());
    const hangingTask = queue.runTask('waitForGate', createGate());
    const nextTask = queue.runTask('getThreadId', null);
    await expect.poll(() => timeoutSpy).toHaveBeenCalledWith(60_000);

    timeout.abort();

    await expect(hangingTask).rejects.toThrow('aborted');
    expect(await nextTask).not.toBe(threadId);
  });

  it('refuses a task beyond maxTaskCount while the others still run', async () => {
    const queue = createQueue(1);
    const gate = createGate();
    const runningTask = queue.runTask('waitForGate', gate);

    await expect(queue.runTask('getThreadId', null)).rejects.toBeInstanceOf(
      InferenceSaturatedError,
    );

    openGate(gate);
    await runningTask;
  });

  it('frees the slot of a failed task', async () => {
    const queue = createQueue(1);
    await expect(queue.runTask('exitThread', null)).rejects.toThrow();

    expect(await queue.runTask('getThreadId', null)).toBeTypeOf('number');
  });

  it('rejects a task after close', async () => {
    const queue = createQueue();
    await queue.close();

    await expect(queue.runTask('getThreadId', null)).rejects.toThrow('closed');
  });
});
