import type { VerseAddress } from '@/src/core/domain/quran/verses';

import type { DeviceClock } from '../device';
import type { RecordStore } from '../storage/recordStore';
import { readingPositionRecord } from './readerRecords';

const PAUSE_BETWEEN_WRITES_MS = 1500;

/** Stores the verse on screen at once, and then sparingly for as long as it keeps changing. */
export function positionKeeper(store: RecordStore, clock: DeviceClock) {
  let unsaved: VerseAddress | undefined;
  let pause: ReturnType<typeof setTimeout> | undefined;

  function flush() {
    clearTimeout(pause);
    pause = undefined;
    const verse = unsaved;
    unsaved = undefined;
    const stored = store.get(readingPositionRecord);
    if (!verse || (stored?.surah === verse.surah && stored.ayah === verse.ayah)) return false;
    const { surah, ayah } = verse;
    store.update(readingPositionRecord, { surah, ayah, updatedAt: clock.now() });
    return true;
  }

  function writeThenPause() {
    if (flush()) pause = setTimeout(writeThenPause, PAUSE_BETWEEN_WRITES_MS);
  }

  return {
    flush,
    see(verse: VerseAddress) {
      unsaved = verse;
      if (pause === undefined) writeThenPause();
    },
  };
}
