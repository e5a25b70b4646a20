import { positionKeeper } from '@/src/core/application/quran/positionKeeper';
import { readingPositionRecord } from '@/src/core/application/quran/readerRecords';
import { openRecordStore } from '@/src/core/application/storage/recordStore';
import { memoryStorage } from '@/tests/support/memoryStorage';

async function reading() {
  jest.useFakeTimers();
  const store = await openRecordStore(memoryStorage());
  const writes = jest.spyOn(store, 'update');
  const keeper = positionKeeper(store, { now: () => 7 }, { surah: 2, ayah: 1 });
  return { keeper, writes, stored: () => store.get(readingPositionRecord) };
}

afterEach(() => jest.useRealTimers());

test('a three-second scroll through a hundred verses writes three times', async () => {
  const { keeper, writes, stored } = await reading();
  for (let ayah = 1; ayah <= 100; ayah++) {
    keeper.see(ayah);
    jest.advanceTimersByTime(29);
  }
  jest.runAllTimers();
  expect(writes).toHaveBeenCalledTimes(3);
  expect(stored()).toEqual({ surah: 2, ayah: 100, updatedAt: 7 });
});

test('leaving writes the last verse at once, and nothing later', async () => {
  const { keeper, stored } = await reading();
  keeper.see(5);
  keeper.see(6);
  keeper.flush();
  expect(stored().ayah).toBe(6);
  expect(jest.getTimerCount()).toBe(0);
});
