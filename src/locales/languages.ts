export const LANGUAGES = ['en', 'hu', 'pl'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so it is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hu: 'Magyar',
  pl: 'Polski',
};

export function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}
