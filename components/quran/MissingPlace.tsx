import type { PropsWithChildren } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useT } from '@/providers/LanguageProvider';
import type { Surah } from '@/src/core/domain/quran/surahs';

/** Says which numbers exist: those of the surah's verses, or without a surah those of the surahs. */
export function MissingPlace({ surah, children }: PropsWithChildren<{ surah?: Surah }>) {
  const t = useT();
  return (
    <EmptyState
      icon="help-circle"
      title={t(surah ? 'quran.missing.verse' : 'quran.missing.surah')}
      message={
        surah
          ? t('quran.missing.verseHint', { name: surah.nameTr, last: surah.ayahCount })
          : t('quran.missing.surahHint')
      }
    >
      {children}
    </EmptyState>
  );
}
