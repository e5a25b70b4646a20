import { findZone } from '../../domain/calendar/zones';
import type { Language } from '../../domain/language';
import type { City } from '../../domain/places/cityList';
import type { Place } from '../../domain/places/place';
import { distanceKm, pointText, type Point } from '../../domain/places/point';
import type { CitySource } from './sources';

/** A place that is not yet saved. */
export type Spot = Omit<Place, 'source' | 'updatedAt'>;

export interface Naming {
  cities: CitySource;
  language: Language;
  phoneZone: string | null;
}

/** How far away the nearest city may be and still lend a point its zone, its name or its country. */
const REACH_KM = { zone: 10, name: 50, country: 500 };

const KIND =
  '(Province|Department|Region|District|County|Governorate|Municipality|State|Oblast|Parish|Prefecture|Division)';
/** GeoNames says in English what kind of region some are: "Tolima Department". */
const ENGLISH_KIND = new RegExp(`^${KIND} of (the )?|(?<!Free|Capital|Federal) ${KIND}$`);

export function spotOf({ localNames, localRegions, ...city }: City, language: Language): Spot {
  const name = localNames?.[language] ?? city.name;
  const listed = language === 'en' ? city.region : city.region.replace(ENGLISH_KIND, '');
  const region = localRegions?.[language] ?? (listed === city.name ? name : listed);
  return { ...city, name, region };
}

async function zoneNear(point: Point, city: City, { cities, phoneZone }: Naming) {
  const km = distanceKm(point, city);
  const isPhones = (zone: string) => findZone(zone) === findZone(phoneZone ?? '');
  // Near a border both the nearest city and the map can be wrong, so the phone casts the vote.
  if (km <= REACH_KM.name && isPhones(city.timezone)) return city.timezone;
  const mapped = await cities.zoneAt(point);
  return km <= REACH_KM.zone && !isPhones(mapped) ? city.timezone : mapped;
}

/** Describes a point by the nearest listed city, since a geocoder would send the position away. */
export async function spotAt({ lat, lon }: Point, naming: Naming): Promise<Spot> {
  const point = { lat, lon };
  const city = await naming.cities.nearestCity(point);
  const km = distanceKm(point, city);
  return {
    ...spotOf(city, naming.language),
    ...point,
    id: pointText(point),
    timezone: await zoneNear(point, city, naming),
    ...(km > REACH_KM.name && { name: pointText(point), region: '' }),
    ...(km > REACH_KM.country && { country: '', elevation: 0 }),
  };
}

/** The place's names in another language. One that its nearest city did not name keeps its own. */
export async function namesOf(place: Place, { cities, language }: Naming) {
  const city = await cities.nearestCity(place);
  if (![city.name, ...Object.values(city.localNames ?? {})].includes(place.name)) return undefined;
  const { name, region } = spotOf(city, language);
  return { name, region };
}
