import {createInstance, type i18n} from 'i18next';

import en from './en';
import hu from './hu';
import type {Language} from './languages';
import pl from './pl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: {translation: en},
      hu: {translation: hu},
      pl: {translation: pl},
    },
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
