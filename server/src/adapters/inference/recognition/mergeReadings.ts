import {foldText} from '../../../vocabulary/foldText.js';
import type {Reading} from './reading.js';

interface Character {
  text: string;
  foldedText: string;
  probability: number;
}

/** A character that only one engine read has no counterpart. */
type AlignedPair = [Character | undefined, Character | undefined];

/** What PP-OCR, which lacks these letters, reads in their place. */
const LOOKALIKES: Record<string, string> = {
  ł: 'tfi+k',
  ą: 'qg',
  ę: 'gq',
  ó: '6d',
  ő: '6d8?',
  ö: '6d8?',
  ű: 'ia',
  í: 'fl',
};
const MIN_ACCENT_PROBABILITY = 0.3;
const MIN_INSERTION_PROBABILITY = 0.6;

function splitCharacters({text, probabilities}: Reading): Character[] {
  return text.split('').map((character, index) => ({
    text: character,
    foldedText: foldText(character),
    probability: probabilities[index] ?? 0,
  }));
}

function isSameLetter(paddle: Character, tesseract: Character): boolean {
  return (
    paddle.foldedText === tesseract.foldedText ||
    (LOOKALIKES[tesseract.text.toLowerCase()] ?? '').includes(paddle.foldedText)
  );
}

interface Alignment {
  cost: number;
  pair?: AlignedPair;
  previous?: Alignment;
}

function extendAlignment(
  previous: Alignment | undefined,
  pair: AlignedPair,
): Alignment {
  const [paddle, tesseract] = pair;
  const hasSpace = paddle?.text === ' ' || tesseract?.text === ' ';
  let cost = hasSpace ? 0.6 : 1;
  if (paddle && tesseract) {
    const substitutionCost = hasSpace ? 2 : 1.2;
    cost = isSameLetter(paddle, tesseract) ? 0 : substitutionCost;
  }
  return {cost: (previous?.cost ?? Infinity) + cost, pair, previous};
}

/** Returns the alignment with the lowest edit distance. */
function alignCharacters(
  paddleCharacters: Character[],
  tesseractCharacters: Character[],
): AlignedPair[] {
  let row: Alignment[] = [{cost: 0}];
  for (const tesseract of tesseractCharacters) {
    row.push(extendAlignment(row.at(-1), [undefined, tesseract]));
  }
  for (const paddle of paddleCharacters) {
    const previousRow = row;
    row = [extendAlignment(previousRow[0], [paddle, undefined])];
    for (const [index, tesseract] of tesseractCharacters.entries()) {
      const options = [
        extendAlignment(previousRow[index], [paddle, tesseract]),
        extendAlignment(previousRow[index + 1], [paddle, undefined]),
        extendAlignment(row[index], [undefined, tesseract]),
      ];
      row.push(
        options.reduce((best, option) =>
          option.cost < best.cost ? option : best,
        ),
      );
    }
  }
  const pairs: AlignedPair[] = [];
  for (let step = row.at(-1); step?.pair; step = step.previous) {
    pairs.unshift(step.pair);
  }
  return pairs;
}

function chooseCharacter([paddle, tesseract]: AlignedPair): string {
  if (paddle && tesseract) {
    const isTesseractBetter = isSameLetter(paddle, tesseract)
      ? tesseract.probability >= MIN_ACCENT_PROBABILITY
      : tesseract.probability > paddle.probability;
    return isTesseractBetter ? tesseract.text : paddle.text;
  }
  if (tesseract) {
    const isCredible =
      /[\p{L} ,]/u.test(tesseract.text) &&
      tesseract.probability >= MIN_INSERTION_PROBABILITY;
    return isCredible ? tesseract.text : '';
  }
  return paddle?.text ?? '';
}

/** Adds Tesseract's accents and spaces to PP-OCR's more reliable letters. */
export function mergeReadings(paddle: Reading, tesseract: Reading): string {
  return alignCharacters(splitCharacters(paddle), splitCharacters(tesseract))
    .map(chooseCharacter)
    .join('')
    .replace(/ +/g, ' ')
    .trim();
}
