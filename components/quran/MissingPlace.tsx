import type { PropsWithChildren } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { surahName, type Surah } from '@/src/core/domain/quran/surahs';

/** Says which numbers exist: those of the surah's verses, or without a surah those of the surahs. */
export function MissingPlace({ surah, children }: PropsWithChildren<{ surah?: Surah }>) {
  const t = useT();
  const language = useLanguage();
  return (
    <EmptyState
      icon="help-circle"
      title={t(surah ? 'quran.missing.verse' : 'quran.missing.surah')}
      message={
        surah
          ? t('quran.missing.verseHint', {
              name: surahName(surah.number, language),
              last: surah.ayahCount,
            })
          : t('quran.missing.surahHint')
      }
    >
      {children}
    </EmptyState>
  );
}
