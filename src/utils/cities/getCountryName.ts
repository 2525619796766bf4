import countryNames from '@/assets/cities/countryNames.json';

/** The names are bundled because Hermes has no `Intl.DisplayNames`. */
export function getCountryName(
  countryCode: string,
  language: keyof typeof countryNames,
): string {
  const names: Record<string, string> = countryNames[language];
  return names[countryCode] ?? countryCode;
}
