import { useSyncExternalStore } from 'react';

import type { Observed } from '@/src/core/application/observed';

export const useObserved = <T>(value: Observed<T>) =>
  useSyncExternalStore(value.subscribe, value.get);
