// The event, or the estimate, behind Fajr, Asr, Maghrib and Isha.
import { type CivilDate, HOUR, MINUTE, SECOND } from '../calendar/civilDate';
import type { Calculation, HighLatRule } from './calculation';
import type { AsrConvention, Method } from './methods';
import type { Basis, Counted, Shared } from './prayerDay';
import { seasonalMinutes, SEVENTH_FROM } from './seasonal';
import {
  carefulCrossing,
  crossing,
  EVENING,
  instantOf,
  MORNING,
  type Side,
  sinBelow,
  type Sky,
} from './sky';
import { TURN } from './sun';

/** A day on which the sun rises and sets: the place's own, or a polar day's stand-in. */
export interface Daylight {
  sky: Sky;
  date: CivilDate;
  /** The sine of the sun's altitude at sunrise and sunset. */
  horizon: number;
  sunrise: number;
  noon: number;
  sunset: number;
}

const { abs, sqrt } = Math;

const ASR_CLEARANCE = 10 * MINUTE;
/** The sine of a quarter degree. Near a pole, a lower sun gives both Asrs in the same minute. */
const LOWEST_NOON = 0.0044;
/** Enough for Maghrib to stay before Isha once both are rounded. */
const MAGHRIB_CLEARANCE = 2 * MINUTE;

/** No night reaches its middle this soon after noon, however uneven it is. */
const SAFELY_EVENING = 9 * HOUR;

const NIGHT_SHARES: Record<HighLatRule, (angle: number) => number> = {
  middleOfNight: () => 1 / 2,
  seventhOfNight: () => 1 / 7,
  angleBased: (angle) => angle / 60,
};

function counted(from: number, side: Side, milliseconds: number): Counted {
  const seconds = side * Math.round(milliseconds / SECOND);
  return { instant: from + seconds * SECOND, from, seconds };
}

function shared(from: number, side: Side, span: number, share: number): Shared {
  const { instant, seconds } = counted(from, side, span * share);
  return { instant, from, seconds, share, spanSeconds: span / SECOND };
}

/** A share of the night before the day, back from sunrise, or of the one after, on from sunset. */
function intoNight({ sky, horizon, sunrise, sunset }: Daylight, side: Side, share: number): Shared {
  const edge = side === MORNING ? sunrise : sunset;
  // Beside a day without sun, the night runs to that day's noon.
  const farEdge = carefulCrossing(sky, horizon, -side as Side, side) ?? instantOf(sky, side * TURN);
  return shared(edge, side, abs(farEdge - edge), share);
}

function seasonalTwilight(day: Daylight, side: Side, angle: number): Basis {
  const { sky } = day;
  const edge = side === MORNING ? day.sunrise : day.sunset;
  const seasonal = counted(edge, side, seasonalMinutes(day.date, sky.lat, side) * MINUTE);
  if (abs(sky.lat) > SEVENTH_FROM) {
    const seventh = intoNight(day, side, 1 / 7);
    if (side * seventh.instant < side * seasonal.instant) {
      return { kind: 'seasonalSeventh', ...seventh };
    }
  } else {
    const instant = crossing(sky, sinBelow(angle), side);
    if (instant !== null && side * instant < side * seasonal.instant) {
      return { kind: 'angle', instant, angle };
    }
  }
  return { kind: 'seasonal', ...seasonal };
}

/** Fajr, or an Isha that has an angle. */
export function twilight(
  day: Daylight,
  side: Side,
  angle: number,
  method: Method,
  { highLatRule: rule, limitShortNights }: Calculation,
): Basis {
  if (method.seasonal) return seasonalTwilight(day, side, angle);
  const instant = crossing(day.sky, sinBelow(angle), side);
  if (instant !== null && !limitShortNights) return { kind: 'angle', instant, angle };
  const limit = intoNight(day, side, NIGHT_SHARES[rule](angle));
  if (instant !== null && side * instant <= side * limit.instant) {
    return { kind: 'angle', instant, angle };
  }
  return { kind: 'nightShare', rule, angle, trueInstant: instant, ...limit };
}

function shadow(day: Daylight, heights: 1 | 2, noonShadow: number): Basis | null {
  const length = heights + noonShadow;
  const instant = crossing(day.sky, 1 / sqrt(1 + length * length), EVENING);
  if (instant === null) return null;
  const clear = instant >= day.noon + ASR_CLEARANCE && instant <= day.sunset - ASR_CLEARANCE;
  return clear ? { kind: 'shadow', instant, heights, noonShadow } : null;
}

export function afternoon(day: Daylight, convention: AsrConvention): Basis {
  const { noon, sunset } = day;
  const hanafi = convention === 'hanafi';
  const high = day.sky.lift + day.sky.swing;
  const noonShadow = sqrt(abs(1 - high * high)) / high;
  // Where the standard Asr is estimated the Hanafi one is too, or it could come first.
  const standard = high > LOWEST_NOON && shadow(day, 1, noonShadow);
  const chosen = standard && (hanafi ? shadow(day, 2, noonShadow) : standard);
  return (
    chosen || { kind: 'lowSun', ...shared(noon, EVENING, sunset - noon, hanafi ? 2 / 3 : 1 / 2) }
  );
}

/** A Maghrib that has an angle. `isha` is null where Isha counts from this Maghrib. */
export function dusk(day: Daylight, angle: number, isha: Basis | null): Basis {
  const latest = (isha ?? intoNight(day, EVENING, 1 / 2)).instant;
  const instant = crossing(day.sky, sinBelow(angle), EVENING);
  if (instant !== null && instant <= latest - MAGHRIB_CLEARANCE) {
    return { kind: 'angle', instant, angle };
  }
  return { kind: 'beforeIsha', angle, ...shared(day.sunset, EVENING, latest - day.sunset, 1 / 2) };
}

/** An Isha that comes so many minutes after Maghrib. */
export function afterMaghrib(
  day: Daylight,
  maghrib: number,
  minutes: number,
  ramadan: boolean,
): Basis {
  const instant = maghrib + minutes * MINUTE;
  if (instant - day.noon > SAFELY_EVENING) {
    const middle = intoNight(day, EVENING, 1 / 2);
    if (instant > middle.instant) return { kind: 'halfNight', minutes, ...middle };
  }
  return { kind: 'interval', instant, from: maghrib, seconds: minutes * 60, ramadan };
}
