import {splitWords} from '../vocabulary/foldText.js';
import type {Term} from '../vocabulary/terms.js';

const MIN_STEM_LENGTH = 3;
/** A shorter stem begins too many unrelated words, so it must match a whole word. */
const MIN_PREFIX_LENGTH = 5;

// The plural and case endings of English, Hungarian and Polish nouns.
const ENDINGS = splitWords(`s es ies ing
  t at et ot k ak ek ok kat ket okat eket ba be ban ben ból ből ra re ról ről on en nak nek nál nél hoz hez val vel ként
  a e i o u y ie em om ów owi ami ach ego ej ych`);

/** Returns the stems that `word` can be an inflected form of. */
export function listStems(word: string): Term[] {
  const stems = ENDINGS.filter(ending => word.endsWith(ending)).map(ending =>
    word.slice(0, -ending.length),
  );
  return stems
    .filter(stem => stem.length >= MIN_STEM_LENGTH)
    .map(stem => [{text: stem, isPrefix: stem.length >= MIN_PREFIX_LENGTH}]);
}
