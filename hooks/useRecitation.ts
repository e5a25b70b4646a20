import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { useDownloads } from '@/providers/DownloadsProvider';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToast } from '@/providers/ToastProvider';
import { createRecital } from '@/src/core/application/recitation/recital';
import { reciterRecord } from '@/src/core/application/recitation/reciterRecord';
import { streamOf } from '@/src/core/application/recitation/sources';
import { surahName } from '@/src/core/domain/quran/surahs';
import { reciterName } from '@/src/core/domain/recitation/reciters';

import { useObserved } from './useObserved';
import { useRecord } from './useRecord';

export type Recitation = ReturnType<typeof useRecitation>;

/**
 * A surah's recitation, which stops when the screen is left. It renders again only when the ayah
 * or the status changes, and its functions keep their identity.
 */
export function useRecitation(surah: number) {
  const { sounds, bundledRecitation, recitationHost } = useServices();
  const downloads = useDownloads();
  const [reciterId] = useRecord(reciterRecord);
  const title = surahName(surah, useLanguage());
  const toast = useToast();
  const unavailable = useT()('common.audioUnavailable');

  const recital = useMemo(() => {
    const track = { reciterId, surah };
    const controls = createRecital({
      sounds,
      load: async () =>
        bundledRecitation(track)?.load() ??
        downloads?.soundOf(track) ??
        streamOf(track, recitationHost),
      lockScreen: { title, artist: reciterName(reciterId) },
      onUnavailable: () => toast(unavailable),
    });
    return { track, ...controls };
  }, [
    reciterId,
    surah,
    title,
    sounds,
    bundledRecitation,
    downloads,
    recitationHost,
    toast,
    unavailable,
  ]);

  useFocusEffect(useCallback(() => recital.stop, [recital]));
  const state = useObserved(recital.state);
  return useMemo(() => ({ ...recital, ...state }), [recital, state]);
}
