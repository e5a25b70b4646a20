import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/StoreProvider';
import { positionKeeper } from '@/src/core/application/quran/positionKeeper';

export function useReadingPosition(surah: number, openAt: number) {
  const store = useStore();
  const { clock } = useServices();
  const keeper = useMemo(
    () => positionKeeper(store, clock, { surah, ayah: openAt }),
    [store, clock, surah, openAt],
  );

  useEffect(() => {
    keeper.flush();
    // An app is killed from the background, with no further warning.
    const subscription = AppState.addEventListener('change', keeper.flush);
    return () => {
      subscription.remove();
      keeper.flush();
    };
  }, [keeper]);

  return keeper;
}
