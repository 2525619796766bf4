import {alignReadings} from './alignReadings.js';
import type {Reading} from './reading.js';

const MIN_SPACE_PROBABILITY = 0.4;

/**
 * Adds the spaces that only `other` has. PP-OCR omits a space far more often
 * than either engine invents one.
 */
export function insertSpaces(reading: Reading, other: Reading): Reading {
  // Engines do invent a space after the dot in first.last@example.com.
  const gapPattern = reading.text.includes('@') ? /[\p{L}:]\p{L}/u : /\S\S/;
  const result: Reading = {text: '', probabilities: []};
  let index = 0;
  for (const [own, added] of alignReadings(reading, other)) {
    const isMissingSpace =
      added?.text === ' ' &&
      added.probability >= MIN_SPACE_PROBABILITY &&
      gapPattern.test(result.text.slice(-1) + reading.text.charAt(index));
    const character = own ?? (isMissingSpace ? added : undefined);
    if (character) {
      result.text += character.text;
      result.probabilities.push(character.probability);
    }
    index += own ? 1 : 0;
  }
  return result;
}
