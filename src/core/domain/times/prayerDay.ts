// What the engine answers. Instants are epoch milliseconds on a whole second, so that figures shown
// to the second add up exactly. Angles are degrees below the horizon.
import type { CivilDate } from '../calendar/civilDate';
import type { Zone } from '../calendar/zones';
import type { HighLatRule } from './calculation';
import type { TimeName } from './names';

export interface Site {
  lat: number;
  lon: number;
  /** Metres. */
  elevation: number;
  zone: Zone;
}

/** `instant` = `from` + `seconds`, which are negative for Fajr. */
export interface Counted {
  instant: number;
  from: number;
  seconds: number;
}

/** `seconds` is `share` × `spanSeconds` to the nearest second, apart from its sign. */
export interface Shared extends Counted {
  share: number;
  spanSeconds: number;
}

/** The event, or the estimate, that a time starts from. */
export type Basis =
  /** The sun's centre is `angle` below the horizon. */
  | { kind: 'angle'; instant: number; angle: number }
  /** Sunrise or sunset: `angle` is 0.833 plus `elevationAngle`, which most methods leave at 0. */
  | { kind: 'horizon'; instant: number; angle: number; elevationAngle: number }
  | { kind: 'noon'; instant: number }
  /** A shadow is `heights` times its object plus the `noonShadow`, also in heights. */
  | { kind: 'shadow'; instant: number; heights: 1 | 2; noonShadow: number }
  /** Isha, from Maghrib with its margin. `ramadan` is set where that lengthened the interval. */
  | ({ kind: 'interval'; ramadan: boolean } & Counted)
  /** The Moonsighting Committee's minutes from sunrise or sunset. */
  | ({ kind: 'seasonal' } & Counted)
  /** Estimate: its seventh of the night from sunrise or sunset, beyond 55°. */
  | ({ kind: 'seasonalSeventh' } & Shared)
  /**
   * Estimate: the high-latitude rule's share of the night from sunrise or sunset. `trueInstant` is
   * null where `angle` is never reached; otherwise the short-night switch set it aside.
   */
  | ({ kind: 'nightShare'; rule: HighLatRule; angle: number; trueInstant: number | null } & Shared)
  /** Estimate: Asr as a share of the time from noon to sunset, the sun being too low. */
  | ({ kind: 'lowSun' } & Shared)
  /** Estimate: Maghrib half way from sunset to Isha (to the night's middle, for an interval Isha). */
  | ({ kind: 'beforeIsha'; angle: number } & Shared)
  /** Estimate: an Isha of `minutes` after Maghrib, stopped half way from sunset to sunrise. */
  | ({ kind: 'halfNight'; minutes: number } & Shared);

/** Every estimate, and nothing else, is a share of some span. */
export const isEstimate = (basis: Basis): boolean => 'share' in basis;

/** Whose sun stands in where the day or a night beside it is under two hours. */
export type StandIn =
  { rule: 'nearestLatitude'; lat: number } | { rule: 'nearestDay'; date: CivilDate };

/** `at` = `basis.instant` + `marginSeconds` + `roundingSeconds` + `heldMinutes` + `adjustmentApplied`. */
export interface PrayerTime {
  /** The instant shown, on a whole minute. */
  at: number;
  /** `at` without its rounding. */
  exact: number;
  estimated: boolean;
  basis: Basis;
  marginSeconds: number;
  rounding: 'up' | 'down' | 'nearest';
  roundingSeconds: number;
  /** Negative where the time would pass the one after it, as Isha can the next Fajr. Mostly 0. */
  heldMinutes: number;
  /** The user's minutes. */
  adjustmentAsked: number;
  /** Nearer to 0 than asked where two times would change places. */
  adjustmentApplied: number;
}

export interface PrayerDay extends Record<TimeName, PrayerTime> {
  date: CivilDate;
  /** Without margin or rounding. */
  sunset: number;
  /** Set on a polar day, when every basis but Dhuhr's comes from the stand-in. */
  polar: StandIn | null;
}
