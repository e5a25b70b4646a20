import { useCallback, useEffect, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import { useLoaded } from '@/hooks/useLoaded';
import { useRecord } from '@/hooks/useRecord';
import { requiredContext } from '@/lib/requiredContext';
import { loadTranslator, type Translate } from '@/locales/translator';
import { preferencesRecord } from '@/src/core/application/preferences';
import { firstSupportedLanguage, type Language } from '@/src/core/domain/language';

import { useDeviceRegion } from './DeviceProvider';

interface Wording {
  language: Language;
  t: Translate;
}

const [WordingContext, useWording] = requiredContext<Wording>('LanguageProvider');

export const useT = () => useWording().t;
export const useLanguage = () => useWording().language;

export function LanguageProvider({ children }: PropsWithChildren) {
  const [preferences] = useRecord(preferencesRecord);
  const { languageCodes } = useDeviceRegion();
  const language = preferences.language ?? firstSupportedLanguage(languageCodes);
  const load = useCallback(
    async () => ({ language, t: await loadTranslator(language) }),
    [language],
  );
  const { value: wording, failed } = useLoaded(load);

  useEffect(() => {
    if (wording && Platform.OS === 'web') document.documentElement.lang = wording.language;
  }, [wording]);

  if (failed) throw new Error(`The strings for "${language}" did not load.`);
  return wording && <WordingContext value={wording}>{children}</WordingContext>;
}
