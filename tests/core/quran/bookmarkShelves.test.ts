import {
  bookmarkAt,
  discardBookmark,
  keepBookmark,
  newestFirstReader,
} from '@/src/core/application/quran/bookmarkShelves';
import { openRecordStore } from '@/src/core/application/storage/recordStore';
import { NOTE_CODE_UNIT_LIMIT, noteLength, noteProblem } from '@/src/core/domain/quran/note';
import { manyBookmarks } from '@/tests/support/manyBookmarks';
import { memoryStorage } from '@/tests/support/memoryStorage';
import { storedEntries } from '@/tests/support/returningUser';

async function open(records = {}) {
  const storage = memoryStorage(storedEntries(records));
  const store = await openRecordStore(storage);
  return { storage, store, all: newestFirstReader(store) };
}

const at = (surah, ayah, createdAt, note) => ({ id: `${createdAt}`, surah, ayah, createdAt, note });

test('bookmarks come newest first, after a restart too', async () => {
  const { storage, store } = await open();
  const made = [at(2, 255, 1, 'night'), at(114, 6, 2), at(1, 1, 3)];
  made.forEach((bookmark) => keepBookmark(store, bookmark));
  await store.save();
  expect(newestFirstReader(await openRecordStore(storage))()).toEqual(made.reverse());
});

test('bookmarking a verse again changes only its note', async () => {
  const { store, all } = await open();
  keepBookmark(store, at(2, 255, 1, 'night'));
  keepBookmark(store, at(2, 255, 2, ' dawn\n'));
  expect(all()).toEqual([at(2, 255, 1, 'dawn')]);
  keepBookmark(store, at(2, 255, 3, '  '));
  expect(all()).toEqual([at(2, 255, 1)]);
});

test('undo puts a bookmark back in its place, but not over a newer one', async () => {
  const { store, all } = await open(manyBookmarks(3));
  const before = all();
  const undo = discardBookmark(store, before[1]);
  expect(all()).toEqual([before[0], before[2]]);
  undo();
  expect(all()).toEqual(before);

  const lateUndo = discardBookmark(store, before[1]);
  keepBookmark(store, at(1, 2, 9, 'newer'));
  lateUndo();
  expect(all()).toEqual([at(1, 2, 9, 'newer'), before[0], before[2]]);
});

test('the largest note on every verse keeps each stored value under 1 MB', async () => {
  const note = '\u20d7'.repeat(NOTE_CODE_UNIT_LIMIT);
  const { storage, all } = await open(manyBookmarks(6236, note));
  expect(all()).toHaveLength(6236);
  for (const text of storage.entries.values()) expect(Buffer.byteLength(text)).toBeLessThan(1e6);
});

test('a change among 5,000 bookmarks writes one small value', async () => {
  const { storage, store, all } = await open(manyBookmarks(5000));
  const setItem = jest.spyOn(storage, 'setItem');
  expect(all()).toBe(all());
  discardBookmark(store, all()[0]);
  await store.save();
  expect(setItem).toHaveBeenCalledTimes(1);
  expect(setItem.mock.calls[0][1].length).toBeLessThan(40_000);
});

test('a stored bookmark on no verse, or in the wrong record, costs no other', async () => {
  const stored = [at(999, 1, 1), at(1, 8, 2), at(114, 1, 3), at(1, 7, 4)];
  const { store, all } = await open({ 'bookmarks/0': stored });
  expect(all()).toEqual([at(1, 7, 4)]);
  expect(store.takeTroubles()).toEqual(['damaged']);
});

test.each(['a', 'e\u0301', 'بِّ', '🇲🇦', '👨‍👩‍👧‍👦', '👩🏿‍❤️‍💋‍👨🏻'])('%s counts as one character', (character) => {
  expect(noteLength(character.repeat(200))).toBe(200);
  expect(noteProblem(`${character.repeat(200)} `)).toBeUndefined();
  expect(noteProblem(character.repeat(201))).toBe('tooLong');
});

test('a note past its limits is refused, and the old one stays', async () => {
  const { store } = await open(manyBookmarks(1, 'night'));
  const heaped = `e${'\u0301'.repeat(NOTE_CODE_UNIT_LIMIT)}`;
  expect(noteProblem(heaped)).toBe('tooManyMarks');
  for (const note of [heaped, 'a'.repeat(201)]) {
    expect(() => keepBookmark(store, at(1, 1, 5, note))).toThrow(RangeError);
  }
  expect(bookmarkAt(store, { surah: 1, ayah: 1 }).note).toBe('night');
});
