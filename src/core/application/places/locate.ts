import { HOUR } from '../../domain/calendar/civilDate';
import type { Place } from '../../domain/places/place';
import { distanceKm } from '../../domain/places/point';
import { withDeadline } from './deadline';
import { spotAt, type Naming, type Spot } from './naming';
import { FIX_TIMEOUT_MS, type NoFix, type PositionSource } from './sources';

const STALE_AFTER_MS = 6 * HOUR;
const MOVED_KM = 5;

/** Where the user is, asking for permission if need be. Never rejects. */
export async function locateUser(position: PositionSource, naming: Naming): Promise<Spot | NoFix> {
  const fix = await position.fix('asking');
  if (typeof fix === 'string') return fix;
  return withDeadline(spotAt(fix, naming), FIX_TIMEOUT_MS).catch(() => 'timeout' as const);
}

/** Where the user has gone since a GPS place was saved, if that is both long ago and far away. */
export async function followUser(
  place: Place,
  now: number,
  position: PositionSource,
  naming: Naming,
): Promise<Spot | undefined> {
  // A date in the future comes from a clock that was wrong, and must not stop the refresh.
  if (place.source !== 'gps' || Math.abs(now - place.updatedAt) <= STALE_AFTER_MS) return undefined;
  const fix = await position.fix('quiet');
  if (typeof fix === 'string') return undefined;
  // An approximate fix can wander for kilometres while the phone lies still.
  if (distanceKm(place, fix) <= Math.max(MOVED_KM, fix.accuracyKm)) return undefined;
  return spotAt(fix, naming);
}
