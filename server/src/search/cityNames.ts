import {isTermAt, parseTerms, type Term} from '../vocabulary/terms.js';

// The large cities whose names differ between English, Hungarian and Polish by more than accents.
const CITY_NAMES = [
  'warsaw, varsó*, warszaw*',
  'cracow, krakkó*, kraków*',
  'budapest*, budapeszt*, budapeszcie',
  'london*, londyn*',
  'debrecen*, debreczyn*',
  'szeged*, segedyn*',
].map(parseTerms);

/** Returns every name of the city that `word` names, if any. */
export function findCityNames(word: string): Term[] {
  return (
    CITY_NAMES.find(names => names.some(name => isTermAt(name, [word], 0))) ??
    []
  );
}
