import { verseAsMessage } from '@/src/core/application/quran/sharing';
import { editDistance, soundsOf } from '@/src/core/domain/quran/spelling';
import { surahName, SURAHS } from '@/src/core/domain/quran/surahs';
import { translationFor } from '@/src/core/domain/quran/translations';

test('each Cyrillic name sounds as its Latin one does, and like no other more', () => {
  // Russian writes the soft "la" as "ля".
  const soundOf = (name) => soundsOf(name.replace(/ля/g, 'ла'))[0];
  for (const { number, nameTr } of SURAHS) {
    const name = surahName(number, 'ru');
    expect(name).toMatch(/^[а-я -]+$/i);
    const slipsFrom = (latin) => editDistance(soundOf(name), soundOf(latin));
    const fewest = Math.min(2, ...SURAHS.map((other) => slipsFrom(other.nameTr)));
    expect([name, slipsFrom(nameTr)]).toEqual([name, fewest]);
  }
});

test.each([
  ['ru', 'Аль-Бакара 2:255 (Русский'],
  ['fr', 'Al-Baqarah 2:255 (Français'],
])('a verse shared in %s names its surah in the translation’s letters', (language, title) => {
  const verse = { surah: 2, ayah: 255, arabic: '', translation: '' };
  expect(verseAsMessage(verse, translationFor(language, null))).toContain(title);
});
