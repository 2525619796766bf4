import {findSynonyms} from '../vocabulary/findSynonyms.js';
import type {Term} from '../vocabulary/terms.js';
import {findCityNames} from './cityNames.js';
import {listStems} from './inflections.js';

/** A term holds only letters and digits, so no typed text can become an operator. */
function formatTerm(term: Term): string {
  return term
    .map(({text, isPrefix}) => `'${text}'${isPrefix ? ':*' : ''}`)
    .join(' <-> ');
}

/** Omits each term that a shorter prefix covers, because the index reads every alternative in full. */
function formatAlternatives(terms: Term[]): string {
  const prefixes = terms
    .filter(term => term.length === 1)
    .flat()
    .filter(word => word.isPrefix);
  const neededTerms = terms.filter(term =>
    term.every(
      ({text}) =>
        !prefixes.some(
          prefix => text !== prefix.text && text.startsWith(prefix.text),
        ),
    ),
  );
  return `(${[...new Set(neededTerms.map(formatTerm))].join(' | ')})`;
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
  const forms = words.map((word, index) =>
    [word, corrections[index] ?? word].flatMap(listForms),
  );
  const clauses = forms.map(formatAlternatives);
  // From the end, so that a replacement leaves the earlier indexes valid.
  for (const {startIndex, wordCount, terms} of findSynonyms(
    corrections,
  ).toReversed()) {
    const clause =
      wordCount === 1
        ? formatAlternatives([...(forms[startIndex] ?? []), ...terms])
        : `(${clauses
            .slice(startIndex, startIndex + wordCount)
            .join(' & ')} | ${formatAlternatives(terms)})`;
    clauses.splice(startIndex, wordCount, clause);
  }
  return clauses.join(' & ');
}
