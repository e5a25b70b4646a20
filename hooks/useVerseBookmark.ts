import { useSyncExternalStore } from 'react';

import { useStore } from '@/providers/StoreProvider';
import { bookmarkAt } from '@/src/core/application/quran/bookmarkShelves';
import type { VerseAddress } from '@/src/core/domain/quran/verses';

export function useVerseBookmark(verse: VerseAddress) {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => bookmarkAt(store, verse));
}
