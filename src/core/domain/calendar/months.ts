import { addDays, type CivilDate, daysBetween, utcDateOf } from './civilDate';

/** The first day of the Gregorian month that lies `months` from the one that holds `date`. */
export function monthStart(date: CivilDate, months = 0): CivilDate {
  const day = new Date(date);
  return utcDateOf(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + months));
}

export function gregorianMonthDates(date: CivilDate): CivilDate[] {
  const first = monthStart(date);
  return Array.from({ length: daysBetween(first, monthStart(date, 1)) }, (_, days) =>
    addDays(first, days),
  );
}

export const dayOfMonth = (date: CivilDate) => Number(date.slice(8));
