import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { transformSync } from 'esbuild';

import { quranTextFrom } from '@/src/core/application/quran/quranText';
import { SURAHS } from '@/src/core/domain/quran/surahs';
import { translationFor, TRANSLATIONS } from '@/src/core/domain/quran/translations';
import { verseReference, withPausesJoined } from '@/src/core/domain/quran/verses';

/** The index that the app bundles, with each asset as its path. */
function shippedVolumes() {
  const folder = 'generated/quran';
  const source = readFileSync(join(folder, 'volumes.ts'), 'utf8');
  const { code } = transformSync(source, { loader: 'ts', format: 'cjs' });
  const loaded = { exports: {} };
  new Function('module', 'require', code)(loaded, (file) => join(folder, file));
  return loaded.exports;
}

const volumes = shippedVolumes();
const quran = quranTextFrom(volumes, (path) => readFile(path, 'utf8'));

async function everyVerse(translation) {
  const surahs = await Promise.all(SURAHS.map(({ number }) => quran.read(number, translation)));
  return surahs.flatMap(({ verses }) => verses);
}

test('the Arabic that ships is the Uthmani text, to the byte', async () => {
  const arabic = (await everyVerse('en-saheeh')).map((verse) => verse.arabic);
  expect(arabic).toHaveLength(6236);
  expect(createHash('sha256').update(arabic.join('\n')).digest('hex')).toBe(
    '3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66',
  );
  expect((await quran.read(2, 'en-saheeh')).basmala).toBe(arabic[0]);
});

const readModule = (path) => JSON.parse(readFileSync(join('node_modules', path), 'utf8'));

test.each(TRANSLATIONS)('$id is its source, unchanged', async ({ id, source }) => {
  expect((await everyVerse(id)).map((verse) => verse.translation)).toEqual(readModule(source));
});

// quran-json numbers its verses, but strips their outer punctuation and one opening "Y".
test.each([
  ['en-saheeh', 'en', []],
  ['fr-hamidullah', 'fr', []],
  ['es-garcia', 'es', ['26:69']],
  ['ru-kuliev', 'ru', []],
])('%s has the words of a second copy, beside the same verses', async (id, language, known) => {
  const second = readModule(`quran-json/dist/quran_${language}.json`);
  const wordsOf = (text) => text.match(/[\p{L}\p{N}]+/gu).join(' ');
  const differing = (await everyVerse(id)).filter(
    ({ surah, ayah, translation }) =>
      wordsOf(translation) !== wordsOf(second[surah - 1].verses[ayah - 1].translation),
  );
  expect(differing.map(verseReference)).toEqual(known);
});

test('a question keeps its mark', async () => {
  const { verses } = await quran.read(95, 'en-saheeh');
  expect(verses[7].translation).toBe('Is not Allah the most just of judges?');
});

test('drawing keeps each pause mark with its word, and changes nothing else', async () => {
  for (const { arabic } of await everyVerse('en-saheeh')) {
    const drawn = withPausesJoined(arabic);
    expect(drawn).not.toMatch(/ \p{M}/u);
    expect(drawn.replaceAll('\u00a0', ' ')).toBe(arabic);
  }
});

test('opening any surah reads two small files', async () => {
  const read = jest.fn((path) => readFile(path, 'utf8'));
  await quranTextFrom(volumes, read).read(114, 'ru-kuliev');
  expect(read).toHaveBeenCalledTimes(2);
  for (const path of Object.values(volumes.VOLUMES).flat()) {
    expect(statSync(path).size).toBeLessThan(160_000);
  }
});

test('a web page sent in place of a file is not shown as Quran', async () => {
  const served = quranTextFrom(volumes, async () => '<!DOCTYPE html>\n<html></html>');
  await expect(served.read(1, 'en-saheeh')).rejects.toThrow('incomplete');
});

test.each([
  ['fr', null, 'fr-hamidullah'],
  ['ru', null, 'ru-kuliev'],
  ['pt', null, 'en-saheeh'],
  ['it', null, 'en-saheeh'],
  ['it', 'es-garcia', 'es-garcia'],
  ['fr', 'no-longer-shipped', 'fr-hamidullah'],
])('language %s with the choice %s reads %s', (language, chosen, id) => {
  expect(translationFor(language, chosen).id).toBe(id);
});
