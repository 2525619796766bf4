import {createRequire} from 'node:module';

import {foldText} from '../vocabulary/foldText.js';
import {containsTerm, parseTerms} from '../vocabulary/terms.js';
import {
  HARMLESS_ENTRIES,
  HARMLESS_PHRASES,
  HARMLESS_UNACCENTED_SPELLINGS,
} from './allowedTerms.js';

// The package has no type declarations.
const wordLists = createRequire(import.meta.url)('naughty-words') as Record<
  'en' | 'hu' | 'pl',
  string[]
>;

// Inflected forms that the lists lack, and the offensive uses of allowed words.
const ADDITIONAL_TERMS = parseTerms(
  `fuck*, motherfuck*, cunts, niggers, faggots, whores, sluts, assholes,
  wanker*, dickhead*, escort girl*, sex work*, sex cam*, baszd*, bazd*, kibasz*,
  kurvany*, szexmunk*, szexpartner*, kurw*, skurw*, pierdol*, spierdal*,
  wypierdal*, jeban*, chuja, chuje, chujow*, dziwki`,
);

/** Keeps accents, because they separate szár (stem) from a listed word. */
function splitTokens(text: string): string[] {
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '');
  return (
    normalizedText.match(/[\p{L}\p{N}]+|\p{Extended_Pictographic}/gu) ?? []
  );
}

function padPhrase(tokens: string[]): string {
  return ` ${tokens.join(' ')} `;
}

const OFFENSIVE_PHRASES = [...wordLists.en, ...wordLists.hu, ...wordLists.pl]
  .filter(entry => !HARMLESS_ENTRIES.includes(entry))
  .flatMap(entry => [entry, foldText(entry)])
  .filter(entry => !HARMLESS_UNACCENTED_SPELLINGS.includes(entry))
  .map(entry => padPhrase(splitTokens(entry)));

/** Matches whole words in English, Hungarian and Polish. */
export function containsOffensiveText(text: string): boolean {
  const tokens = splitTokens(text);
  const paddedText = HARMLESS_PHRASES.reduce(
    (remainder, phrase) => remainder.replaceAll(` ${phrase} `, ' '),
    padPhrase(tokens),
  );
  return (
    OFFENSIVE_PHRASES.some(phrase => paddedText.includes(phrase)) ||
    containsTerm(ADDITIONAL_TERMS, tokens.map(foldText))
  );
}
