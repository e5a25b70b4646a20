import { shelfOf, type VerseBookmark } from '../../src/core/application/quran/bookmarkShelves';
import { SURAHS } from '../../src/core/domain/quran/surahs';

/** Records by key with a bookmark on each of the first `count` verses, the last being newest. */
export function manyBookmarks(count: number, note = 'ночь '.repeat(40).replace(/ $/, '.')) {
  const records: Record<string, VerseBookmark[]> = {};
  SURAHS.flatMap(({ number, ayahCount }) =>
    Array.from({ length: ayahCount }, (_, index) => ({ surah: number, ayah: index + 1 })),
  )
    .slice(0, count)
    .forEach((verse, index) => {
      const id = String(index).padStart(36, '0');
      (records[shelfOf(verse).key] ??= []).push({ ...verse, id, note, createdAt: index });
    });
  return records;
}
