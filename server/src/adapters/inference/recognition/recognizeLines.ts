import type {RecognizedLine, SignLanguage} from '../types.js';
import {sortByReadingOrder} from './arrangeBoxes.js';
import {detectLanguage} from './detectLanguage.js';
import {cropLine, DEFAULT_VIEW} from './lineViews.js';
import {mergeReadings} from './mergeReadings.js';
import {normalizeLineImage} from './normalizeLineImage.js';
import {loadPaddleModels, type PaddleModels} from './paddleModels.js';
import {getConfidence} from './reading.js';
import {readUprightLines} from './readUprightLines.js';
import {
  createTesseractReader,
  type TesseractReader,
} from './tesseractReader.js';

const MIN_LINE_CONFIDENCE = 0.6;

interface Models {
  paddle: PaddleModels;
  readWithTesseract: TesseractReader;
}

export async function loadModels(): Promise<Models> {
  return {
    paddle: await loadPaddleModels(),
    readWithTesseract: createTesseractReader(),
  };
}

export async function recognizeLines(
  models: Models,
  jpeg: Uint8Array,
  languageHint: SignLanguage,
): Promise<RecognizedLine[]> {
  const {photo, lines} = await readUprightLines(models.paddle, jpeg);
  const legibleLines = lines.filter(
    ({reading}) =>
      /[\p{L}\d].*[\p{L}\d]/u.test(reading.text) &&
      getConfidence(reading) >= MIN_LINE_CONFIDENCE,
  );
  const language = detectLanguage(
    legibleLines.map(({reading}) => reading.text).join('\n'),
    languageHint,
  );
  const [largestLine] = legibleLines;
  if (!largestLine) {
    return [];
  }
  const recognizedLines: RecognizedLine[] = [];
  for (const {box, reading} of sortByReadingOrder(
    legibleLines,
    largestLine.box,
  )) {
    let text = reading.text.trim();
    if (!/@|(\d\D{0,2}){7}/.test(text)) {
      const greyLine = normalizeLineImage(
        cropLine(photo.grey, box, DEFAULT_VIEW),
      );
      text = mergeReadings(
        reading,
        await models.readWithTesseract(greyLine, language),
      );
    }
    const {centerX, centerY, width, height} = box;
    recognizedLines.push({
      text,
      confidence: getConfidence(reading),
      box: {centerX, centerY, width, height},
    });
  }
  return recognizedLines;
}
