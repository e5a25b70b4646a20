import { addDays, type CivilDate, DAY, MINUTE } from '../calendar/civilDate';
import { type Calculation, methodOf, RANGES } from './calculation';
import { OTHER_ASR } from './methods';
import { applyAdjustments, holdInOrder } from './order';
import type { PrayerDay, PrayerTime, Site } from './prayerDay';
import { meanNoonOf } from './sky';
import { RADIAN } from './sun';
import { unadjustedDay } from './unadjustedDay';

export type { PrayerDay, PrayerTime, Site } from './prayerDay';

/** How far margins and an uneven night can carry Isha or Fajr past midnight, at the equator. */
const MIDNIGHT_SLACK = 10 * MINUTE;
const HALF_DAY = DAY / 2;
const TWO_ADJUSTMENTS = 2 * RANGES.adjustment.max * MINUTE;

/** Whether the day's Fajr or Isha could meet a time of the day beside it. */
function reachesMidnight({ fajr, dhuhr, isha }: PrayerDay, lat: number, adjusted: boolean) {
  const noon = dhuhr.basis.instant;
  // Nights grow more uneven towards a pole, where any of them can be tight.
  const safe = HALF_DAY - MIDNIGHT_SLACK / Math.cos(lat * RADIAN);
  if (!adjusted) return isha.at - noon > safe;
  return Math.max(isha.at - noon, noon - fajr.at) > safe - TWO_ADJUSTMENTS;
}

const hasAdjustments = ({ fajr, sunrise, dhuhr, asr, maghrib, isha }: Calculation['adjustments']) =>
  (fajr || sunrise || dhuhr || asr || maghrib || isha) !== 0;

/** Puts a day's times in order and adjusts them. On a `tight` night the days beside it take part. */
function settle(day: PrayerDay, tight: boolean, site: Site, calculation: Calculation) {
  const method = methodOf(calculation);
  const meanNoon = meanNoonOf(day.date, site);
  const adjusted = hasAdjustments(calculation.adjustments);
  const other = { ...calculation, asr: OTHER_ASR[calculation.asr] };

  const timesOn = (days: number): PrayerTime[] => {
    const date = days ? addDays(day.date, days) : day.date;
    const by = (settings: Calculation) =>
      unadjustedDay(date, meanNoon + days * DAY, site, method, settings);
    const { fajr, sunrise, dhuhr, asr, maghrib, isha } = days ? by(calculation) : day;
    // Adjustments leave room for both Asrs, so that choosing one moves no other time.
    const asrs = adjusted ? [asr, by(other).asr].sort((a, b) => a.at - b.at) : [asr];
    return [fajr, sunrise, dhuhr, ...asrs, maghrib, isha];
  };

  const today = timesOn(0);
  // Only an adjustment can bring Fajr up against the Isha before it: otherwise Isha gives way.
  const times = (tight && adjusted ? timesOn(-1) : []).concat(today, tight ? timesOn(1) : []);
  holdInOrder(times, today.length);
  if (adjusted) applyAdjustments(times, today.length);
}

/** The six times of a place's civil date, always in order, with how each was reached. */
export function computeDay(date: CivilDate, site: Site, calculation: Calculation): PrayerDay {
  const day = unadjustedDay(date, meanNoonOf(date, site), site, methodOf(calculation), calculation);
  const adjusted = hasAdjustments(calculation.adjustments);
  const tight = reachesMidnight(day, site.lat, adjusted);
  // Away from midnight, only an adjustment can disturb the order.
  if (tight || adjusted) settle(day, tight, site, calculation);
  return day;
}
