import {CATEGORIES, type Category} from './categories.js';
import type {ConceptTable} from './data/conceptTable.js';
import {FIELDS_OF_WORK} from './data/fieldsOfWork.js';
import {MANUAL_ROLES} from './data/manualRoles.js';
import {PROFESSIONAL_ROLES} from './data/professionalRoles.js';
import {SERVICE_ROLES} from './data/serviceRoles.js';
import {isTermAt, parseTerms, type Term} from './terms.js';

interface Concept {
  kind: 'role' | 'field';
  category: Category;
  terms: Term[];
}

interface ConceptMatch {
  concept: Concept;
  startIndex: number;
  wordCount: number;
}

function parseConcepts(table: ConceptTable, kind: Concept['kind']): Concept[] {
  return CATEGORIES.flatMap(category =>
    (table[category] ?? []).map(({en, hu, pl}) => ({
      kind,
      category,
      terms: [en, hu, pl].flatMap(parseTerms),
    })),
  );
}

function countLetters(term: Term): number {
  return term.reduce((total, word) => total + word.text.length, 0);
}

const ENTRIES_LONGEST_FIRST = [
  ...parseConcepts(SERVICE_ROLES, 'role'),
  ...parseConcepts(MANUAL_ROLES, 'role'),
  ...parseConcepts(PROFESSIONAL_ROLES, 'role'),
  ...parseConcepts(FIELDS_OF_WORK, 'field'),
]
  .flatMap(concept => concept.terms.map(term => ({concept, term})))
  .sort((left, right) => countLetters(right.term) - countLetters(left.term));

/** Every word of every term. */
export const VOCABULARY_WORDS: ReadonlySet<string> = new Set(
  ENTRIES_LONGEST_FIRST.flatMap(({term}) => term.map(word => word.text)),
);

/** Finds the longest non-overlapping terms in the output of `splitWords`. */
export function findConcepts(words: string[]): ConceptMatch[] {
  const matches: ConceptMatch[] = [];
  let startIndex = 0;
  while (startIndex < words.length) {
    const entry = ENTRIES_LONGEST_FIRST.find(({term}) =>
      isTermAt(term, words, startIndex),
    );
    const wordCount = entry?.term.length ?? 1;
    if (entry) {
      matches.push({concept: entry.concept, startIndex, wordCount});
    }
    startIndex += wordCount;
  }
  return matches;
}

/** Whether `words` name a job, and not only a workplace. */
export function containsRole(words: string[]): boolean {
  return findConcepts(words).some(({concept}) => concept.kind === 'role');
}
