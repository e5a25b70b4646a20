import { type CivilDate, DAY, HOUR, MINUTE, SECOND } from '../calendar/civilDate';
import type { Site } from './prayerDay';
import { RADIAN, sinDeclination, type SunDay, TURN } from './sun';

/** One day's sun as seen from a latitude. */
export interface Sky {
  sun: SunDay;
  lat: number;
  sinLat: number;
  cosLat: number;
}

/** Before noon or after it. */
export type Side = -1 | 1;
export const MORNING = -1;
export const EVENING = 1;

const { abs, acos, cos, round, sin, sqrt, PI } = Math;
/** About 0.03 s of hour angle. */
const PRECISION = 2e-6;

export const skyAt = (sun: SunDay, lat: number): Sky => ({
  sun,
  lat,
  sinLat: sin(lat * RADIAN),
  cosLat: cos(lat * RADIAN),
});

/** The meridian's mean noon that lies nearest to 12:00 on the place's own clocks. */
export function meanNoonOf(date: CivilDate, { lon, zone }: Site): number {
  const utcNoon = Date.parse(date) + 12 * HOUR;
  const meanNoon = utcNoon - lon * 4 * MINUTE;
  const clockNoon = utcNoon - zone.offsetAt(meanNoon) * MINUTE;
  return meanNoon + round((clockNoon - meanNoon) / DAY) * DAY;
}

export const instantOf = ({ sun }: Sky, hourAngle: number): number =>
  round((sun.noon + hourAngle * sun.msPerRadian) / SECOND) * SECOND;

/** The sine of the geocentric altitude of the sun's centre. */
export function sinAltitude(sky: Sky, hourAngle: number): number {
  const sine = sinDeclination(sky.sun, hourAngle);
  return sky.sinLat * sine + sky.cosLat * sqrt(1 - sine * sine) * cos(hourAngle);
}

/**
 * The instant at which the sun passes an altitude, given by its sine, or null if it does not.
 * `days` picks the day before (−1) or after (1).
 */
export function crossing(sky: Sky, target: number, side: Side, days = 0): number | null {
  const { sun, sinLat, cosLat } = sky;
  const transit = days * TURN;
  let hourAngle = transit;
  let lastStep = 0;
  // Each pass takes the declination at the last answer. Two are nearly always enough.
  for (let pass = 0; pass < 4; pass++) {
    const sine = sinDeclination(sun, hourAngle);
    const cosine = (target - sinLat * sine) / (cosLat * sqrt(1 - sine * sine));
    if (!(cosine > -1 && cosine < 1)) break;
    const next = transit + side * acos(cosine);
    const step = abs(next - hourAngle);
    // The steps shrink by a steady factor, so this is the size of the one still to come.
    if (step * step < PRECISION * lastStep) return instantOf(sky, next);
    hourAngle = next;
    lastStep = step;
  }
  return grazingCrossing(sky, target, transit, transit + side * PI);
}

/** Bisection, for a sun that only just reaches the altitude or never does. */
function grazingCrossing(sky: Sky, target: number, above: number, below: number): number | null {
  if (sinAltitude(sky, above) < target || sinAltitude(sky, below) > target) return null;
  while (abs(above - below) > PRECISION) {
    const middle = (above + below) / 2;
    if (sinAltitude(sky, middle) > target) above = middle;
    else below = middle;
  }
  return instantOf(sky, above);
}

/** The sine of the altitude that lies so many degrees below the horizon. */
export const sinBelow = (angle: number): number => -sin(angle * RADIAN);
