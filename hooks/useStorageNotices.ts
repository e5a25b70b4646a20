import { useEffect } from 'react';

import { useT } from '@/providers/LanguageProvider';
import { useStore } from '@/providers/StoreProvider';
import { useToast } from '@/providers/ToastProvider';

/** Tells the user of stored data that could not be read or written. */
export function useStorageNotices() {
  const store = useStore();
  const toast = useToast();
  const t = useT();

  useEffect(() => {
    const retry = { label: t('common.retry'), onPress: store.save };
    const tell = () =>
      store.takeTroubles().forEach((trouble) =>
        toast(t(`common.storage.${trouble}`), {
          lasting: true,
          action: trouble === 'unsaved' ? retry : undefined,
        }),
      );
    tell();
    return store.subscribe(tell);
  }, [store, t, toast]);
}
