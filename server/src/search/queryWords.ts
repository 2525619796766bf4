import {findSynonyms} from '../vocabulary/findSynonyms.js';
import {splitWords} from '../vocabulary/foldText.js';
import {containsHiringPhrase} from '../vocabulary/hiringPhrases.js';

/** Longer words are cut, which keeps them under the lexeme limit; they still match as prefixes. */
const MAX_WORD_LENGTH = 40;

const STOP_WORDS = new Set(
  splitWords(`a an the in at as for and or near me work
    az egy és vagy munkát
    w we na do dla i lub jako pracy pracę`),
);

/** People add these to a query, but a matching sign need not contain them. */
function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word) || containsHiringPhrase([word]);
}

/** Returns the folded words of `text`, without its stop words unless it has no others. */
export function listQueryWords(text: string): string[] {
  const words = splitWords(text).map(word =>
    [...word].slice(0, MAX_WORD_LENGTH).join(''),
  );
  const jobNames = findSynonyms(words);
  const isInJobName = (index: number): boolean =>
    jobNames.some(
      ({startIndex, wordCount}) =>
        index >= startIndex && index < startIndex + wordCount,
    );
  const keywords = words.filter(
    (word, index) => !isStopWord(word) || isInJobName(index),
  );
  return keywords.length > 0 ? keywords : words;
}
