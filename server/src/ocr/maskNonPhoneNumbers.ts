// Every pattern applies to folded text.
const YEAR = String.raw`(?:19|20)\d\d`;
const MONTH = String.raw`(?:0?[1-9]|1[0-2])`;
const DAY = String.raw`(?:0?[1-9]|[12]\d|3[01])`;
const DATE = [
  String.raw`${YEAR}[./-] ?${MONTH}[./-] ?${DAY}`,
  String.raw`${DAY}[./-]${DAY}[./-]${YEAR}`,
  String.raw`${MONTH}[./]${YEAR}`,
].join('|');
const DOTTED_TIME = String.raw`[012]?\d\.[0-5][05]`;
const AMOUNT = String.raw`(?:\d[ .,]\d{3}[ .,]\d{3}|\d{1,3}[ .,]\d{3}|\d{1,7})(?:[.,]\d\d)?`;
const AMOUNT_RANGE = String.raw`${AMOUNT}(?: ?- ?${AMOUNT})?`;
const CURRENCY = String.raw`(?:ft|huf|forint\w*|zl|z[t1]|zlotych|pln|eur|euro|gbp|usd|brutto|netto)\b|[€£$] ?(?![\d ])|,-`;
const PAY_LABEL = String.raw`salary|wages?|pay|(?:ora|havi|alap)?ber|fizetes|kereset|pensja|wynagrodzenie|stawka|zarobki|brutto|netto`;
const NUMBER_WORD = String.raw`[ .]*(?:no|nr|number|reg|#)`;
const IDENTIFIER_LABEL = [
  'n[il1]p|regon|krs|pesel|bdo|iban|kont[oa]',
  'adoszam|cegjegyzekszam|cg|szamlaszam',
  'vat|ein|tax id|usdot|ref|lic',
  `(?:company|charity|reg|licen[cs]e)${NUMBER_WORD}`,
  '(?<!tel[ ./&]+)(?:fax|faks)',
].join('|');

/** Matches `pattern` only where it is not part of a longer digit sequence. */
function isolatePattern(pattern: string): string {
  return String.raw`(?<![\d+]|\d[./-])(?:${pattern})(?!\d|[./-]\d)`;
}

const NON_PHONE_PATTERNS = [
  String.raw`[\w.+-]+@[\w-]+\.[a-z]+`,
  String.raw`(?:www\.|https?://)[a-z\d-]+(?:\.[a-z]+)+(?:/\S*)?`,
  String.raw`\b(?:${IDENTIFIER_LABEL})(?:${NUMBER_WORD})*[ .:]*(?:gb|pl|hu)? ?\d[\d -]*`,
  isolatePattern(`(?:${DATE})(?: ?- ?(?:${DATE}))?`),
  isolatePattern(`${DOTTED_TIME} ?- ?${DOTTED_TIME}`),
  String.raw`(?<!\d)\d{1,2}:\d\d(?!\d)`,
  // A short group after other digits ends a phone number: 601 234 567 - 30 zl.
  String.raw`(?<!\d)(?!(?<=\d )\d{1,3}\b)${AMOUNT_RANGE} ?(?:${CURRENCY})`,
  String.raw`[€£$] ?${AMOUNT_RANGE}(?!\d)`,
  String.raw`\b(?:${PAY_LABEL})[ :]*${AMOUNT_RANGE}(?![ ./-]?\d)`,
  // A range of round amounts, such as 7000-12000.
  isolatePattern(String.raw`(?<!\d )[1-9]\d{1,3}00 ?- ?[1-9]\d{1,3}00`),
].map(pattern => new RegExp(pattern, 'g'));

/**
 * Replaces the digits that belong to something else with `;`: addresses, tax
 * and fax numbers, dates, opening hours and pay.
 */
export function maskNonPhoneNumbers(foldedText: string): string {
  return NON_PHONE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ';'),
    foldedText,
  );
}
