import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishResources } from './englishResources';
import { koreanResources } from './koreanResources';

const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

/** Returns the first supported language among BCP 47 languageTags, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const languageCodes = languageTags.map((tag) => tag.split('-')[0]);
  return (
    languageCodes.find((code): code is Language =>
      LANGUAGES.some((language) => language === code),
    ) ?? 'en'
  );
}

// Hermes has no Intl.PluralRules, and i18next then uses the _one key for a count of 1 in every
// language. Korean resources therefore define both _one and _other, which their type enforces.
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: englishResources, ko: koreanResources },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
