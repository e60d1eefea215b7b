import type {LanguagePreference} from '@domain/settings';
import {createInstance, type i18n} from 'i18next';

import {en} from './locales/en';
import {es} from './locales/es';

export type Language = Exclude<LanguagePreference, 'system'>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function resolveLanguage(preference: LanguagePreference, languageTag: string): Language {
  if (preference !== 'system') {
    return preference;
  }
  return languageTag.split('-')[0] === 'es' ? 'es' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: {en: {translation: en}, es: {translation: es}},
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
