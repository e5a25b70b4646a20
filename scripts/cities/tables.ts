import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@/src/core/domain/language';
import type { LocalNames } from '@/src/core/domain/places/cityList';

export function readRows(file: string): string[][] {
  return readFileSync(file, 'utf8')
    .split(/\r?\n/)
    .filter(Boolean)
    .map((line) => line.split('\t'));
}

/** One of the tables beside this file, each row by the names in the first line. */
export function readTable(name: string): Record<string, string | undefined>[] {
  const [columns = [], ...rows] = readRows(`scripts/cities/${name}.tsv`);
  return rows.map((row) => Object.fromEntries(columns.map((column, at) => [column, row[at]])));
}

/** An empty cell means that the language uses GeoNames' own name. */
export function localNamesIn(row: Record<string, string | undefined>): LocalNames {
  return Object.fromEntries(
    LANGUAGES.flatMap((language) => (row[language] ? [[language, row[language]]] : [])),
  );
}
