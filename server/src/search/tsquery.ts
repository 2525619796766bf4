import {findSynonyms} from '../vocabulary/findSynonyms.js';
import type {Term} from '../vocabulary/terms.js';
import {findCityNames} from './cityNames.js';
import {listStems} from './inflections.js';

/** A term holds only letters and digits, so no typed text can become an operator. */
function formatAlternatives(terms: Term[]): string {
  const phrases = terms.map(term =>
    term
      .map(({text, isPrefix}) => `'${text}'${isPrefix ? ':*' : ''}`)
      .join(' <-> '),
  );
  return `(${[...new Set(phrases)].join(' | ')})`;
}

function listForms(word: string): Term[] {
  return [
    [{text: word, isPrefix: true}],
    ...listStems(word),
    ...findCityNames(word),
  ];
}

/**
 * Returns a tsquery that requires each of `words` (from `splitWords`) as a prefix, in another inflection,
 * or, where the words name a job, under any of its names in the three languages.
 * The word at the same index of `corrections` is accepted in its place.
 */
export function buildTsquery(
  words: string[],
  corrections: string[] = words,
): string {
  const clauses = words.map((word, index) =>
    formatAlternatives([word, corrections[index] ?? word].flatMap(listForms)),
  );
  // From the end, so that a replacement leaves the earlier indexes valid.
  for (const {startIndex, wordCount, terms} of findSynonyms(
    corrections,
  ).toReversed()) {
    const typedClause = clauses
      .slice(startIndex, startIndex + wordCount)
      .join(' & ');
    clauses.splice(
      startIndex,
      wordCount,
      `(${typedClause} | ${formatAlternatives(terms)})`,
    );
  }
  return clauses.join(' & ');
}
