import * as z from 'zod/mini';

import { mosqueRecord } from '@/src/core/application/mosque/mosqueRecord';
import { placeRecord } from '@/src/core/application/places/placeRecord';
import { prayerOptionsRecord, sessionsRecord } from '@/src/core/application/prayer/records';
import { preferencesRecord } from '@/src/core/application/preferences';
import { shelfOf } from '@/src/core/application/quran/bookmarkShelves';
import {
  noteDraftsRecord,
  readingPositionRecord,
  translationRecord,
} from '@/src/core/application/quran/readerRecords';
import { reciterRecord } from '@/src/core/application/recitation/reciterRecord';
import { remindersRecord } from '@/src/core/application/reminders/record';
import { decodeRecord, defineRecord } from '@/src/core/application/storage/record';
import { KEY_PREFIX, openRecordStore } from '@/src/core/application/storage/recordStore';
import { calculationRecord } from '@/src/core/application/times/calculationRecord';
import { clockAnswerRecord } from '@/src/core/application/times/localClock';
import { offersRecord, otherRowsRecord } from '@/src/core/application/times/todayRecords';
import { memoryStorage } from '@/tests/support/memoryStorage';

import released from './storedVersion1.json';

const RECORDS = [
  mosqueRecord,
  placeRecord,
  prayerOptionsRecord,
  sessionsRecord,
  preferencesRecord,
  shelfOf({ surah: 2, ayah: 255 }),
  noteDraftsRecord,
  readingPositionRecord,
  translationRecord,
  reciterRecord,
  remindersRecord,
  calculationRecord,
  clockAnswerRecord,
  offersRecord,
  otherRowsRecord,
];
const TEXTS = Object.fromEntries(
  Object.entries(released).map(([key, value]) => [key, JSON.stringify(value)]),
);
const dataOf = (record) => released[KEY_PREFIX + record.key].data;
const DAMAGE = {
  truncated: (text) => text.slice(0, -5),
  'of the wrong type': () => '{"version":1,"data":7}',
  'from a newer version': (text) => text.replace('"version":1', '"version":99'),
};

test('the released format opens whole', async () => {
  const store = await openRecordStore(memoryStorage(TEXTS));
  expect(RECORDS.map(store.get)).toEqual(RECORDS.map(dataOf));
  expect(store.takeTroubles()).toEqual([]);
});

describe.each(Object.entries(DAMAGE))('a value %s', (_, damage) => {
  test.each(RECORDS)('$key is set aside, and the rest survives', async (record) => {
    const key = KEY_PREFIX + record.key;
    const damaged = damage(TEXTS[key]);
    const storage = memoryStorage({ ...TEXTS, [key]: damaged });
    const store = await openRecordStore(storage);
    expect(RECORDS.map(store.get)).toEqual(
      RECORDS.map((one) => (one === record ? one.initial : dataOf(one))),
    );
    expect(store.takeTroubles()).toEqual(['damaged']);
    store.update(record, dataOf(record));
    await store.save();
    expect(storage.entries.get(`${KEY_PREFIX}set-aside/${record.key}/1`)).toBe(damaged);
  });
});

test('a field out of range costs only that field', () => {
  const good = dataOf(calculationRecord);
  const data = { ...good, adjustments: { ...good.adjustments, fajr: 99, isha: 5 } };
  expect(decodeRecord(calculationRecord, JSON.stringify({ version: 1, data }))).toEqual({
    whole: false,
    value: { ...good, adjustments: { ...good.adjustments, isha: 5 } },
  });
});

test('an older version goes through its migrations', () => {
  const record = defineRecord({
    key: 'k',
    schema: z.array(z.string()),
    initial: [],
    migrations: [String, (old) => [old]],
  });
  expect(decodeRecord(record, '{"version":1,"data":5}')).toEqual({ value: ['5'], whole: true });
});

test('a failed write is reported, and saved on the next try', async () => {
  const storage = memoryStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('full'));
  const store = await openRecordStore(storage);
  store.update(otherRowsRecord, ['duha']);
  await store.save();
  expect(store.takeTroubles()).toEqual(['unsaved']);
  expect(storage.entries.get(`${KEY_PREFIX}other-rows`)).toContain('duha');
});

test('erasing leaves no key, with a write under way or after it', async () => {
  const storage = memoryStorage({ ...TEXTS, [`${KEY_PREFIX}set-aside/place/1`]: '{' });
  const store = await openRecordStore(storage);
  store.update(otherRowsRecord, ['imsak']);
  await store.erase();
  store.update(otherRowsRecord, []);
  await store.save();
  expect([...storage.entries.keys()]).toEqual([]);
});
