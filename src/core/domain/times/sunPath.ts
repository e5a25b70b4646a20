import { type CivilDate, DAY, MINUTE } from '../calendar/civilDate';
import type { Site } from './prayerDay';
import { instantOf, meanNoonOf, sinAltitude, type Sky, skyAt } from './sky';
import { RADIAN, sunAround, TURN } from './sun';

interface SunPoint {
  at: number;
  /** Degrees above the horizon, of the sun's centre and without refraction. */
  altitude: number;
}

const altitudeIn = (sky: Sky, hourAngle: number) =>
  Math.asin(Math.max(-1, Math.min(1, sinAltitude(sky, hourAngle)))) / RADIAN;

/** The true sun's altitude in degrees at any instant, also on a polar day. */
export function sunAltitudeAt(instant: number, { lat, lon }: Pick<Site, 'lat' | 'lon'>): number {
  const noonPhase = DAY / 2 - lon * 4 * MINUTE;
  const sun = sunAround(noonPhase + Math.round((instant - noonPhase) / DAY) * DAY);
  return altitudeIn(skyAt(sun, lat), (instant - sun.noon) / sun.msPerRadian);
}

/**
 * `steps` + 1 evenly spaced points from the solar midnight before a date's noon to the one after.
 * An adjusted Fajr or Isha can lie just outside them.
 */
export function sunPath(date: CivilDate, site: Site, steps = 96): SunPoint[] {
  const sky = skyAt(sunAround(meanNoonOf(date, site)), site.lat);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const hourAngle = (step / steps - 0.5) * TURN;
    return { at: instantOf(sky, hourAngle), altitude: altitudeIn(sky, hourAngle) };
  });
}
