import './pluralRules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/src/core/domain/language';

import type { strings as english } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type Translate = TFunction;

// On web each language is a file of its own, so only the chosen one is fetched.
const STRINGS: Record<Language, () => Promise<{ strings: object }>> = {
  en: () => import('./en'),
  fr: () => import('./fr'),
  es: () => import('./es'),
  ru: () => import('./ru'),
  pt: () => import('./pt'),
  it: () => import('./it'),
};

export async function loadTranslator(language: Language): Promise<Translate> {
  const { strings } = await STRINGS[language]();
  return createInstance().init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: strings } },
    // React shows text as text already.
    interpolation: { escapeValue: false },
  });
}
