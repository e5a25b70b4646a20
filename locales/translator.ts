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

/** i18next's look-ups were a tenth of each redraw, and most have no values to fill in. */
function withPlainStringsKept(t: Translate) {
  const lookUp = t as (key: string, values?: object) => string;
  const kept: Record<string, string> = {};
  return ((key: string, values?: object) =>
    values ? lookUp(key, values) : (kept[key] ??= lookUp(key))) as Translate;
}

export async function loadTranslator(language: Language): Promise<Translate> {
  const { strings } = await STRINGS[language]();
  const t = await createInstance().init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: strings } },
    // React shows text as text already.
    interpolation: { escapeValue: false },
  });
  return withPlainStringsKept(t);
}
