import {foldText} from '../../../vocabulary/foldText.js';
import type {SignLanguage} from '../types.js';

/** Letter sequences that are frequent in one language and rare in the others. */
const LANGUAGE_PATTERNS: Record<SignLanguage, RegExp> = {
  en: /th|ing|ed\b|and|for|ou|ea|ee|oo|ff|ay|sh|ion|wh|we\b|ver|ly\b|ll\b|c[aelor]|[bp]le|nt\b|ai|[eo]r\b/g,
  hu: /gy|cs|zs|unk|[aeiou]sz[aeioutl]|keres|fel|lehet|\bes\b|b[ae]n\b|[aeo]t\b|seg|\baz\b|v[aeo]|o[sk]\b|ett|ek\b/g,
  pl: /rz|cz|prac|dz|[knmw]ie|ni[ae]|[aeo]w[acisy]|ych|[cmwz]y|cj|[kc]i\b|sc|\b[wz]\b|\bza|\b[dn][oa]\b|\bod\b/g,
};

/** The number of matches that the hint is worth. */
const HINT_WEIGHT = 2.5;

/** `text` lacks accents and some spaces, which general detectors rely on. */
export function detectLanguage(text: string, hint: SignLanguage): SignLanguage {
  const foldedText = foldText(text).replace(/\S*(?:@|www|e-mail)\S*/g, '');
  const scoreLanguage = (language: SignLanguage): number =>
    (foldedText.match(LANGUAGE_PATTERNS[language])?.length ?? 0) +
    (language === hint ? HINT_WEIGHT : 0);
  return (['en', 'hu', 'pl'] as const).reduce((best, language) =>
    scoreLanguage(language) > scoreLanguage(best) ? language : best,
  );
}
