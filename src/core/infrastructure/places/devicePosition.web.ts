import {
  FIX_MAX_AGE_MS,
  FIX_TIMEOUT_MS,
  type Fix,
  type NoFix,
  type PositionSource,
} from '@/src/core/application/places/sources';

import { toFix } from './toFix';

/** By `GeolocationPositionError.code`. */
const FAILURES: Record<number, NoFix> = { 1: 'denied', 2: 'off' };

// The browser is asked directly: expo-location's permission request waits for a fix with no timeout.
async function findPosition(asking: boolean): Promise<Fix | NoFix> {
  if (!asking) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'granted') return 'denied';
  }
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(toFix(position)),
      (error) => resolve(FAILURES[error.code] ?? 'timeout'),
      { timeout: FIX_TIMEOUT_MS, maximumAge: FIX_MAX_AGE_MS },
    ),
  );
}

export const devicePosition: PositionSource = {
  fix: (mode) => findPosition(mode === 'asking').catch(() => 'off' as const),
};
