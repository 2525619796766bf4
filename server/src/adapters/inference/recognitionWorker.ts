import type {Reading} from './recognition/reading.js';
import {
  loadModels,
  recognizeLines,
  type Models,
} from './recognition/recognizeLines.js';
import type {RecognizedLine, SignLanguage} from './types.js';

interface RecognitionTask {
  jpeg: Uint8Array;
  languageHint: SignLanguage;
  timeoutMs: number;
}

const models = await loadModels();

/**
 * Terminating a thread inside onnxruntime aborts the whole process. So a slow
 * task stops itself between lines, before the queue would terminate it.
 */
function bindSignal({paddle, ...others}: Models, signal: AbortSignal): Models {
  return {
    ...others,
    paddle: {
      ...paddle,
      readLine(lineImage): Promise<Reading> {
        if (signal.aborted) {
          throw new Error('Text recognition exceeded timeoutMs');
        }
        return paddle.readLine(lineImage);
      },
    },
  };
}

export function recognizeText({
  jpeg,
  languageHint,
  timeoutMs,
}: RecognitionTask): Promise<RecognizedLine[]> {
  const signal = AbortSignal.timeout(timeoutMs);
  return recognizeLines(bindSignal(models, signal), jpeg, languageHint);
}
