import { useEffect, useEffectEvent } from 'react';

import { useStore } from '@/providers/StoreProvider';

/** "Delete my data" waits for `cleanUp`, and reports a failure if it rejects. */
export function useOnErase(cleanUp: () => unknown) {
  const store = useStore();
  const onErase = useEffectEvent(cleanUp);
  useEffect(() => store.onErase(() => onErase()), [store]);
}
