import { addDays, type CivilDate } from '@/src/core/domain/calendar/civilDate';
import { wallClock } from '@/src/core/domain/calendar/zones';
import type { Calculation } from '@/src/core/domain/times/calculation';
import { computeDay, type PrayerDay, type Site } from '@/src/core/domain/times/computeDay';
import { PRAYER_NAMES, type PrayerName } from '@/src/core/domain/times/names';
import { meanNoonOf } from '@/src/core/domain/times/sky';

const CACHED_DAYS = 30;
const cache = new Map<string, PrayerDay>();

/** `computeDay`, with the 30 days last asked for kept. Callers share the answer: never change it. */
export function dayOf(date: CivilDate, site: Site, calculation: Calculation): PrayerDay {
  // The zone counts only through the noon that it picks, whatever its name or its source.
  const key = JSON.stringify([date, meanNoonOf(date, site), site.lat, site.elevation, calculation]);
  const day = cache.get(key) ?? computeDay(date, site, calculation);
  cache.delete(key);
  cache.set(key, day);
  if (cache.size > CACHED_DAYS) cache.delete(cache.keys().next().value!);
  return day;
}

export interface UpcomingPrayer {
  name: PrayerName;
  at: number;
  /** The date whose prayer it is: yesterday, for an Isha after midnight. */
  date: CivilDate;
}

/** The first of the five prayers that lies after an instant. */
export function nextPrayer(now: number, site: Site, calculation: Calculation): UpcomingPrayer {
  for (let date = addDays(wallClock(now, site.zone).date, -1); ; date = addDays(date, 1)) {
    const day = dayOf(date, site, calculation);
    const name = PRAYER_NAMES.find((prayer) => day[prayer].at > now);
    if (name) return { name, at: day[name].at, date };
  }
}
