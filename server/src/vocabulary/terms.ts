import {foldText} from './foldText.js';

interface TermWord {
  text: string;
  /** A stem, which matches every word that starts with it. */
  isPrefix: boolean;
}

/** A name, as consecutive folded words. */
export type Term = TermWord[];

/** Parses comma-separated terms, in which a trailing `*` marks a stem. */
export function parseTerms(source: string): Term[] {
  return foldText(source)
    .split(',')
    .map(term =>
      term
        .trim()
        .split(/\s+/)
        .map(word => ({
          text: word.replace('*', ''),
          isPrefix: word.endsWith('*'),
        })),
    );
}

export function isTermAt(
  term: Term,
  words: string[],
  startIndex: number,
): boolean {
  return term.every(({text, isPrefix}, offset) => {
    const word = words[startIndex + offset] ?? '';
    return isPrefix ? word.startsWith(text) : word === text;
  });
}

export function containsTerm(terms: Term[], words: string[]): boolean {
  return words.some((_, index) =>
    terms.some(term => isTermAt(term, words, index)),
  );
}
