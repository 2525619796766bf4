import {foldText} from '../../../vocabulary/foldText.js';
import type {Reading} from './reading.js';

export interface Character {
  text: string;
  foldedText: string;
  probability: number;
}

/** A character that only one of two readings has has no counterpart. */
export type AlignedPair = [Character | undefined, Character | undefined];

/** What PP-OCR, which lacks these letters, reads in their place. */
const LOOKALIKES: Record<string, string> = {
  ł: 'tfi+k',
  ą: 'qg',
  ę: 'gq',
  ó: '6d',
  ő: '6d8?',
  ö: '6d8?',
  ü: 'i',
  ű: 'ia',
  ú: 'i',
  í: 'fl',
};

function splitCharacters({text, probabilities}: Reading): Character[] {
  return text.split('').map((character, index) => ({
    text: character,
    foldedText: foldText(character),
    probability: probabilities[index] ?? 0,
  }));
}

export function isSameLetter(left: Character, right: Character): boolean {
  return (
    left.foldedText === right.foldedText ||
    (LOOKALIKES[right.text.toLowerCase()] ?? '').includes(left.foldedText)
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
  const [left, right] = pair;
  const hasSpace = left?.text === ' ' || right?.text === ' ';
  let cost = hasSpace ? 0.6 : 1;
  if (left && right) {
    const substitutionCost = hasSpace ? 2 : 1.2;
    cost = isSameLetter(left, right) ? 0 : substitutionCost;
  }
  return {cost: (previous?.cost ?? Infinity) + cost, pair, previous};
}

/** Returns the alignment with the lowest edit distance. */
export function alignReadings(first: Reading, second: Reading): AlignedPair[] {
  const secondCharacters = splitCharacters(second);
  let row: Alignment[] = [{cost: 0}];
  for (const right of secondCharacters) {
    row.push(extendAlignment(row.at(-1), [undefined, right]));
  }
  for (const left of splitCharacters(first)) {
    const previousRow = row;
    row = [extendAlignment(previousRow[0], [left, undefined])];
    for (const [index, right] of secondCharacters.entries()) {
      const options = [
        extendAlignment(previousRow[index], [left, right]),
        extendAlignment(previousRow[index + 1], [left, undefined]),
        extendAlignment(row[index], [undefined, right]),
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
