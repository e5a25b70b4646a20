import { addDays, type CivilDate, DAY, HOUR, MINUTE, SECOND } from '../calendar/civilDate';
import { isRamadan } from '../calendar/hijri';
import { type Calculation, methodOf } from './calculation';
import { afterMaghrib, afternoon, type Daylight, dusk, twilight } from './events';
import type { Method } from './methods';
import { applyAdjustments, holdInOrder, inSequence } from './order';
import { POLAR_FROM, standInFor } from './polar';
import { type Basis, isEstimate, type PrayerDay, type PrayerTime, type Site } from './prayerDay';
import { crossing, EVENING, instantOf, meanNoonOf, MORNING, sinBelow, skyAt } from './sky';
import { sunAround } from './sun';

export type { PrayerDay, PrayerTime, Site } from './prayerDay';

/** Refraction and the sun's radius, in degrees. */
const HORIZON_ANGLE = 0.833;
/** A Fajr or an Isha this far from noon may meet a time of the day beside it, once adjusted. */
const DEEP_IN_NIGHT = 10.5 * HOUR;
/** Beyond this latitude the night's middle strays far from midnight, and any night can be tight. */
const LOPSIDED_FROM = 85;

const ROUND = { up: Math.ceil, down: Math.floor, nearest: Math.round };

/** Adds the margin and rounds. The adjustment is only noted: it depends on the other times. */
function timeFrom(
  basis: Basis,
  marginMinutes: number | undefined,
  rounding: PrayerTime['rounding'],
  adjustmentAsked: number,
  polar: boolean,
): PrayerTime {
  const marginSeconds = marginMinutes ? Math.round(marginMinutes * 60) : 0;
  const exact = basis.instant + marginSeconds * SECOND;
  const at = ROUND[rounding](exact / MINUTE) * MINUTE;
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

function unadjustedDay(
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
  const { standard, hanafi } = afternoon(day);
  const isHanafi = calculation.asr === 'hanafi';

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
    asr: timeFrom(isHanafi ? hanafi : standard, margins.asr, rounding, adjustments.asr, polar),
    otherAsr: timeFrom(isHanafi ? standard : hanafi, margins.asr, rounding, adjustments.asr, polar),
    maghrib,
    isha: timeFrom(isha, margins.isha, rounding, adjustments.isha, ishaInherits),
  };
}

/** The six times of a place's civil date, always in order, with how each was reached. */
export function computeDay(date: CivilDate, site: Site, calculation: Calculation): PrayerDay {
  const method = methodOf(calculation);
  const meanNoon = meanNoonOf(date, site);
  const day = unadjustedDay(date, meanNoon, site, method, calculation);

  let times = inSequence(day, calculation.asr);
  const noon = day.dhuhr.basis.instant;
  if (
    day.isha.at - noon > DEEP_IN_NIGHT ||
    noon - day.fajr.at > DEEP_IN_NIGHT ||
    Math.abs(site.lat) > LOPSIDED_FROM
  ) {
    const beside = (days: number) =>
      inSequence(
        unadjustedDay(addDays(date, days), meanNoon + days * DAY, site, method, calculation),
        calculation.asr,
      );
    times = beside(-1).concat(times, beside(1));
  }
  holdInOrder(times);
  applyAdjustments(times);
  return day;
}
