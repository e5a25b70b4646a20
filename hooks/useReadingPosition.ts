import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/StoreProvider';
import { positionKeeper } from '@/src/core/application/quran/positionKeeper';

/** Stores nothing until the verses are shown, so a surah that fails to open costs no position. */
export function useReadingPosition(surah: number, openAt: number, shown: boolean) {
  const store = useStore();
  const { clock } = useServices();
  const keeper = useMemo(
    () => positionKeeper(store, clock, { surah, ayah: openAt }),
    [store, clock, surah, openAt],
  );

  useEffect(() => {
    if (!shown) return;
    keeper.flush();
    // An app is killed from the background, with no further warning.
    const subscription = AppState.addEventListener('change', keeper.flush);
    return () => {
      subscription.remove();
      keeper.flush();
    };
  }, [keeper, shown]);

  return keeper;
}
