import {createRequire} from 'node:module';

import {z} from 'zod';

// The package's entry point is a JSON file.
const TOP_LEVEL_DOMAINS = new Set(
  createRequire(import.meta.url)('tlds') as string[],
);

const emailSchema = z.email().max(254);

// Any letter is captured, so that `józef@…` is dropped rather than cut to `zef@…`.
const ADDRESS_PATTERN =
  /(?<![\p{L}\d._%+'-])[\p{L}\d._%+'-]+(?:@ ?| @ )[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/gu;
const LABEL_PATTERN = /^(?:[._'-]+|e-mail[.-]?|email[.-])/i;

/** Returns the address in lower case, or null when `text` is not one address. */
export function normalizeTypedEmail(text: string): string | null {
  const address = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '')
    .replace(/[.,;]$/, '');
  return emailSchema.safeParse(address).success ? address : null;
}

function hasKnownTopLevelDomain(address: string): boolean {
  return TOP_LEVEL_DOMAINS.has(address.slice(address.lastIndexOf('.') + 1));
}

/** OCR can read a wide symbol twice or beside a space, and `.co` as `.c0`. */
function repairAddressSymbols(text: string): string {
  return text
    .replace(/ ?_[_ ]*/g, '_')
    .replace(/@+/g, '@')
    .replace(/(?<=@\S+)\.c0/g, '.co');
}

/** Finds the addresses in one recognised line. */
export function findEmails(text: string): string[] {
  return (repairAddressSymbols(text).match(ADDRESS_PATTERN) ?? [])
    .map(match => match.replaceAll(' ', '').replace(LABEL_PATTERN, ''))
    .map(normalizeTypedEmail)
    .filter(address => address !== null)
    .filter(hasKnownTopLevelDomain);
}
