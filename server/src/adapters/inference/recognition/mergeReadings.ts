import {
  alignReadings,
  isSameLetter,
  type AlignedPair,
} from './alignReadings.js';
import {insertSpaces} from './insertSpaces.js';
import type {Reading} from './reading.js';

/** Below this share of equal letters, Tesseract has read something else. */
const MIN_AGREEMENT = 0.6;
/** Tesseract reaches this for the words in its dictionary. */
const CONFIDENT_WORD_PROBABILITY = 0.8;

function chooseCharacter(
  [paddle, tesseract]: AlignedPair,
  wordProbability: number,
): string {
  const isConfidentWord = wordProbability >= CONFIDENT_WORD_PROBABILITY;
  if (paddle && tesseract) {
    const isTesseractBetter =
      isSameLetter(paddle, tesseract) ||
      (wordProbability > paddle.probability && /\p{L}/u.test(tesseract.text));
    return isTesseractBetter ? tesseract.text : paddle.text;
  }
  if (paddle) {
    return isConfidentWord && wordProbability > paddle.probability
      ? ''
      : paddle.text;
  }
  // PP-OCR skips many of the accented letters that it lacks.
  const insertionPattern = isConfidentWord ? /[\p{L},]/u : /[^\P{L}a-zA-Z]/u;
  return tesseract?.text.match(insertionPattern)?.[0] ?? '';
}

/** `pairs` align one of Tesseract's words. */
function mergeWord(pairs: AlignedPair[]): string {
  const paddleWord = pairs.map(([paddle]) => paddle?.text ?? '').join('');
  const wordProbability = Math.max(
    ...pairs.map(([, tesseract]) => tesseract?.probability ?? 0),
  );
  const equalLetterCount = pairs.filter(
    ([paddle, tesseract]) =>
      paddle && tesseract && isSameLetter(paddle, tesseract),
  ).length;
  const isCredible =
    wordProbability >= CONFIDENT_WORD_PROBABILITY ||
    equalLetterCount / pairs.length >= MIN_AGREEMENT;
  // Tesseract corrupts numbers and addresses.
  return isCredible && !/@|\d\d/.test(paddleWord)
    ? pairs.map(pair => chooseCharacter(pair, wordProbability)).join('')
    : paddleWord;
}

/** Adds Tesseract's accents and spaces to PP-OCR's more reliable letters. */
export function mergeReadings(paddle: Reading, tesseract: Reading): string {
  let text = '';
  let word: AlignedPair[] = [];
  for (const pair of alignReadings(
    insertSpaces(paddle, tesseract),
    tesseract,
  )) {
    if (pair[1]?.text === ' ') {
      text += mergeWord(word) + (pair[0]?.text ?? '');
      word = [];
    } else {
      word.push(pair);
    }
  }
  return (text + mergeWord(word)).replace(/ +/g, ' ').trim();
}
