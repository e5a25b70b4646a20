export const LANGUAGES = ['en', 'fr', 'es', 'ru', 'pt', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  ru: 'Русский',
  pt: 'Português',
  it: 'Italiano',
};

/** The first of the device's preferred languages that the app speaks, or English. */
export function firstSupportedLanguage(codes: readonly (string | null)[]): Language {
  return codes.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}
