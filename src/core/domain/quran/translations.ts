/** One entry adds a translation. `source` names a JSON list of its 6,236 verses. */
export const TRANSLATIONS = [
  {
    id: 'en-saheeh',
    language: 'en',
    name: 'English · Saheeh International',
    source: '@ghoran/translation/json/en/tanzil-sahih.json',
  },
  {
    id: 'fr-hamidullah',
    language: 'fr',
    name: 'Français · Muhammad Hamidullah',
    source: '@ghoran/translation/json/fr/tanzil-hamidullah.json',
  },
  {
    id: 'es-garcia',
    language: 'es',
    name: 'Español · Muhammad Isa García',
    source: '@ghoran/translation/json/es/tanzil-garcia.json',
  },
  {
    id: 'ru-kuliev',
    language: 'ru',
    name: 'Русский · Эльмир Кулиев',
    source: '@ghoran/translation/json/ru/tanzil-kuliev.json',
  },
] as const;

export type QuranTranslation = (typeof TRANSLATIONS)[number];

/** The user's choice; until there is one, the language's own translation, or else English. */
export function translationFor(language: string, chosenId: string | null): QuranTranslation {
  return (
    TRANSLATIONS.find((translation) => translation.id === chosenId) ??
    TRANSLATIONS.find((translation) => translation.language === language) ??
    TRANSLATIONS[0]
  );
}
