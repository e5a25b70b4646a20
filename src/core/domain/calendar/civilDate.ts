/** A date on the wall calendar of some place, as 'YYYY-MM-DD'. */
export type CivilDate = string;

export const SECOND = 1000;
export const MINUTE = 60_000;
export const HOUR = 3_600_000;
export const DAY = 86_400_000;

export const FIRST_DATE: CivilDate = '2000-01-01';
export const LAST_DATE: CivilDate = '2076-12-31';

/** The date that a UTC clock shows at an instant. */
export const utcDateOf = (instant: number): CivilDate =>
  new Date(instant).toISOString().slice(0, 10);

export const addDays = (date: CivilDate, days: number): CivilDate =>
  utcDateOf(Date.parse(date) + days * DAY);

/** Positive when `to` is the later date. */
export const daysBetween = (from: CivilDate, to: CivilDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY;

/** 0 is Sunday. */
export const weekdayOf = (date: CivilDate): number => new Date(date).getUTCDay();

/** Whether the text is a date that exists, from 2000 to 2076. */
export function isSupportedDate(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || text < FIRST_DATE || text > LAST_DATE) return false;
  const midnight = Date.parse(text);
  return !Number.isNaN(midnight) && utcDateOf(midnight) === text;
}
