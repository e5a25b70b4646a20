import * as Location from 'expo-location';

import { withDeadline } from '@/src/core/application/places/deadline';
import {
  FIX_MAX_AGE_MS,
  FIX_TIMEOUT_MS,
  type PositionSource,
} from '@/src/core/application/places/sources';

import { toFix } from './toFix';

async function findPosition(asking: boolean) {
  // First, since iOS reports services that are off as a refused permission.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { granted } = await (asking
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return 'denied';

  // The call has no timeout of its own, and can hang on both systems.
  const current = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: asking,
  });
  const position = await withDeadline(current, FIX_TIMEOUT_MS).catch(() =>
    Location.getLastKnownPositionAsync({ maxAge: FIX_MAX_AGE_MS }),
  );
  return position ? toFix(position) : 'timeout';
}

export const devicePosition: PositionSource = {
  fix: (mode) => findPosition(mode === 'asking').catch(() => 'timeout' as const),
};
