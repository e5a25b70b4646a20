import { addDays, type CivilDate, DAY } from '../calendar/civilDate';
import type { PolarRule } from './calculation';
import type { StandIn } from './prayerDay';
import { type Sky, skyAt } from './sky';
import { RADIAN, sinDeclination, sunAround, type SunDay } from './sun';

/** No day or night is under two hours nearer to the equator, even from the highest mountain. */
export const POLAR_FROM = 60;
const ONE_HOUR = 15 * RADIAN;
/** The most that `lastOrdinaryLatitude` moves from one day to the next, in degrees. */
const DAILY_SHIFT = 0.42;
const HALF_YEAR = 183;

/** The latitude at which the sun has an altitude at an hour angle. The first two are sines. */
function latitudeWhere(declination: number, altitude: number, hourAngle: number): number {
  const across = Math.sqrt(1 - declination * declination) * Math.cos(hourAngle);
  const reach = Math.hypot(declination, across);
  return (Math.atan2(declination, across) + Math.acos(altitude / reach)) / RADIAN;
}

/** How far towards a pole (1 north, −1 south) the day and both nights beside it last two hours. */
function lastOrdinaryLatitude(sun: SunDay, pole: number, horizon: number): number {
  return Math.min(
    latitudeWhere(pole * sun.sine, horizon, ONE_HOUR),
    // A night is the day of the point opposite the sun.
    latitudeWhere(-pole * sinDeclination(sun, -Math.PI), -horizon, ONE_HOUR),
    latitudeWhere(-pole * sinDeclination(sun, Math.PI), -horizon, ONE_HOUR),
    // Within a degree of a pole, two hours of day can lie almost wholly on one side of noon.
    latitudeWhere(pole * sun.sine - Math.abs(sun.slope) * (ONE_HOUR / 2), horizon, ONE_HOUR / 2),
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
