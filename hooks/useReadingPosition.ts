import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/StoreProvider';
import { positionKeeper } from '@/src/core/application/quran/positionKeeper';

/** Gives the function that is told of the verse on screen. */
export function useReadingPosition() {
  const store = useStore();
  const { clock } = useServices();
  const keeper = useMemo(() => positionKeeper(store, clock), [store, clock]);

  useEffect(() => {
    // An app is killed from the background, with no further warning.
    const subscription = AppState.addEventListener('change', keeper.flush);
    return () => {
      subscription.remove();
      keeper.flush();
    };
  }, [keeper]);

  return keeper.see;
}
