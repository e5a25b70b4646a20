import { foldText } from '@/src/core/domain/text';

/** Where GeoNames' main name is usually a romanisation of the Russian one. */
const COUNTRIES = ['RU', 'KZ', 'KG', 'UZ', 'TJ', 'TM', 'AZ'];
const CYRILLIC = 'абвгдеёжзийклмнопрстуфхцчшщыьэюя';
const LATIN = 'a b v g d e e zh z i y k l m n o p r s t u f kh ts ch sh shch y  e yu ya'.split(' ');
const RUSSIAN_LETTERS = /^[А-ЯЁ][А-ЯЁа-щы-яё -]+$/;
/** Spellings that give away Ukrainian, Belarusian or a conversion back from Latin letters. */
const NOT_RUSSIAN = /ськ|ць|ньск|шч|[жчш]ы|[^\s\-аоуиеы]э/;

const romanise = (name: string) =>
  [...name.toLowerCase()].map((letter) => LATIN[CYRILLIC.indexOf(letter)] ?? letter).join('');

const letters = (latin: string) => foldText(latin).replace(/ /g, '').replace(/y+e/g, 'e');

/** Evens out the ways in which romanisations differ. */
const outline = (latin: string) =>
  letters(latin)
    .replace(/dzh|zh/g, 'j')
    .replace(/kh|x/g, 'h')
    .replace(/q/g, 'k')
    .replace(/[iy]+/g, 'i');

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/**
 * GeoNames' other names carry no language. The Russian one is taken to be the one that romanises
 * best to the main name. `city-names.tsv` overrules it.
 */
export function russianNameAmong(aliases: string[], name: string, country: string) {
  if (!COUNTRIES.includes(country)) return undefined;
  const merit = (alias: string) =>
    8 * Number(letters(romanise(alias)) === letters(name)) +
    4 * Number(count(alias, /[ -]/g) === count(name, /[ -]/g)) +
    // Of "Тверь" and "Твер", or "Орёл" and "Орел", other languages drop the Russian letter.
    2 * count(alias, /[ёйЭ-]|ль|ь($|[ -]|[еиюя])/g) -
    alias.length / 2;
  return aliases
    .filter((alias) => RUSSIAN_LETTERS.test(alias) && !NOT_RUSSIAN.test(alias))
    .filter((alias) => outline(romanise(alias)) === outline(name))
    .sort((a, b) => merit(b) - merit(a))[0];
}
