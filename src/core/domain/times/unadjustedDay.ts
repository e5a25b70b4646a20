import { type CivilDate, MINUTE, SECOND } from '../calendar/civilDate';
import { isRamadan } from '../calendar/hijri';
import type { Calculation } from './calculation';
import { afterMaghrib, afternoon, type Daylight, dusk, twilight } from './events';
import type { Method } from './methods';
import { POLAR_FROM, standInFor } from './polar';
import { type Basis, isEstimate, type PrayerDay, type PrayerTime, type Site } from './prayerDay';
import { crossing, EVENING, instantOf, MORNING, sinBelow, skyAt } from './sky';
import { sunAround } from './sun';

/** Refraction and the sun's radius, in degrees. */
const HORIZON_ANGLE = 0.833;

const { ceil, floor, round } = Math;

/** Adds the margin and rounds. The adjustment is only noted: it depends on the other times. */
function timeFrom(
  basis: Basis,
  marginMinutes: number,
  rounding: PrayerTime['rounding'],
  adjustmentAsked: number,
  polar: boolean,
): PrayerTime {
  const marginSeconds = marginMinutes && round(marginMinutes * 60);
  const exact = basis.instant + marginSeconds * SECOND;
  const at =
    (rounding === 'up' ? ceil : rounding === 'down' ? floor : round)(exact / MINUTE) * MINUTE;
  return {
    at,
    exact,
    estimated: polar || isEstimate(basis),
    basis,
    marginSeconds,
    rounding,
    roundingSeconds: (at - exact) / SECOND,
    heldMinutes: 0,
    adjustmentAsked,
    adjustmentApplied: 0,
  };
}

/** Each time on its own: the order across them and the user's adjustments are still to come. */
export function unadjustedDay(
  date: CivilDate,
  meanNoon: number,
  site: Site,
  method: Method,
  calculation: Calculation,
): PrayerDay {
  const elevationAngle = method.horizonDrop?.(site.elevation) ?? 0;
  const angle = HORIZON_ANGLE + elevationAngle;
  const horizon = sinBelow(angle);
  const ownSky = skyAt(sunAround(meanNoon), site.lat);
  const borrowed =
    Math.abs(site.lat) > POLAR_FROM
      ? standInFor(ownSky, date, meanNoon, horizon, calculation.polarRule)
      : null;
  const sky = borrowed ? borrowed.sky : ownSky;
  const day: Daylight = {
    sky,
    date: borrowed?.standIn.rule === 'nearestDay' ? borrowed.standIn.date : date,
    horizon,
    sunrise: crossing(sky, horizon, MORNING)!,
    noon: instantOf(sky, 0),
    sunset: crossing(sky, horizon, EVENING)!,
  };

  const { margins, ishaAngle, maghribAngle } = method;
  const { adjustments } = calculation;
  const rounding = method.rounding === 'nearest' ? 'nearest' : 'up';
  const polar = borrowed !== null;

  let isha = ishaAngle ? twilight(day, EVENING, ishaAngle, method, calculation) : null;
  const maghrib = timeFrom(
    maghribAngle
      ? dusk(day, maghribAngle, isha)
      : { kind: 'horizon', instant: day.sunset, angle, elevationAngle },
    margins.maghrib,
    rounding,
    adjustments.maghrib,
    polar,
  );
  // An interval inherits the doubt of the Maghrib that it counts from.
  const ishaInherits = isha ? polar : maghrib.estimated;
  if (!isha) {
    const ramadan = !!method.ramadanIshaMinutes && isRamadan(date, calculation.hijriOffset);
    const minutes = ramadan ? method.ramadanIshaMinutes : method.ishaMinutes;
    isha = afterMaghrib(day, maghrib.exact, minutes!, ramadan);
  }
  const fajr = twilight(day, MORNING, method.fajrAngle, method, calculation);

  return {
    date,
    sunset: day.sunset,
    polar: borrowed && borrowed.standIn,
    fajr: timeFrom(fajr, margins.fajr, rounding, adjustments.fajr, polar),
    sunrise: timeFrom(
      { kind: 'horizon', instant: day.sunrise, angle, elevationAngle },
      margins.sunrise,
      method.rounding === 'safe' ? 'down' : rounding,
      adjustments.sunrise,
      polar,
    ),
    dhuhr: timeFrom(
      { kind: 'noon', instant: day.noon },
      margins.dhuhr,
      rounding,
      adjustments.dhuhr,
      false,
    ),
    asr: timeFrom(afternoon(day, calculation.asr), margins.asr, rounding, adjustments.asr, polar),
    maghrib,
    isha: timeFrom(isha, margins.isha, rounding, adjustments.isha, ishaInherits),
  };
}
