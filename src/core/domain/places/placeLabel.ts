import countries from '@/generated/cities/countries.json';

import type { Language } from '../language';
import type { Place } from './place';

const COUNTRY_NAMES: Record<Language, Record<string, string | undefined>> = countries;

const withCountry = (part: string, country: string, language: Language) =>
  [...new Set([part, COUNTRY_NAMES[language][country]])].filter(Boolean).join(', ');

/** "Casablanca, Morocco" */
export function placeLabel(place: Pick<Place, 'name' | 'country'>, language: Language): string {
  return withCountry(place.name, place.country, language);
}

/** "Texas, United States", without a region that only repeats the place's name. */
export function areaLabel(place: Pick<Place, 'name' | 'region' | 'country'>, language: Language) {
  return withCountry(place.region === place.name ? '' : place.region, place.country, language);
}
