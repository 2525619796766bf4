import type {Language} from '@/locales/languages';

export interface AmountLocale {
  language: Language;
  /** From the device's regional settings, which may differ from `language`. */
  decimalSeparator: string;
}

const GROUP_SEPARATORS: Record<Language, string> = {en: ',', hu: '.', pl: '.'};

/** A unit before or after the number, as in `£12`, `2400 Ft` or `2400,-`. */
const AFFIXES = /^[£€$]|(?:ft|huf|zł|zl|pln|eur|gbp|[£€$]|[.,]-)$/gi;

/**
 * Reads an amount of money, or returns null. Either mark may precede one or two
 * decimals. Before three digits, a mark is accepted only if the language or the
 * device groups digits with it, so that `12.500` is not misread in Britain.
 */
export function parseAmount(
  text: string,
  {language, decimalSeparator}: AmountLocale,
): number | null {
  const deviceSeparator = decimalSeparator === ',' ? '.' : ',';
  const separator = `[\\s${GROUP_SEPARATORS[language]}${deviceSeparator}]`;
  const pattern = new RegExp(
    `^(\\d+|[1-9]\\d{0,2}(?:${separator}\\d{3})+)(?:[.,]\\s?(\\d{1,2}))?$`,
  );
  const number = text.trim().replace(AFFIXES, '').trim().replace(/\s+/g, ' ');
  const [, integerPart, fractionPart = '0'] = pattern.exec(number) ?? [];
  return integerPart === undefined
    ? null
    : Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}
