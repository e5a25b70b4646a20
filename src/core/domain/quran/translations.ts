/** One entry adds a translation. `source` names a JSON module laid out as in `quran-json`. */
export const TRANSLATIONS = [
  {
    id: 'en-saheeh',
    language: 'en',
    name: 'English · Saheeh International',
    source: 'quran-json/dist/quran_en.json',
  },
  {
    id: 'fr-hamidullah',
    language: 'fr',
    name: 'Français · Muhammad Hamidullah',
    source: 'quran-json/dist/quran_fr.json',
  },
  {
    id: 'es-garcia',
    language: 'es',
    name: 'Español · Muhammad Isa García',
    source: 'quran-json/dist/quran_es.json',
  },
  {
    id: 'ru-kuliev',
    language: 'ru',
    name: 'Русский · Эльмир Кулиев',
    source: 'quran-json/dist/quran_ru.json',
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
