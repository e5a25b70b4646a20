import { distanceKm, RADIANS, type Point } from '../places/point';
import { onCircle } from './heading';

const KAABA: Point = { lat: 21.4225, lon: 39.8262 };

/** Within the mosque's court, closer than a phone can place itself. */
const AT_KAABA_KM = 0.1;
/** Inside this, the 5 km between a city's centre and its edge turn the Qibla by 3° or more. */
const NEAR_KAABA_KM = 100;

export interface Qibla {
  /** Degrees clockwise from true north, along the great circle. */
  bearing: number;
  km: number;
  range: 'at' | 'near' | 'far';
}

export function qiblaFrom(point: Point): Qibla {
  const lat = point.lat * RADIANS;
  const lonApart = (KAABA.lon - point.lon) * RADIANS;
  const radians = Math.atan2(
    Math.sin(lonApart),
    Math.cos(lat) * Math.tan(KAABA.lat * RADIANS) - Math.sin(lat) * Math.cos(lonApart),
  );
  const km = distanceKm(point, KAABA);
  const range = km < AT_KAABA_KM ? 'at' : km < NEAR_KAABA_KM ? 'near' : 'far';
  return { bearing: onCircle(radians / RADIANS), km, range };
}
