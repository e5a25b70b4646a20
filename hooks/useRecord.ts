import { useCallback, useSyncExternalStore } from 'react';

import { useStore } from '@/providers/StoreProvider';
import type { StoredRecord } from '@/src/core/application/storage/record';
import type { Change } from '@/src/core/application/storage/recordStore';

export function useRecord<T>(record: StoredRecord<T>) {
  const store = useStore();
  const value = useSyncExternalStore(store.subscribe, () => store.get(record));
  const update = useCallback((change: Change<T>) => store.update(record, change), [store, record]);
  return [value, update] as const;
}

/** One part of a record. The component redraws only when that part changes. */
export function useRecordPart<T, Part extends string | number | boolean>(
  record: StoredRecord<T>,
  partOf: (value: T) => Part,
) {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => partOf(store.get(record)));
}
