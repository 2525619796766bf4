import {containsTerm, parseTerms} from './terms.js';

const HIRING_PHRASES = [
  `hiring, wanted, needed, vacancy, vacancies, recruiting, recruitment, job,
  jobs, join our, join the, join us, work with us, work for us, looking for,
  seeking, we need, staff required, position* available, apply within,
  apply now, opportunit*`,
  `keres, keresünk, keresek, keressük, felvesz*, felvétel*, állás*, munkatárs*,
  kollég*, munkalehetőség*, munkaerőt, diákmunk*, csatlakozz*, dolgozz*,
  toborz*, munka`,
  `zatrudni*, przyjmę, przyjmiemy, poszuk*, szukam*, potrzebn*, praca,
  do pracy, ofert* pracy, dam pracę, dołącz*, rekrutacja, rekrutujemy, nabór,
  pracuj`,
].flatMap(parseTerms);

/** `words` is the output of `splitWords`. */
export function containsHiringPhrase(words: string[]): boolean {
  return containsTerm(HIRING_PHRASES, words);
}
