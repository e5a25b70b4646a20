import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { requiredContext } from '@/lib/requiredContext';
import { openRecordStore, type RecordStore } from '@/src/core/application/storage/recordStore';

import { useServices } from './ServicesProvider';

const [StoreContext, useStore] = requiredContext<RecordStore>('StoreProvider');
export { useStore };

/** Opens the stored data. After an erase everything below starts again on a new, empty store. */
export function StoreProvider({ children }: PropsWithChildren) {
  const { storage } = useServices();
  const [opened, setOpened] = useState<RecordStore>();

  useEffect(() => {
    if (!opened) void openRecordStore(storage).then(setOpened);
  }, [opened, storage]);

  useEffect(() => opened && storage.watchOthers?.(opened.adopt), [opened, storage]);

  const store = useMemo(
    () => opened && { ...opened, erase: () => opened.erase().then(() => setOpened(undefined)) },
    [opened],
  );

  return store && <StoreContext value={store}>{children}</StoreContext>;
}
