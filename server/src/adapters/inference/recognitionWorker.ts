import {loadModels, recognizeLines} from './recognition/recognizeLines.js';
import type {RecognizedLine, SignLanguage} from './types.js';

interface RecognitionTask {
  jpeg: Uint8Array;
  languageHint: SignLanguage;
}

const models = await loadModels();

export function recognizeText({
  jpeg,
  languageHint,
}: RecognitionTask): Promise<RecognizedLine[]> {
  return recognizeLines(models, jpeg, languageHint);
}
