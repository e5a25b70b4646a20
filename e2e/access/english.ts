import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGE_NAMES } from '../../src/core/domain/language';
import { surahName, SURAHS } from '../../src/core/domain/quran/surahs';
import { TRANSLATIONS } from '../../src/core/domain/quran/translations';
import { RECITERS } from '../../src/core/domain/recitation/reciters';
import readings from '../../src/data/ayahReadings.json';
import { CREDITS } from '../../src/data/credits';
import supplications from '../../src/data/supplications.json';

const filesIn = (folder) =>
  readdirSync(folder).map((name) => [name, readFileSync(`${folder}/${name}`, 'utf8')]);

export const stringsOf = (language) =>
  Object.fromEntries(
    filesIn(`locales/${language}`)
      .filter(([name]) => name.endsWith('.json'))
      .map(([name, text]) => [name.replace('.json', ''), JSON.parse(text)]),
  );

const textsIn = (value) =>
  typeof value === 'object' ? Object.values(value).flatMap(textsIn) : [String(value)];

const wordsIn = (value) =>
  new Set(
    textsIn(value)
      .join(' ')
      .replace(/{{.*?}}/g, ' ')
      .toLowerCase()
      .match(/\p{L}{3,}/gu),
  );

/** People, works, transliterations, places and zones, which keep their spelling. */
const NAMES = [
  CREDITS.map(({ source, links }) => [source, links]),
  [...TRANSLATIONS, ...RECITERS].map(({ name }) => name),
  LANGUAGE_NAMES,
  [supplications, readings]
    .flatMap(Object.values)
    .flat()
    .map(({ latin }) => latin),
  'London Makkah Asia Riyadh Casablanca Settat',
];

const vocabularies = {};
function vocabularyOf(language) {
  const months = Array.from({ length: 12 }, (_, month) => Date.UTC(2027, month, 15));
  return (vocabularies[language] ??= wordsIn([
    NAMES,
    SURAHS.map(({ number }) => surahName(number, language)),
    stringsOf(language),
    filesIn(`src/data/articles/${language}`),
    months.map(new Intl.DateTimeFormat(language, { month: 'short' }).format),
  ]));
}

/** The Latin words that a page shows or speaks, but for text that is marked as another language. */
export async function wordsOn(page) {
  const texts = await page.evaluate(() =>
    [...document.querySelectorAll('body *')]
      .filter((one) => one.checkVisibility() && one.closest('[lang]') === document.documentElement)
      .flatMap((one) => [
        ...['aria-label', 'aria-valuetext', 'placeholder', 'title'].map((name) =>
          one.getAttribute(name),
        ),
        ...[...one.childNodes].map((node) => node.data),
      ])
      .filter(Boolean),
  );
  return wordsIn(texts);
}

/** The words that stay from a scene's English, though the language's own texts never use them. */
export const englishLeft = (words, english, language) =>
  [...words]
    .filter((word) => /^[a-z]+$/.test(word) && english.has(word))
    .filter((word) => !vocabularyOf(language).has(word))
    .map((word) => `English: ${word}`);
