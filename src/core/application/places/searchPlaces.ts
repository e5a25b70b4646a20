import { readCoordinates, type CoordinateProblem } from '../../domain/places/readCoordinates';
import { withDeadline } from './deadline';
import { spotAt, spotOf, type Naming, type Spot } from './naming';

const SEARCH_TIMEOUT_MS = 5000;

export type SearchOutcome =
  | { kind: 'cities'; spots: Spot[] }
  | { kind: 'point'; spot: Spot }
  | { kind: 'noMatch' | 'unreachable' | CoordinateProblem };

async function answer(query: string, naming: Naming): Promise<SearchOutcome> {
  const coordinates = readCoordinates(query);
  if (typeof coordinates === 'string') return { kind: coordinates };
  if (coordinates) return { kind: 'point', spot: await spotAt(coordinates, naming) };
  const cities = await naming.cities.searchCities(query);
  if (cities.length === 0) return { kind: 'noMatch' };
  return { kind: 'cities', spots: cities.map((city) => spotOf(city, naming.language)) };
}

/** Answers what was typed, be it a name or coordinates. Never rejects. */
export function searchPlaces(query: string, naming: Naming): Promise<SearchOutcome> {
  return withDeadline(answer(query, naming), SEARCH_TIMEOUT_MS).catch(() => ({
    kind: 'unreachable',
  }));
}
