// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof tr };
  }
}

export type Language = 'tr' | 'en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { tr: { translation: tr }, en: { translation: en } },
  lng: 'tr',
  fallbackLng: 'tr',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function resolveLanguage(languageTag: string): Language {
  return /^en\b/i.test(languageTag) ? 'en' : 'tr';
}

export function getLanguage(): Language {
  return resolveLanguage(i18n.language);
}
