import { LANGUAGES } from '@/src/core/domain/language';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const flatten = (node, path = '') =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, `${path}.${key}`));
const stringsOf = (language) =>
  new Map(flatten(jest.requireActual(`@/locales/${language}`).strings));
const keysOf = (language) =>
  [...new Set([...stringsOf(language).keys()].map((key) => key.replace(PLURAL, '')))].sort();

test.each(LANGUAGES)('%s has every key, and every plural form that it needs', (language) => {
  expect(keysOf(language)).toEqual(keysOf('en'));
  const strings = stringsOf(language);
  const forms = [0, 1, 2, 5, 21].map((count) => new Intl.PluralRules(language).select(count));
  const needed = [...stringsOf('en').keys()]
    .filter((key) => PLURAL.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL, `_${form}`)));
  expect(needed.filter((key) => !strings.get(key))).toEqual([]);
});
