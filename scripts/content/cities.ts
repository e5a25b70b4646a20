// Writes the city list, the index of its names, and the countries' names in each language.
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES, type Language } from '@/src/core/domain/language';
import type { CityList } from '@/src/core/domain/places/cityList';
import {
  bareKeyOf,
  keyOf,
  wordsOf,
  writeIndex,
  type Link,
} from '@/src/core/domain/places/nameIndex';
import { shownCountryNames, typedCountryNames } from '../cities/countries';
import { readSettlements, type Settlement } from '../cities/geonames';
import { regionsOf, spacedWords } from '../cities/regions';
import type { ContentJob } from '../content';

const CITIES_PER_AREA = 5;

const byLanguage = <T>(valueIn: (language: Language) => T) =>
  Object.fromEntries(LANGUAGES.map((language) => [language, valueIn(language)]));

function listOf(settlements: Settlement[], countries: Map<string, string[]>): CityList {
  const zones = [...new Set(settlements.map((it) => it.timezone))];
  return {
    name: settlements.map((it) => it.name),
    lat: settlements.map((it) => it.lat),
    lon: settlements.map((it) => it.lon),
    elevation: settlements.map((it) => it.elevation),
    population: settlements.map((it) => it.population),
    zone: settlements.map((it) => zones.indexOf(it.timezone)),
    localNames: byLanguage((language) =>
      Object.fromEntries(settlements.map((it, row) => [row, it.localNames[language]])),
    ),
    zones,
    ...regionsOf(settlements),
    countryWords: Object.fromEntries(
      [...countries].map(([code, names]) => [code, spacedWords([code, ...names])]),
    ),
  };
}

function indexOf(
  settlements: Settlement[],
  list: CityList,
  countries: Map<string, string[]>,
): string {
  const links = new Map<string, Map<number, Link>>();
  const link = (key: string, row: number, kind: Link) => {
    const rows = links.get(key) ?? new Map<number, Link>();
    if (key && !rows.has(row)) links.set(key, rows.set(row, kind));
  };
  const listed = new Map<string | number, number>();
  const linkArea = (area: string | number, names: string[], row: number) => {
    const count = (listed.get(area) ?? 0) + 1;
    listed.set(area, count);
    if (count <= CITIES_PER_AREA) for (const name of names) link(keyOf(wordsOf(name)), row, 'area');
  };

  settlements.forEach(({ name, localNames, aliases, country }, row) => {
    const names = [name, ...Object.values(localNames)].map(wordsOf);
    const others = aliases.map(wordsOf);
    for (const words of names) link(keyOf(words), row, 'name');
    for (const words of others) link(keyOf(words), row, 'alias');
    for (const words of [...names, ...others]) link(bareKeyOf(words), row, 'alias');

    const region = list.regions[list.region[row]!]!;
    linkArea(list.region[row]!, [region.name, ...Object.values(region.localNames ?? {})], row);
    linkArea(country, countries.get(country) ?? [], row);
  });
  return writeIndex(links);
}

export const job: ContentJob = {
  inputs: [
    ...readdirSync('scripts/cities').map((file) => join('scripts/cities', file)),
    'src/core/domain/language.ts',
    'src/core/domain/text.ts',
    'src/core/domain/places/nameIndex.ts',
  ],
  build(folder) {
    const settlements = readSettlements();
    const codes = [...new Set(settlements.map((it) => it.country))].sort();
    const countries = new Map(codes.map((code) => [code, typedCountryNames(code)]));
    const shownNames = byLanguage((language) => shownCountryNames(codes, language));
    const list = listOf(settlements, countries);
    writeFileSync(join(folder, 'list.txt'), JSON.stringify(list));
    writeFileSync(join(folder, 'index.txt'), indexOf(settlements, list, countries));
    writeFileSync(join(folder, 'countries.json'), JSON.stringify(shownNames));
  },
};
