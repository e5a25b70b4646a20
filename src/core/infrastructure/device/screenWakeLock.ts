import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/src/core/application/prayer/wakeLock';

let holds = 0;

export const screenWakeLock: WakeLock = {
  hold() {
    const tag = `prayer-${holds++}`;
    const held = activateKeepAwakeAsync(tag);
    // A browser may refuse, and the prayer goes on all the same.
    const ignore = () => {};
    held.catch(ignore);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore);
  },
};
