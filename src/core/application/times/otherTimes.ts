import { addDays, type CivilDate, MINUTE } from '@/src/core/domain/calendar/civilDate';
import { wallClock } from '@/src/core/domain/calendar/zones';
import type { Calculation } from '@/src/core/domain/times/calculation';
import { OTHER_ASR } from '@/src/core/domain/times/methods';
import type { PrayerName } from '@/src/core/domain/times/names';
import type { Site } from '@/src/core/domain/times/prayerDay';
import { dayOf } from './timetable';

export const OTHER_TIME_NAMES = [
  'imsak',
  'duha',
  'otherAsr',
  'middleOfNight',
  'lastThird',
] as const;
export type OtherTimeName = (typeof OTHER_TIME_NAMES)[number];

interface OtherTime {
  at: number;
  /** Whether it follows from an estimated time. */
  estimated: boolean;
}

const IMSAK_BEFORE_FAJR = 10 * MINUTE;
const DUHA_AFTER_SUNRISE = 20 * MINUTE;

const minuteBefore = (instant: number) => Math.floor(instant / MINUTE) * MINUTE;
const minuteAfter = (instant: number) => Math.ceil(instant / MINUTE) * MINUTE;

/** The night from a date's Maghrib to the next Fajr. A deadline rounds down and a start up. */
function nightAfter(date: CivilDate, site: Site, calculation: Calculation) {
  const { maghrib } = dayOf(date, site, calculation);
  const { fajr } = dayOf(addDays(date, 1), site, calculation);
  const length = fajr.at - maghrib.at;
  const estimated = maghrib.estimated || fajr.estimated;
  return {
    middleOfNight: { at: minuteBefore(maghrib.at + length / 2), estimated },
    lastThird: { at: minuteAfter(fajr.at - length / 3), estimated },
  };
}

/**
 * A date's optional times, from its times as shown. The night is the one after the date, unless
 * `now` falls on that date before its Fajr: then it is the night in progress. `nightOf` is the date
 * on whose evening that night begins.
 */
export function otherTimes(
  date: CivilDate,
  site: Site,
  calculation: Calculation,
  now?: number,
): Record<OtherTimeName, OtherTime> & { nightOf: CivilDate } {
  const { fajr, sunrise } = dayOf(date, site, calculation);
  const inProgress = now !== undefined && now < fajr.at && wallClock(now, site.zone).date === date;
  const nightOf = inProgress ? addDays(date, -1) : date;
  return {
    imsak: { at: fajr.at - IMSAK_BEFORE_FAJR, estimated: fajr.estimated },
    duha: { at: sunrise.at + DUHA_AFTER_SUNRISE, estimated: sunrise.estimated },
    otherAsr: dayOf(date, site, { ...calculation, asr: OTHER_ASR[calculation.asr] }).asr,
    ...nightAfter(nightOf, site, calculation),
    nightOf,
  };
}

interface WindowEnd {
  at: number;
  /** What closes the window. 'fajr' is the next day's. */
  by: 'sunrise' | 'asr' | 'sunset' | 'isha' | 'fajr';
  /** For Isha, the middle of the night, where Isha begins before it. */
  bestBefore?: number;
}

/** When a prayer's time runs out. Asr's ends at sunset itself, not at a Maghrib with a margin. */
export function windowEnd(
  prayer: PrayerName,
  date: CivilDate,
  site: Site,
  calculation: Calculation,
): WindowEnd {
  const day = dayOf(date, site, calculation);
  if (prayer === 'asr') return { at: minuteBefore(day.sunset), by: 'sunset' };
  if (prayer !== 'isha') {
    const by = ({ fajr: 'sunrise', dhuhr: 'asr', maghrib: 'isha' } as const)[prayer];
    return { at: day[by].at, by };
  }
  const middle = nightAfter(date, site, calculation).middleOfNight.at;
  return {
    at: dayOf(addDays(date, 1), site, calculation).fajr.at,
    by: 'fajr',
    bestBefore: middle > day.isha.at ? middle : undefined,
  };
}
