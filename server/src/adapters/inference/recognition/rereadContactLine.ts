import type {DecodedPhoto} from './decodePhoto.js';
import {cropLine, type LineView} from './lineViews.js';
import type {PaddleModels} from './paddleModels.js';
import type {Reading} from './reading.js';
import type {DetectedLine} from './readUprightLines.js';

/** An address, also one whose @ was misread, or seven digits in a row. */
const CONTACT_PATTERN =
  /@|^(?!.*www).*\w\.(?:com?|org|hu|pl)\b|(?:\d[^\d:]{0,5}){7}/i;

const CONFIRMING_VIEW: LineView = {heightRatio: 1.9, stretch: 1.5};
const DECIDING_VIEWS: LineView[] = [
  {heightRatio: 1.25, stretch: 1},
  {heightRatio: 1.5, stretch: 1.4},
  {heightRatio: 1.7, stretch: 1.15},
];
const MIN_CHARACTER_PROBABILITY = 0.7;

function getSignificantText({text}: Reading): string {
  return text.toLowerCase().replace(/[^\w@+]/g, '');
}

function hasDoubtfulCharacter({text, probabilities}: Reading): boolean {
  return probabilities.some(
    (probability, index) =>
      probability < MIN_CHARACTER_PROBABILITY &&
      /[\w@]/.test(text.charAt(index)),
  );
}

/**
 * Reads a line that may hold a contact at other scales, because a misreading
 * rarely repeats. Returns all its readings, or none for any other line.
 */
export async function rereadContactLine(
  paddle: PaddleModels,
  photo: DecodedPhoto,
  {box, reading}: DetectedLine,
): Promise<Reading[]> {
  if (!CONTACT_PATTERN.test(reading.text)) {
    return [];
  }
  const readView = (view: LineView): Promise<Reading> =>
    paddle.readLine(cropLine(photo.colour, box, view));

  const readings = [reading, await readView(CONFIRMING_VIEW)];
  const isConfirmed =
    new Set(readings.map(getSignificantText)).size === 1 &&
    !readings.every(hasDoubtfulCharacter);
  if (!isConfirmed) {
    for (const view of DECIDING_VIEWS) {
      readings.push(await readView(view));
    }
  }
  return readings;
}

export function findCommonestReading(readings: Reading[]): Reading | undefined {
  const countEqualReadings = (reading: Reading): number =>
    readings.filter(
      other => getSignificantText(other) === getSignificantText(reading),
    ).length;
  return readings.toSorted(
    (left, right) => countEqualReadings(right) - countEqualReadings(left),
  )[0];
}
