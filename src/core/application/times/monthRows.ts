import {
  addDays,
  isSupportedDate,
  weekdayOf,
  type CivilDate,
} from '../../domain/calendar/civilDate';
import { hijriMonthDates } from '../../domain/calendar/hijri';
import { gregorianMonthDates } from '../../domain/calendar/months';
import { instantAt } from '../../domain/calendar/zones';
import type { Calculation } from '../../domain/times/calculation';
import { computeDay } from '../../domain/times/computeDay';
import type { Site } from '../../domain/times/prayerDay';

export const CALENDARS = ['gregorian', 'hijri'] as const;
export type CalendarName = (typeof CALENDARS)[number];
export type MonthRow = ReturnType<typeof monthRows>[number];

const FRIDAY = 5;
const NOON = 12 * 60;

/** The days of the month that holds `date`. `clockShift` is the minutes that clocks gained overnight. */
export function monthRows(
  date: CivilDate,
  calendar: CalendarName,
  site: Site,
  calculation: Calculation,
) {
  const dates =
    calendar === 'hijri'
      ? hijriMonthDates(date, calculation.hijriOffset)
      : gregorianMonthDates(date);
  const offsetOn = (day: CivilDate) => site.zone.offsetAt(instantAt(day, NOON, site.zone));
  return dates
    .map((day, index) => ({ day, number: index + 1 }))
    .filter(({ day }) => isSupportedDate(day))
    .map(({ day, number }) => ({
      number,
      times: computeDay(day, site, calculation),
      friday: weekdayOf(day) === FRIDAY,
      clockShift: offsetOn(day) - offsetOn(addDays(day, -1)),
    }));
}
