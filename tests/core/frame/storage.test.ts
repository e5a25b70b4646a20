import { readdirSync, readFileSync } from 'node:fs';

import * as v from 'valibot';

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
import {
  OUT_OF_RANGE,
  RELEASED,
  RELEASED_TEXTS as TEXTS,
  textWith,
  withValue,
} from '@/tests/support/damagedData';
import { memoryStorage } from '@/tests/support/memoryStorage';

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
const dataOf = (record) => RELEASED[record.key];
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

test('every record in the source is among those tested here', () => {
  const sources = ['app', 'components', 'hooks', 'lib', 'providers', 'src'].flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => readFileSync(`${folder}/${file}`, 'utf8')),
  );
  expect(sources.join('').match(/\bdefineRecord[<(]/g)).toHaveLength(RECORDS.length);
  const keys = RECORDS.map(({ key }) => key).sort();
  expect(Object.keys(RELEASED).sort()).toEqual(keys);
  expect(Object.keys(OUT_OF_RANGE).sort()).toEqual(keys);
});

/** What a damaged text reads as. It must be told, set aside, and cost no other record. */
async function readDamaged(record, damaged) {
  const storage = memoryStorage({ ...TEXTS, [KEY_PREFIX + record.key]: damaged });
  const store = await openRecordStore(storage);
  const others = RECORDS.filter((one) => one !== record);
  const value = store.get(record);
  expect(others.map(store.get)).toEqual(others.map(dataOf));
  expect(store.takeTroubles()).toEqual(['damaged']);
  store.update(record, dataOf(record));
  await store.save();
  expect(storage.entries.get(`${KEY_PREFIX}set-aside/${record.key}/1`)).toBe(damaged);
  return value;
}

const pathsIn = (data) =>
  Object.entries(typeof data === 'object' ? (data ?? {}) : {}).flatMap(([step, value]) => [
    step,
    ...pathsIn(value).map((rest) => `${step}.${rest}`),
  ]);

describe.each(Object.entries(DAMAGE))('a value %s', (_, damage) => {
  test.each(RECORDS)('$key goes back to its initial value', async (record) => {
    const damaged = damage(TEXTS[KEY_PREFIX + record.key]);
    expect(await readDamaged(record, damaged)).toEqual(record.initial);
  });
});

describe.each(RECORDS)('$key', (record) => {
  test.each(OUT_OF_RANGE[record.key])('out of range at "%s"', async (path, bad, changes) => {
    const expected = Object.entries(changes).reduce(
      (data, [where, value]) => withValue(data, where, value),
      dataOf(record),
    );
    expect(await readDamaged(record, textWith(record.key, path, bad))).toEqual(expected);
  });

  test('no field lets a value of the wrong type through', async () => {
    for (const path of pathsIn(dataOf(record))) {
      const value = await readDamaged(record, textWith(record.key, path, [['wrong']]));
      expect(JSON.stringify(value)).not.toContain('wrong');
    }
  });
});

test('a list in the place of an object costs that object alone', async () => {
  const value = await readDamaged(calculationRecord, textWith('calculation', 'adjustments', []));
  const { adjustments } = calculationRecord.initial;
  expect(value).toEqual({ ...dataOf(calculationRecord), adjustments });
});

test('a field that a newer version added is set aside before it is written over', async () => {
  const text = textWith('calculation', 'adjustments.imsak', 5);
  expect(await readDamaged(calculationRecord, text)).toEqual(dataOf(calculationRecord));
});

test('a value that cannot be read, or copied aside, is never written over', async () => {
  const texts = { ...TEXTS, [`${KEY_PREFIX}other-rows`]: '{' };
  const storage = memoryStorage(texts);
  const { getItem, setItem } = storage;
  storage.getItem = (key) => (key.endsWith('place') ? Promise.reject(new Error()) : getItem(key));
  storage.setItem = (key, text) =>
    key.includes('set-aside') ? Promise.reject(new Error()) : setItem(key, text);
  const store = await openRecordStore(storage);
  store.update(placeRecord, { ...dataOf(placeRecord), name: 'Elsewhere' });
  store.update(otherRowsRecord, ['imsak']);
  await store.save();
  expect(store.takeTroubles().sort()).toEqual(['damaged', 'unreadable', 'unsaved']);
  expect(Object.fromEntries(storage.entries)).toEqual(texts);
});

describe('with a second browser tab', () => {
  async function twoTabs() {
    const storage = memoryStorage(TEXTS);
    const [first, second] = [await openRecordStore(storage), await openRecordStore(storage)];
    RECORDS.forEach(second.get);
    return { storage, first, second };
  }

  test("a change builds on the other tab's", async () => {
    const { storage, first, second } = await twoTabs();
    const key = `${KEY_PREFIX}other-rows`;
    first.update(otherRowsRecord, (rows) => [...rows, 'imsak']);
    await first.save();
    second.adopt(key, storage.entries.get(key));
    second.adopt('another-app', null);
    second.update(otherRowsRecord, (rows) => [...rows, 'lastThird']);
    await second.save();
    expect(JSON.parse(storage.entries.get(key)).data).toEqual(['duha', 'imsak', 'lastThird']);
  });

  test('an erase in the other tab leaves nothing to write back', async () => {
    const { first, second } = await twoTabs();
    await first.erase();
    second.adopt(`${KEY_PREFIX}offers`, null);
    expect(RECORDS.map(second.get)).toEqual(RECORDS.map(({ initial }) => initial));
  });
});

test('an older version goes through its migrations', () => {
  const record = defineRecord({
    key: 'k',
    schema: v.array(v.string()),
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
