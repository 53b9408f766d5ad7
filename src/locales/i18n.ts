import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/types';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES: readonly Language[] = ['en', 'es'];

export const translationsByLanguage: Record<Language, typeof en> = { en, es };

export function getLanguage(deviceLanguageCode: string | null): Language {
  return deviceLanguageCode === 'es' ? 'es' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    resources: { [language]: { translation: translationsByLanguage[language] } },
    initAsync: false,
    // React Native renders text literally, so escaping would corrupt names such as "Nuts & seeds".
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
