import * as v from 'valibot';

import { noteProblem } from '@/src/core/domain/quran/note';
import { SURAHS } from '@/src/core/domain/quran/surahs';
import { sameVerse, verseExists, type VerseAddress } from '@/src/core/domain/quran/verses';
import { savedAtSchema } from '@/src/core/domain/schemas';

import { defineRecord, type StoredRecord } from '../storage/record';
import type { RecordStore } from '../storage/recordStore';
import { verseFields } from './readerRecords';

/**
 * Android cannot read back a value over about 2 MB. A verse has one bookmark at most, so a record
 * for each hundred verses stays under 1 MB whatever the notes hold, and a change rewrites only one.
 */
const VERSES_PER_SHELF = 100;

const VERSES_BEFORE = [0];
for (const { ayahCount } of SURAHS) VERSES_BEFORE.push(VERSES_BEFORE.at(-1)! + ayahCount);

const shelfNumberOf = ({ surah, ayah }: VerseAddress) =>
  Math.floor((VERSES_BEFORE[surah - 1]! + ayah - 1) / VERSES_PER_SHELF);

const noteSchema = v.pipe(
  v.string(),
  v.check((note) => !noteProblem(note)),
);

const bookmarkSchema = v.object({
  ...verseFields,
  id: v.string(),
  note: v.fallback(v.optional(noteSchema), undefined),
  createdAt: savedAtSchema,
});

export type VerseBookmark = v.InferOutput<typeof bookmarkSchema>;

const SHELF_COUNT = Math.ceil(VERSES_BEFORE.at(-1)! / VERSES_PER_SHELF);
const records: StoredRecord<VerseBookmark[]>[] = [];

/** Defined on first use, as the reader needs few of them. */
function shelfRecord(number: number) {
  const belongs = (verse: VerseBookmark) => verseExists(verse) && shelfNumberOf(verse) === number;
  return (records[number] ??= defineRecord({
    key: `bookmarks/${number}`,
    schema: v.array(v.pipe(bookmarkSchema, v.check(belongs))),
    initial: [],
  }));
}

export const shelfOf = (verse: VerseAddress) => shelfRecord(shelfNumberOf(verse));

export const bookmarkAt = (store: RecordStore, verse: VerseAddress) =>
  store.get(shelfOf(verse)).find((bookmark) => sameVerse(bookmark, verse));

/** Adds the bookmark. Where its verse has one already, that one takes the note and keeps its place. */
export function keepBookmark(store: RecordStore, draft: VerseBookmark) {
  const note = draft.note?.trim() || undefined;
  if (note && noteProblem(note)) throw new RangeError('The note is too long.');
  const bookmark = { ...(bookmarkAt(store, draft) ?? draft), note };
  store.update(shelfOf(draft), (shelf) => [
    bookmark,
    ...shelf.filter((one) => !sameVerse(one, draft)),
  ]);
}

/** Returns the undo, which leaves alone a bookmark that the verse has been given since. */
export function discardBookmark(store: RecordStore, bookmark: VerseBookmark) {
  store.update(shelfOf(bookmark), (shelf) => shelf.filter(({ id }) => id !== bookmark.id));
  return () => {
    if (!bookmarkAt(store, bookmark)) store.update(shelfOf(bookmark), (all) => [bookmark, ...all]);
  };
}

/** A reader of every bookmark, newest first, that gives the same array until one changes. */
export function newestFirstReader(store: RecordStore) {
  let shelves: VerseBookmark[][] = [];
  let sorted: VerseBookmark[] = [];
  return () => {
    const latest = Array.from({ length: SHELF_COUNT }, (_, number) =>
      store.get(shelfRecord(number)),
    );
    if (latest.some((shelf, number) => shelf !== shelves[number])) {
      shelves = latest;
      sorted = latest.flat().sort((a, b) => b.createdAt - a.createdAt);
    }
    return sorted;
  };
}
