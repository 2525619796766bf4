import {extname} from 'node:path';

import sharp from 'sharp';

import {createWorkerQueue} from './createWorkerQueue.js';
import type {PhotoClassifier, TextRecognizer} from './types.js';

const RECOGNITION_TIMEOUT_MS = 45_000;
const WORKER_TIMEOUT_MS = 75_000;
const MAX_INTERACTIVE_TASK_COUNT = 6;

export interface Inference {
  textRecognizer: TextRecognizer;
  photoClassifier: PhotoClassifier;
  /** Waits for the running tasks and rejects the queued ones. */
  close(): Promise<void>;
}

/** A worker has the extension of this module: .ts in source, .js when built. */
function getWorkerUrl(name: string): URL {
  return new URL(`./${name}${extname(import.meta.url)}`, import.meta.url);
}

function createBlankJpeg(): Promise<Buffer> {
  return sharp({
    create: {width: 64, height: 64, channels: 3, background: 'white'},
  })
    .jpeg()
    .toBuffer();
}

/** Resolves when both workers have loaded their models and run them once. */
export async function createInference(): Promise<Inference> {
  // onnxruntime reads the process environment, which a worker cannot change.
  process.env.ORT_DISABLE_TELEMETRY = '1';

  const queues = {
    interactive: createWorkerQueue({
      workerUrl: getWorkerUrl('recognitionWorker'),
      maxTaskCount: MAX_INTERACTIVE_TASK_COUNT,
      timeoutMs: WORKER_TIMEOUT_MS,
      niceIncrement: 5,
    }),
    // The concurrency of the job runner bounds this queue.
    moderation: createWorkerQueue({
      workerUrl: getWorkerUrl('moderationWorker'),
      maxTaskCount: Infinity,
      timeoutMs: WORKER_TIMEOUT_MS,
      niceIncrement: 0,
    }),
  };
  const inference: Inference = {
    textRecognizer: {
      recognizeText: (jpeg, {priority, languageHint}) =>
        queues[priority].runTask('recognizeText', {
          jpeg,
          languageHint,
          timeoutMs: RECOGNITION_TIMEOUT_MS,
        }),
    },
    photoClassifier: {
      classifyPhoto: jpeg => queues.moderation.runTask('classifyPhoto', jpeg),
    },
    async close(): Promise<void> {
      await Promise.all(Object.values(queues).map(queue => queue.close()));
    },
  };

  try {
    const jpeg = await createBlankJpeg();
    await Promise.all([
      inference.photoClassifier.classifyPhoto(jpeg),
      inference.textRecognizer.recognizeText(jpeg, {
        priority: 'interactive',
        languageHint: 'en',
      }),
    ]);
  } catch (error) {
    await inference.close();
    throw error;
  }
  return inference;
}
