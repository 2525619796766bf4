import {readFile} from 'node:fs/promises';

import {expect, it} from 'vitest';

import {recognizeText} from '../../src/adapters/inference/recognitionWorker.js';

it('stops a recognition between lines once its timeout has passed', async () => {
  const jpeg = await readFile(
    new URL('../ocr/fixtures/english-sign.jpg', import.meta.url),
  );

  await expect(
    recognizeText({jpeg, languageHint: 'en', timeoutMs: 0}),
  ).rejects.toThrow('exceeded timeoutMs');
});
