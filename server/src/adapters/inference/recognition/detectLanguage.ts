import {foldText} from '../../../vocabulary/foldText.js';
import type {SignLanguage} from '../types.js';

/** Letter sequences that are frequent in one language and rare in the others. */
const LANGUAGE_PATTERNS: Record<SignLanguage, RegExp> = {
  en: /th|ing|ed\b|and|for|ou|ea|ee|oo|ff|ay|sh|ion|wh|we\b|ver|ly\b|ll\b/g,
  hu: /gy|cs|zs|unk|[aeiou]ss?z[aeioutl]|ker|fel|lehet|[ae]s\b|ban\b|ben\b|[aeo]tt?\b|seg|az\b|v[aeo]/g,
  pl: /rz|cz|prac|dz|ni[ae]|wie|[aeo]w[aiy]|ych|[cmw]y\b|cj|[kc]i\b|sc|\bw\b|zat|\b[dn][oa]\b/g,
};

/** The number of matches that the hint is worth. */
const HINT_WEIGHT = 2.5;

/** `text` lacks accents and some spaces, which general detectors rely on. */
export function detectLanguage(text: string, hint: SignLanguage): SignLanguage {
  const foldedText = foldText(text);
  const scoreLanguage = (language: SignLanguage): number =>
    (foldedText.match(LANGUAGE_PATTERNS[language])?.length ?? 0) +
    (language === hint ? HINT_WEIGHT : 0);
  return (['en', 'hu', 'pl'] as const).reduce((best, language) =>
    scoreLanguage(language) > scoreLanguage(best) ? language : best,
  );
}
