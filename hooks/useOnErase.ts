import { useEffect, useEffectEvent } from 'react';

import { useStore } from '@/providers/StoreProvider';

/**
 * "Delete my data" waits for `cleanUp`, and reports a failure if it rejects. After any
 * failure the app goes on with its data, and `resume` is called.
 */
export function useOnErase(cleanUp: () => unknown, resume?: () => void) {
  const store = useStore();
  const onErase = useEffectEvent(cleanUp);
  const onFailure = useEffectEvent(() => resume?.());
  useEffect(() => store.onErase({ cleanUp: () => onErase(), resume: () => onFailure() }), [store]);
}
