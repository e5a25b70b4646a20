import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import { addDays, type CivilDate, DAY } from './civilDate';

export interface HijriDate {
  year: number;
  /** 1 is Muharram. */
  month: number;
  day: number;
}

const RAMADAN = 9;

/** The Umm al-Qura date of a civil day. `offset` shifts the day first, by −2 to +2. */
export function hijriOf(date: CivilDate, offset: number): HijriDate {
  const shifted = new Date(Date.parse(date) + offset * DAY);
  return gregorianToHijri({
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
  });
}

/** The 29 or 30 civil dates of the Hijri month that holds a date. */
export function hijriMonthDates(date: CivilDate, offset: number): CivilDate[] {
  const first = addDays(date, 1 - hijriOf(date, offset).day);
  const length = hijriOf(addDays(first, 29), offset).day === 30 ? 30 : 29;
  return Array.from({ length }, (_, index) => addDays(first, index));
}

export const isRamadan = (date: CivilDate, offset: number): boolean =>
  hijriOf(date, offset).month === RAMADAN;
