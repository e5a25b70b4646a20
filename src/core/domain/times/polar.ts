import { addDays, type CivilDate, DAY } from '../calendar/civilDate';
import type { PolarRule } from './calculation';
import type { StandIn } from './prayerDay';
import { type Sky, skyAt } from './sky';
import { RADIAN, sinDeclination, sunAround, type SunDay } from './sun';

/** No day or night is under two hours nearer to the equator, even from the highest mountain. */
export const POLAR_FROM = 60;
const COS_ONE_HOUR = Math.cos(15 * RADIAN);
/** The most that `lastOrdinaryLatitude` moves from one day to the next, in degrees. */
const DAILY_SHIFT = 0.42;
const HALF_YEAR = 183;

/** The latitude at which the sun stands at an altitude an hour from noon. Both are sines. */
function latitudeOfTwoHours(declination: number, altitude: number): number {
  const across = Math.sqrt(1 - declination * declination) * COS_ONE_HOUR;
  const reach = Math.hypot(declination, across);
  return (Math.atan2(declination, across) + Math.acos(altitude / reach)) / RADIAN;
}

/** How far towards a pole (1 north, −1 south) the day and both nights beside it last two hours. */
function lastOrdinaryLatitude(sun: SunDay, pole: number, horizon: number): number {
  // A night is the day of the point opposite the sun.
  return Math.min(
    latitudeOfTwoHours(pole * sun.sine, horizon),
    latitudeOfTwoHours(-pole * sinDeclination(sun, -Math.PI), -horizon),
    latitudeOfTwoHours(-pole * sinDeclination(sun, Math.PI), -horizon),
  );
}

/** Days to the nearest date with an ordinary day and nights, or null if the year has none. */
function daysToOrdinary(meanNoon: number, lat: number, horizon: number): number | null {
  const excess = (days: number) =>
    Math.abs(lat) - lastOrdinaryLatitude(sunAround(meanNoon + days * DAY), Math.sign(lat), horizon);
  for (let days = 1; days <= HALF_YEAR;) {
    const before = excess(-days);
    if (before <= 0) return -days;
    const after = excess(days);
    if (after <= 0) return days;
    days += Math.ceil(Math.min(before, after) / DAILY_SHIFT);
  }
  return null;
}

/**
 * The sky that stands in on a polar day, with the true noon; null on any other day.
 * `horizon` is the sine of the altitude of sunrise and sunset.
 */
export function standInFor(
  { sun, lat }: Sky,
  date: CivilDate,
  meanNoon: number,
  horizon: number,
  rule: PolarRule,
): { sky: Sky; standIn: StandIn } | null {
  const pole = Math.sign(lat);
  const last = lastOrdinaryLatitude(sun, pole, horizon);
  if (Math.abs(lat) <= last) return null;

  const days = rule === 'nearestDay' ? daysToOrdinary(meanNoon, lat, horizon) : null;
  if (days === null) {
    return { sky: skyAt(sun, pole * last), standIn: { rule: 'nearestLatitude', lat: pole * last } };
  }
  return {
    sky: skyAt({ ...sunAround(meanNoon + days * DAY), noon: sun.noon }, lat),
    standIn: { rule: 'nearestDay', date: addDays(date, days) },
  };
}
