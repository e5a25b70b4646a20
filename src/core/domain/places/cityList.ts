import type { Language } from '../language';
import { distanceKm, type Point } from './point';

/** A name in those languages that write it differently. */
export type LocalNames = Partial<Record<Language, string>>;

export interface City extends Point {
  id: string;
  name: string;
  region: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  elevation: number;
  timezone: string;
  localNames?: LocalNames;
  localRegions?: LocalNames;
}

export interface Region {
  name: string;
  country: string;
  localNames?: LocalNames;
  /** The folded words that narrow a search to it, with a space around each. */
  words: string;
}

/** The bundled cities, largest first. Columns parse far faster than 53,000 objects. */
export interface CityList {
  name: string[];
  lat: number[];
  lon: number[];
  elevation: number[];
  population: number[];
  /** Positions in `zones`. */
  zone: number[];
  /** Positions in `regions`. */
  region: number[];
  /** By language, then by row. */
  localNames: Partial<Record<Language, Record<number, string>>>;
  zones: string[];
  regions: Region[];
  /** As `Region.words`, by country code. */
  countryWords: Record<string, string>;
}

export function cityAt(list: CityList, row: number): City {
  const region = list.regions[list.region[row]!]!;
  const point = { lat: list.lat[row]!, lon: list.lon[row]! };
  const localNames = Object.entries(list.localNames).flatMap(([language, names]) =>
    names[row] ? [[language, names[row]]] : [],
  );
  return {
    ...point,
    id: `${list.name[row]}@${point.lat},${point.lon}`,
    name: list.name[row]!,
    region: region.name,
    country: region.country,
    elevation: list.elevation[row]!,
    timezone: list.zones[list.zone[row]!]!,
    localNames: Object.fromEntries(localNames),
    localRegions: region.localNames,
  };
}

const KM_PER_DEGREE = 111;

export function nearestRow(list: Pick<CityList, 'lat' | 'lon'>, point: Point): number {
  let nearest = 0;
  let nearestKm = Infinity;
  list.lat.forEach((lat, row) => {
    // The difference in latitude alone rules out nearly every row, with no trigonometry.
    if (Math.abs(lat - point.lat) * KM_PER_DEGREE > nearestKm) return;
    const km = distanceKm(point, { lat, lon: list.lon[row]! });
    if (km < nearestKm) [nearest, nearestKm] = [row, km];
  });
  return nearest;
}

/** Dense, so that a city's circle stays inside its real edge. */
const PEOPLE_PER_KM2 = 15_000;
const TIMES_LARGER = 10;

/**
 * The nearest city, under the name of a far larger one if the point lies inside that: the Eiffel
 * Tower is nearer to the centre of Neuilly than to that of Paris.
 */
export function cityNear(list: CityList, point: Point): City {
  const nearest = nearestRow(list, point);
  const around = list.population.findIndex(
    (population, row) =>
      list.region[row] === list.region[nearest] &&
      population > list.population[nearest]! * TIMES_LARGER &&
      distanceKm(point, { lat: list.lat[row]!, lon: list.lon[row]! }) <
        Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI),
  );
  const { name, localNames } = cityAt(list, around < 0 ? nearest : around);
  return { ...cityAt(list, nearest), name, localNames };
}
