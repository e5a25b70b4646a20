// Signs that the typed figures are not a timetable's starting times for this place and date.
import { type CivilDate, MINUTE } from '../calendar/civilDate';
import { RANGES } from '../times/calculation';
import type { TimeName } from '../times/names';
import type { Fit, Sighting } from './fit';

/** How near, in minutes, some method must come once the hour is taken off. */
const NEAR_AN_HOUR = 15;
/** No authority's margin is this many minutes. */
const LATE = 10;

/** Maghrib is prayed at once, so it stays on odd minutes even in a congregation's timetable. */
const isSetByMosque = ({ name }: Sighting) => name !== 'sunrise' && name !== 'maghrib';
const isRound = ({ at }: Sighting) => at % (5 * MINUTE) === 0;

export interface HourOff {
  date: CivilDate;
  direction: 'later' | 'earlier';
}

/** The first date whose times no method comes near as typed, though one does an hour away. */
export function findHourOff(fits: Fit[], sightings: Sighting[]): HourOff | null {
  for (const date of new Set(sightings.map((sighting) => sighting.date))) {
    const typed = sightings.filter((sighting) => sighting.date === date);
    // Congregations are often an hour after the start too.
    if (typed.every((time) => isSetByMosque(time) && isRound(time))) continue;
    // An Asr that is an hour off passes for the other convention, so it counts only on its own.
    const telling = typed.length > 1 ? typed.filter(({ name }) => name !== 'asr') : typed;
    const gapsByFit = fits.map(({ gaps }) =>
      gaps.filter((_, i) => telling.includes(sightings[i]!)),
    );
    const comesWithin = (minutes: number, shift: number) =>
      gapsByFit.some((gaps) => gaps.every((gap) => Math.abs(gap - shift) <= minutes));
    if (comesWithin(RANGES.adjustment.max, 0)) continue;
    if (comesWithin(NEAR_AN_HOUR, 60)) return { date, direction: 'later' };
    if (comesWithin(NEAR_AN_HOUR, -60)) return { date, direction: 'earlier' };
  }
  return null;
}

/**
 * Congregations gather well after a prayer's start, mostly on round minutes. Dhuhr tells most,
 * since methods agree on it; a sunrise that is late too points to another town's timetable.
 */
export function looksLikeCongregation({ gaps }: Fit, sightings: Sighting[]): boolean {
  const typed = sightings.map((sighting, index) => ({ ...sighting, gap: gaps[index]! }));
  const allLate = (name: TimeName) => {
    const times = typed.filter((time) => time.name === name);
    return times.length > 0 && times.every(({ gap }) => gap >= LATE);
  };
  if (allLate('dhuhr') && !allLate('sunrise')) return true;

  const set = typed.filter(isSetByMosque);
  return set.length >= 2 && set.every(isRound) && set.some(({ gap }) => gap >= LATE);
}
