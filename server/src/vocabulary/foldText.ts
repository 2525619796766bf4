// Unicode defines no decomposition for these letters.
const UNDECOMPOSED_LETTERS: Record<string, string> = {
  ł: 'l',
  đ: 'd',
  ø: 'o',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Returns `text` in lower case and without accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[łđøıßæœ]/g, letter => UNDECOMPOSED_LETTERS[letter] ?? letter);
}

/** Returns the folded runs of letters and digits in `text`. */
export function splitWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}
