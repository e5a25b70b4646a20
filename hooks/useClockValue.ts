import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let foreground: NativeEventSubscription | undefined;

function waitForNextSecond() {
  clearTimeout(timer);
  timer = setTimeout(tick, 1000 - (Date.now() % 1000));
}

// Looking every second, and not at a planned moment, also catches a clock that was set by hand.
function tick() {
  waitForNextSecond();
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  if (!listeners.size) {
    waitForNextSecond();
    foreground = AppState.addEventListener('change', tick);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size) return;
    clearTimeout(timer);
    foreground?.remove();
  };
}

/** A value that follows the clock. The component redraws only when the value changes. */
export function useClockValue<T extends string | number | boolean | undefined>(
  at: (now: number) => T,
): T {
  const { clock } = useServices();
  return useSyncExternalStore(subscribe, () => at(clock.now()));
}
