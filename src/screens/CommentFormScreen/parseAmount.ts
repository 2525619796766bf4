import type {Language} from '@/locales/languages';

const GROUP_SEPARATORS: Record<Language, string> = {en: ',', hu: '.', pl: '.'};

/** A unit before or after the number, as in `£12`, `2400 Ft` or `2400,-`. */
const AFFIXES = /^[£€$]|(?:ft|huf|zł|zl|pln|eur|gbp|[£€$]|[.,]-)$/gi;

/**
 * Reads an amount of money as `language` writes it, or returns null. Either
 * mark may precede one or two decimals, because the keypad follows the
 * device's locale. Before three digits, only the language's own group
 * separator is unambiguous.
 */
export function parseAmount(text: string, language: Language): number | null {
  const separator = GROUP_SEPARATORS[language];
  const pattern = new RegExp(
    `^(\\d+|[1-9]\\d{0,2}(?:[${separator}]\\d{3})+)(?:[.,](\\d{1,2}))?$`,
  );
  const [, integerPart, fractionPart = '0'] =
    pattern.exec(text.replace(/\s/g, '').replace(AFFIXES, '')) ?? [];
  return integerPart === undefined
    ? null
    : Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}
