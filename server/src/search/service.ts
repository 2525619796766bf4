import type {Database} from '../database/queries.js';
import {findSynonyms} from '../vocabulary/findSynonyms.js';
import {VOCABULARY_WORDS} from '../vocabulary/findConcepts.js';
import {findMostFrequentWord} from './repository.js';
import {buildTsquery} from './tsquery.js';
import {isCorrectable, listEdits} from './typos.js';

/** Bounds the work for a pasted paragraph. */
const MAX_CORRECTED_WORD_COUNT = 6;

const SHORTEST_WORDS_FIRST = [...VOCABULARY_WORDS].sort(
  (first, second) => first.length - second.length,
);

function isJobName(word: string): boolean {
  return findSynonyms([word]).length > 0;
}

/** Prefers to correct or complete `word` to one of the job vocabulary, which finds notices in the other languages too. */
async function correctWord(database: Database, word: string): Promise<string> {
  if (!isCorrectable(word) || VOCABULARY_WORDS.has(word) || isJobName(word)) {
    return word;
  }
  const edits = listEdits(word);
  const candidates = [
    ...edits.filter(edit => VOCABULARY_WORDS.has(edit)),
    ...SHORTEST_WORDS_FIRST.filter(candidate => candidate.startsWith(word)),
  ];
  return (
    candidates.find(isJobName) ??
    candidates[0] ??
    (await findMostFrequentWord(database, [word, ...edits])) ??
    word
  );
}

/**
 * Runs `findRows` with the tsquery of `words` (from `listQueryWords`). Only if nothing matches does it try again
 * with typos corrected, so every page of one search uses the same spelling.
 */
export async function runSearch<Row>(
  database: Database,
  words: string[],
  findRows: (tsquery: string) => Promise<Row[]>,
): Promise<Row[]> {
  if (words.length === 0) {
    return [];
  }
  const rows = await findRows(buildTsquery(words));
  if (rows.length > 0 || words.length > MAX_CORRECTED_WORD_COUNT) {
    return rows;
  }
  const corrections = await Promise.all(
    words.map(word => correctWord(database, word)),
  );
  return corrections.join() === words.join()
    ? []
    : findRows(buildTsquery(words, corrections));
}
