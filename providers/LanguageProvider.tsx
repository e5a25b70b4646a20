import { useEffect, useState, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';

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
  const [wording, setWording] = useState<Wording>();

  useEffect(() => {
    let wanted = true;
    void loadTranslator(language).then((t) => {
      if (!wanted) return;
      setWording({ language, t });
      if (Platform.OS === 'web') document.documentElement.lang = language;
    });
    return () => {
      wanted = false;
    };
  }, [language]);

  return wording && <WordingContext value={wording}>{children}</WordingContext>;
}
