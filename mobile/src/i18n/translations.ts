import 'intl-pluralrules';
import { sharedTranslations, type Language, type SharedTranslations } from '@askyonder/core';
import { createInstance } from 'i18next';
import { appTranslations } from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: SharedTranslations & typeof appTranslations.en };
  }
}

export function createTranslator(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: {
      [language]: {
        translation: { ...sharedTranslations[language], ...appTranslations[language] },
      },
    },
    interpolation: { escapeValue: false },
  });
  return i18n;
}
