import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/src/core/application/prayer/wakeLock';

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

// A browser has no randomUUID on plain HTTP, and this id guards nothing.
const newSessionId = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );

export const prayerServices = { wakeLock, newSessionId };
