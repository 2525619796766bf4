import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';

import type {Image} from 'paddleocr';
import Tesseract from 'tesseract.js';

import type {SignLanguage} from '../types.js';
import type {Reading} from './reading.js';

const LANGUAGE_CODES: Record<SignLanguage, string> = {
  en: 'eng',
  hu: 'hun',
  pl: 'pol',
};

export type TesseractReader = (
  greyLine: Image,
  language: SignLanguage,
) => Promise<Reading>;

/** With a local `langPath` and no cache, tesseract.js downloads nothing. */
export function createTesseractWorker(
  language: SignLanguage,
): Promise<Tesseract.Worker> {
  const code = LANGUAGE_CODES[language];
  const packageEntry = createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${code}`,
  );
  return Tesseract.createWorker(code, Tesseract.OEM.LSTM_ONLY, {
    langPath: join(dirname(packageEntry), '4.0.0_best_int'),
    cacheMethod: 'none',
  });
}

async function createLineWorker(
  language: SignLanguage,
): Promise<Tesseract.Worker> {
  const worker = await createTesseractWorker(language);
  await worker.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.RAW_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return worker;
}

function encodePgm({width, height, data}: Image): Buffer {
  return Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), data]);
}

/** A letter gets the confidence of its word, a space that of its better neighbour. */
function convertPage(page: Tesseract.Page): Reading {
  const words = (page.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(line => line.words);
  return {
    text: words.map(word => word.text).join(' '),
    probabilities: words
      .flatMap(({text, confidence}, index) => [
        ...Array<number>(text.length).fill(confidence / 100),
        Math.max(confidence, words[index + 1]?.confidence ?? 0) / 100,
      ])
      .slice(0, -1),
  };
}

export function createTesseractReader(): TesseractReader {
  // A language costs memory, so it is loaded when a sign first needs it.
  const workers: Partial<Record<SignLanguage, Tesseract.Worker>> = {};

  return async (greyLine, language) => {
    workers[language] ??= await createLineWorker(language);
    const {data} = await workers[language].recognize(
      encodePgm(greyLine),
      {},
      {text: false, blocks: true},
    );
    return convertPage(data);
  };
}
