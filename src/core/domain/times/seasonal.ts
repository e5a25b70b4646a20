// The Moonsighting Committee's twilight (K. Shaukat, Fajr and Isha, 2015).
import { type CivilDate, DAY } from '../calendar/civilDate';
import { MORNING, type Side } from './sky';

/** Beyond this latitude a seventh of the night bounds the seasonal time, in place of the angle. */
export const SEVENTH_FROM = 55;

const KNOT_DAYS = [0, 91, 137, 183, 229, 275, 366];
const FAJR_FACTORS = [28.65, 19.44, 32.74, 48.1, 32.74, 19.44, 28.65];
const ISHA_FACTORS = [25.6, 2.05, -9.21, 6.14, -9.21, 2.05, 25.6];

function daysSinceMidwinter(date: CivilDate, lat: number): number {
  const today = Date.parse(date);
  const year = Number(date.slice(0, 4));
  const month = lat < 0 ? 5 : 11;
  const thisYears = Date.UTC(year, month, 21);
  return (today - (today < thisYears ? Date.UTC(year - 1, month, 21) : thisYears)) / DAY;
}

/** Minutes from Fajr to sunrise, or from sunset to Isha. */
export function seasonalMinutes(date: CivilDate, lat: number, side: Side): number {
  const factors = side === MORNING ? FAJR_FACTORS : ISHA_FACTORS;
  const day = daysSinceMidwinter(date, lat);
  let knot = 0;
  while (KNOT_DAYS[knot + 1]! <= day) knot++;
  const along = (day - KNOT_DAYS[knot]!) / (KNOT_DAYS[knot + 1]! - KNOT_DAYS[knot]!);
  const factor = factors[knot]! + along * (factors[knot + 1]! - factors[knot]!);
  return 75 + (factor * Math.abs(lat)) / 55;
}
