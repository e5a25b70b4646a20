import * as fc from 'fast-check';

import { findInQuran } from '@/src/core/domain/quran/findInQuran';
import { surahName, SURAHS } from '@/src/core/domain/quran/surahs';

const numbersFor = (query) => findInQuran(query).surahs.map((surah) => surah.number);

test('every surah comes first for its number and for each of its names', () => {
  for (const { number, nameTr, nameAr } of SURAHS) {
    const names = [nameTr, nameAr, surahName(number, 'ru'), `Surah ${nameTr.toUpperCase()}`];
    for (const query of [String(number), ...names]) {
      expect([query, numbersFor(query)[0]]).toEqual([query, number]);
    }
  }
});

test.each([
  [1, ['fatiha', 'Al-Faatiha', 'alfatihah', 'El Fátiha', 'Аль-Фатиха', 'fateha', 'fatihah ']],
  [2, ['البقرة', 'بقره', 'سورة البَقَرَة', 'bakara', 'baqra', 'Бакара', '٢', '002', '2:']],
  [3, ['al imran', 'Aal-e-Imran', 'imran', 'ال عمران']],
  [9, ['tauba', 'Taubah', 'baraa']],
  [12, ['Youssouf', 'yousef', 'Юсуф']],
  [18, ['kahf', 'sourate al kahf', 'Кахф']],
  [20, ['ta ha', 'Ta-Ha']],
  [21, ['anbiya', 'Al-Anbiyaa']],
  [24, ['noor', 'an-nour']],
  [36, ['yasin', 'ya sin', 'Yaseen', 'Yassine', 'Ясин', 'Йа Син', '36. Ya-Sin']],
  [42, ['shura', 'Ach-Choura']],
  [55, ['rahman', 'al rahman', 'arrahman', 'alrahman', 'Rahmane', 'rehman']],
  [56, ['waqia', 'Al-Wāqiʿah', 'Вакиа']],
  [62, ['juma', 'jumuah', 'Джумуа']],
  [67, ['mulk', 'Moulk', 'Мульк']],
  [93, ['duha', 'doha']],
  [94, ['inshirah', 'sharh']],
  [108, ['kausar', 'kauthar', 'Kaouthar', 'kautsar']],
  [112, ['ikhlas', 'Ikhlass', 'Ихлас', 'ijlas', 'الاخلاص']],
  [114, ['nas', 'an naas', 'annas']],
])('surah %i is found however it is spelt', (number, queries) => {
  for (const query of queries) expect([query, numbersFor(query)[0]]).toEqual([query, number]);
});

test('a name is found at every letter while it is typed', () => {
  for (const { number, nameTr, nameAr } of SURAHS) {
    for (const name of [nameTr, nameAr, surahName(number, 'ru'), nameTr.replace(/^A\w+-/, '')]) {
      for (let length = 1; length <= name.length; length++) {
        const typed = name.slice(0, length);
        expect([typed, number, numbersFor(typed).includes(number)]).toEqual([typed, number, true]);
      }
    }
  }
});

test.each([
  '2:255',
  ' 2 : 255 ',
  '2.255',
  '2 255',
  '٢:٢٥٥',
  '2:255-257',
  'baqara 255',
  'Al-Baqarah 2:255',
  'сура 2 аят 255',
])('"%s" is a verse', (query) => {
  expect(findInQuran(query)).toMatchObject({ kind: 'verse', surah: { number: 2 }, ayah: 255 });
});

test('a number out of range says which one', () => {
  for (const query of ['0', '115', '999:1']) expect(findInQuran(query).kind).toBe('noSuchSurah');
  for (const query of ['2:0', '2:287', 'baqara 300']) {
    expect(findInQuran(query)).toMatchObject({ kind: 'noSuchVerse', surah: { number: 2 } });
  }
});

test('an empty query lists every surah, and an unknown name none', () => {
  expect(numbersFor('  ')).toHaveLength(114);
  for (const query of ['xyzq', 'pineapple', '🙂', 'ъ']) expect(numbersFor(query)).toEqual([]);
});

test('any text gets an answer', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => 'kind' in findInQuran(text)));
});
