import parsePhoneNumber from 'libphonenumber-js/max';

/** `+36301234567` as `+36 30 123 4567`. */
export function formatPhoneNumber(e164: string): string {
  return parsePhoneNumber(e164)?.formatInternational() ?? e164;
}
