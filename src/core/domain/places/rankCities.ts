import { cityAt, type City, type CityList } from './cityList';
import { bareKeyOf, keyOf, visitMatches, wordsOf } from './nameIndex';

export const MIN_QUERY_LENGTH = 2;
const MAX_RESULTS = 20;

/** Old names and nicknames count for less than a name that a smaller place bears today. */
const ALIAS_WEIGHT = 1 / 40;
/** More than any population, so that a better kind of match always wins. */
const GRADE = 1e8;

/** One way to take a query: as a name, with words that say where. */
interface Reading {
  key: string;
  where: string[];
  /** The grades of a whole name and of the start of one. */
  grades: [exact: number, partial: number];
}

function readingsOf(query: string): Reading[] {
  const words = wordsOf(query);
  const comma = query.search(/[,،(]/);
  const beforeComma = comma < 0 ? 0 : wordsOf(query.slice(0, comma)).length;
  const readings: Reading[] = [];
  const read = (name: string[], where: string[], grades: Reading['grades']) => {
    const [key, bareKey] = [keyOf(name), bareKeyOf(name)];
    readings.push({ key, where, grades });
    if (bareKey !== key) readings.push({ key: bareKey, where, grades: [grades[1], 0] });
  };

  read(words, [], [5, 4]);
  for (let split = 1; split < words.length; split++) {
    read(words.slice(0, split), words.slice(split), split === beforeComma ? [7, 5] : [4, 2]);
    // "Россия, Казань" puts the country first.
    read(words.slice(split), words.slice(0, split), split === beforeComma ? [3, 1] : [1, 0]);
  }
  return readings.filter(({ key }) => key.length >= MIN_QUERY_LENGTH);
}

/** Gives the grades that a region loses: none for whole words, one for their starts, else all. */
function regionPenalties(list: CityList, where: string[]): (region: number) => number {
  if (where.length === 0) return () => 0;
  const starts = where.map((word) => ` ${word}`);
  const known: number[] = [];
  const judge = (region: number) => {
    const { words, country } = list.regions[region]!;
    const has = (text: string) =>
      words.includes(text) || list.countryWords[country]!.includes(text);
    if (!starts.every(has)) return Infinity;
    return starts.every((start) => has(`${start} `)) ? 0 : 1;
  };
  return (region) => (known[region] ??= judge(region));
}

/** The best matches for what was typed: whole names before starts of names, then by population. */
export function rankCities(list: CityList, index: string, query: string): City[] {
  let best: { row: number; score: number }[] = [];
  const offer = (row: number, score: number) => {
    if (score <= (best[MAX_RESULTS - 1]?.score ?? 0)) return;
    if (best.some((held) => held.row === row && held.score >= score)) return;
    best = [...best.filter((held) => held.row !== row), { row, score }]
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_RESULTS);
  };

  for (const { key, where, grades } of readingsOf(query)) {
    const penaltyOf = regionPenalties(list, where);
    visitMatches(index, key, (row, link, exact) => {
      // The whole name of a region or a country lists its largest cities, as a partial match.
      if (link === 'area' && !exact) return;
      const grade = grades[exact && link !== 'area' ? 0 : 1] - penaltyOf(list.region[row]!);
      const weight = link === 'alias' ? ALIAS_WEIGHT : 1;
      if (grade > 0) offer(row, grade * GRADE + (list.population[row]! + 1) * weight);
    });
  }
  return best.map(({ row }) => cityAt(list, row));
}
