import {findConcepts} from './findConcepts.js';
import type {Term} from './terms.js';

interface SynonymMatch {
  startIndex: number;
  wordCount: number;
  /** Every name of the matched concept, in the three languages. */
  terms: Term[];
}

/** `words` is the output of `splitWords`. Matches do not overlap. */
export function findSynonyms(words: string[]): SynonymMatch[] {
  return findConcepts(words).map(({concept, startIndex, wordCount}) => ({
    startIndex,
    wordCount,
    terms: concept.terms,
  }));
}
