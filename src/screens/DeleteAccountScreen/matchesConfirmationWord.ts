import {foldName} from '@/utils/cities/foldName';

/** Ignores case, accents, punctuation and surrounding spaces. */
export function matchesConfirmationWord(text: string, word: string): boolean {
  return foldName(text) === foldName(word);
}
