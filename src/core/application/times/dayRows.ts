import type { CivilDate } from '../../domain/calendar/civilDate';
import { isRamadan } from '../../domain/calendar/hijri';
import type { Calculation } from '../../domain/times/calculation';
import { TIME_NAMES, type TimeName } from '../../domain/times/names';
import type { Site } from '../../domain/times/prayerDay';
import { OTHER_TIME_NAMES, otherTimes, type OtherTimeName } from './otherTimes';
import { dayOf } from './timetable';

export type DayRow = { at: number; estimated: boolean } & (
  { main: true; name: TimeName } | { main: false; name: OtherTimeName }
);

/** A date's six times and the chosen optional ones, in order. Ramadan always has Imsak. */
export function dayRows(
  date: CivilDate,
  site: Site,
  calculation: Calculation,
  chosen: readonly OtherTimeName[],
  now: number,
): DayRow[] {
  const day = dayOf(date, site, calculation);
  const rows: DayRow[] = TIME_NAMES.map((name) => ({
    main: true,
    name,
    at: day[name].at,
    estimated: day[name].estimated,
  }));
  const shown = OTHER_TIME_NAMES.filter(
    (name) =>
      chosen.includes(name) || (name === 'imsak' && isRamadan(date, calculation.hijriOffset)),
  );
  if (!shown.length) return rows;
  const others = otherTimes(date, site, calculation, now);
  for (const name of shown)
    rows.push({ main: false, name, at: others[name].at, estimated: others[name].estimated });
  return rows.sort((a, b) => a.at - b.at);
}
