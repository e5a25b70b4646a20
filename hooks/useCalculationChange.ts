import { useCallback } from 'react';

import { useStore } from '@/providers/StoreProvider';
import { calculationRecord } from '@/src/core/application/times/calculationRecord';
import type { Calculation } from '@/src/core/domain/times/calculation';

/** Changes some of the settings, for a component that need not redraw when the others change. */
export function useCalculationChange() {
  const store = useStore();
  return useCallback(
    (change: Partial<Calculation>) =>
      store.update(calculationRecord, (calculation) => ({ ...calculation, ...change })),
    [store],
  );
}
