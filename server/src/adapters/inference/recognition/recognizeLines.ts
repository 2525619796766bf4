import type {RecognizedLine, SignLanguage} from '../types.js';
import {sortByReadingOrder} from './arrangeBoxes.js';
import type {DecodedPhoto} from './decodePhoto.js';
import {detectLanguage} from './detectLanguage.js';
import {insertSpaces} from './insertSpaces.js';
import {cropLine, DEFAULT_VIEW} from './lineViews.js';
import {mergeReadings} from './mergeReadings.js';
import {normalizeLineImage} from './normalizeLineImage.js';
import {loadPaddleModels, type PaddleModels} from './paddleModels.js';
import {EMPTY_READING, getConfidence} from './reading.js';
import {readUprightLines, type DetectedLine} from './readUprightLines.js';
import {findCommonestReading, rereadContactLine} from './rereadContactLine.js';
import {
  createTesseractReader,
  type TesseractReader,
} from './tesseractReader.js';

const MIN_LINE_CONFIDENCE = 0.6;

export interface Models {
  paddle: PaddleModels;
  readWithTesseract: TesseractReader;
}

export async function loadModels(): Promise<Models> {
  return {
    paddle: await loadPaddleModels(),
    readWithTesseract: createTesseractReader(),
  };
}

function isLegible({reading}: DetectedLine): boolean {
  return (
    /[\p{L}\d].*[\p{L}\d]/u.test(reading.text) &&
    getConfidence(reading) >= MIN_LINE_CONFIDENCE
  );
}

/** Whether the text has a word outside an address, which could need accents. */
function hasWord(text: string): boolean {
  const textWithoutAddresses = text.replace(/\S*@\S*|www\.\S*|^tel/gi, '');
  return /\p{L}{3}/u.test(textWithoutAddresses);
}

async function refineLine(
  models: Models,
  photo: DecodedPhoto,
  line: DetectedLine,
  language: SignLanguage,
): Promise<RecognizedLine> {
  const tesseractReading = hasWord(line.reading.text)
    ? await models.readWithTesseract(
        normalizeLineImage(cropLine(photo.grey, line.box, DEFAULT_VIEW)),
        language,
      )
    : EMPTY_READING;
  const separateReadings = await rereadContactLine(models.paddle, photo, line);
  const readings = separateReadings.map(reading =>
    [...separateReadings, tesseractReading].reduce(insertSpaces, reading),
  );
  const reading = findCommonestReading(readings) ?? line.reading;
  const {centerX, centerY, width, height} = line.box;
  return {
    text: mergeReadings(reading, tesseractReading),
    confidence: getConfidence(reading),
    box: {centerX, centerY, width, height},
    ...(readings.length > 0 && {readings: readings.map(({text}) => text)}),
  };
}

export async function recognizeLines(
  models: Models,
  jpeg: Uint8Array,
  languageHint: SignLanguage,
): Promise<RecognizedLine[]> {
  const {photo, lines} = await readUprightLines(models.paddle, jpeg);
  const legibleLines = lines.filter(isLegible);
  const language = detectLanguage(
    legibleLines.map(({reading}) => reading.text).join('\n'),
    languageHint,
  );
  const recognizedLines: RecognizedLine[] = [];
  for (const line of sortByReadingOrder(legibleLines)) {
    recognizedLines.push(await refineLine(models, photo, line, language));
  }
  return recognizedLines;
}
