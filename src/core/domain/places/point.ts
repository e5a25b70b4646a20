/** Degrees north and east. */
export interface Point {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS = Math.PI / 180;

/** The haversine distance. */
export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** "21.4225, 39.8262": good to about 10 metres, and the same in every language. */
export function pointText({ lat, lon }: Point): string {
  return [lat, lon].map((degrees) => Number(degrees.toFixed(4))).join(', ');
}
