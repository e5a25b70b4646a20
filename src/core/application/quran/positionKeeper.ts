import type { VerseAddress } from '@/src/core/domain/quran/verses';

import type { DeviceClock } from '../device';
import type { RecordStore } from '../storage/recordStore';
import { readingPositionRecord } from './readerRecords';

const PAUSE_BETWEEN_WRITES_MS = 1500;

/** Stores the verse on screen at once, and then sparingly for as long as it keeps changing. */
export function positionKeeper(store: RecordStore, clock: DeviceClock, opened: VerseAddress) {
  let { ayah } = opened;
  let written: number | undefined;
  let pause: ReturnType<typeof setTimeout> | undefined;

  function flush() {
    clearTimeout(pause);
    pause = undefined;
    if (ayah === written) return false;
    written = ayah;
    store.update(readingPositionRecord, { surah: opened.surah, ayah, updatedAt: clock.now() });
    return true;
  }

  function writeThenPause() {
    if (flush()) pause = setTimeout(writeThenPause, PAUSE_BETWEEN_WRITES_MS);
  }

  return {
    flush,
    ayah: () => ayah,
    see(onScreen: number) {
      ayah = onScreen;
      if (pause === undefined) writeThenPause();
    },
  };
}
