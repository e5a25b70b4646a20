import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/src/core/application/prayer/wakeLock';
import { randomId } from '@/src/core/domain/randomId';

let holds = 0;

const wakeLock: WakeLock = {
  hold() {
    const tag = `prayer-${holds++}`;
    const held = activateKeepAwakeAsync(tag);
    // A browser may refuse, and the prayer goes on all the same.
    const ignore = () => {};
    held.catch(ignore);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore);
  },
};

export const prayerServices = { wakeLock, newSessionId: randomId };
