import { type CivilDate, DAY, HOUR, MINUTE, SECOND } from '../calendar/civilDate';
import type { Site } from './prayerDay';
import { RADIAN, sinDeclination, type SunDay, TURN } from './sun';

/** One day's sun as seen from a latitude. */
export interface Sky {
  sun: SunDay;
  lat: number;
  sinLat: number;
  cosLat: number;
  /** At noon's declination, sin(altitude) is `lift + swing × cos(hour angle)`. */
  lift: number;
  swing: number;
}

/** Before noon or after it. */
export type Side = -1 | 1;
export const MORNING = -1;
export const EVENING = 1;

const { abs, acos, cos, round, sin, sqrt, PI } = Math;
/** About 0.15 s of hour angle. */
const PRECISION = 1e-5;
/** The error left after a correction is about its square, so this leaves a tenth of a second. */
const SMALL_STEP = 0.004;

export function skyAt(sun: SunDay, lat: number): Sky {
  const sinLat = sin(lat * RADIAN);
  const cosLat = sqrt(1 - sinLat * sinLat);
  return { sun, lat, sinLat, cosLat, lift: sinLat * sun.sine, swing: cosLat * sun.cosine };
}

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

/** The instant at which the sun passes an altitude, given by its sine, or null if it does not. */
export function crossing(sky: Sky, target: number, side: Side): number | null {
  const { sun, swing } = sky;
  const cosine = (target - sky.lift) / swing;
  const rough = side * acos(cosine);
  // One correction for the declination's drift since noon is enough, unless it is a large one.
  const drift = rough * (sun.slope + rough * sun.bend);
  const fine = side * acos(cosine + drift * (cosine * sun.stretch - sky.sinLat / swing));
  const step = fine - rough;
  if (step < SMALL_STEP && step > -SMALL_STEP) {
    return round((sun.noon + fine * sun.msPerRadian) / SECOND) * SECOND;
  }
  return carefulCrossing(sky, target, side, 0);
}

/** `crossing` by iteration, which also serves the day before (`days` −1) and the day after (1). */
export function carefulCrossing(sky: Sky, target: number, side: Side, days: number): number | null {
  const transit = days * TURN;
  let hourAngle = transit;
  for (let pass = 0; pass < 6; pass++) {
    const sine = sinDeclination(sky.sun, hourAngle);
    const cosine = (target - sky.sinLat * sine) / (sky.cosLat * sqrt(1 - sine * sine));
    if (!(abs(cosine) < 1)) break;
    const next = transit + side * acos(cosine);
    if (abs(next - hourAngle) < PRECISION) return instantOf(sky, next);
    hourAngle = next;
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
