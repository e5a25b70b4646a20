import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { wasReloaded } from '@/lib/wasReloaded';
import { useStore } from '@/providers/StoreProvider';
import { readingPositionRecord } from '@/src/core/application/quran/readerRecords';

/** The linked verse, or after a reload the one last read, since the address never follows it. */
export function useOpeningAyah(surah: number, linked: number) {
  const store = useStore();
  const navigation = useNavigation();
  const [ayah] = useState(() => {
    const last = wasReloaded() && !navigation.canGoBack() && store.get(readingPositionRecord);
    return last && last.surah === surah ? last.ayah : linked;
  });
  return ayah;
}
