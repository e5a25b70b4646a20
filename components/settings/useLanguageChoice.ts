import { useRecord } from '@/hooks/useRecord';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { preferencesRecord } from '@/src/core/application/preferences';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/src/core/domain/language';

/** The props of a list or a picker that sets the language. */
export function useLanguageChoice() {
  const t = useT();
  const [preferences, setPreferences] = useRecord(preferencesRecord);
  return {
    label: t('settings.language'),
    value: useLanguage(),
    options: LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
    onChange: (language: Language) => setPreferences({ ...preferences, language }),
  };
}
