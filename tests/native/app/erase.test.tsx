import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { RELEASED, RELEASED_TEXTS, textWith } from '@/tests/support/damagedData';
import { fakeAppState } from '@/tests/support/fakeAppState';
import { launchApp, pass, press } from '@/tests/support/launchApp';
import { memoryStorage } from '@/tests/support/memoryStorage';

import { Directory, disk } from '../recitation/fakeFileSystem';
import { newPhone } from '../reminders/phone';

jest.mock('expo-file-system', () => jest.requireActual('../recitation/fakeFileSystem'));

const FAILED = /Not everything could be deleted/;
const TIMINGS = { bytes: 1000, seconds: 30, starts: [0, 10, 20] };
const PARIS = { name: 'Paris', lat: 48.85, lon: 2.35, timezone: 'Europe/Paris' };
const after = (ms, value) => new Promise((resolve) => setTimeout(resolve, ms, value));
const ayahs = [1, 2, 3].map((ayah) => ({ surah: 110, ayah, arabic: 'ا', translation: `${ayah}` }));

let phone, storage, appBecomes, arrive;

async function launch() {
  const fix = new Promise((resolve) => (arrive = () => resolve({ ...PARIS, accuracyKm: 0 })));
  await launchApp('/settings', {
    storage,
    services: {
      position: { fix: () => fix },
      cities: {
        nearestCity: async () => ({ ...RELEASED.place, ...PARIS }),
        zoneAt: async () => 'UTC',
      },
      quranText: { read: async () => ({ basmala: '', verses: ayahs }) },
      bundledRecitation: () => undefined,
      recitationHost: {
        audioUrl: () => '110.mp3',
        timingsText: async () => JSON.stringify(TIMINGS),
      },
    },
  });
  expect(phone.alarms.size).toBe(7);
}

async function startDownload() {
  await act(async () => router.push('/surah/110'));
  await press(/^Download/);
  const [transfer] = disk.transfers;
  await act(async () => transfer.send(400));
  return transfer;
}

async function confirmErase() {
  await press('Delete my data');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Delete' })));
}

const remains = () => [...storage.entries.keys(), ...disk.names(), ...phone.requests.keys()];

beforeEach(() => {
  phone = newPhone('android');
  phone.permission = 'granted';
  jest.useFakeTimers({ now: phone.now });
  appBecomes = fakeAppState();
  disk.reset();
  storage = memoryStorage({
    ...RELEASED_TEXTS,
    'prayer-guide/preferences': textWith('preferences', 'language', 'en'),
    // Days old, so that the app asks for a new fix as it opens.
    'prayer-guide/place': textWith('place', 'source', 'gps'),
    'prayer-guide/set-aside/place/1': '{"version":1,"data":{"lat":51.5',
  });
});

test('nothing remains of a download, a write, a reschedule, a fix and a reading under way', async () => {
  await launch();
  const transfer = await startDownload();
  transfer.heedsAbort = false;
  // The reader stays open under Settings, and holds back its last position.
  const verses = screen.getByTestId('verses');
  await act(async () => router.push('/settings'));
  await press('Delete my data');

  const { setItem, multiRemove } = storage;
  // The app may be closed the moment that it is done, so a later tidying would not count.
  let atTheEnd;
  storage.multiRemove = (keys) => multiRemove(keys).then(() => (atTheEnd = remains()));
  storage.setItem = jest.fn((key, text) => after(3000).then(() => setItem(key, text)));
  await pass(1500);
  phone.intercept = jest.fn(() => after(100));
  await appBecomes('active');
  await pass(700);
  for (const y of [2000, 0]) fireEvent.scroll(verses, { nativeEvent: { contentOffset: { y } } });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Delete' })));
  await pass(500);
  expect(storage.setItem.mock.calls).toEqual([
    ['prayer-guide/readingPosition', expect.any(String)],
  ]);

  expect(transfer.signal.aborted).toBe(true);
  expect(phone.intercept).toHaveBeenCalledWith('schedule', expect.any(String));

  await appBecomes('active');
  await act(async () => arrive());
  for (let second = 0; second < 5; second++) await pass();
  expect(atTheEnd).toEqual([]);

  await act(async () => (transfer.send(600), transfer.end()));
  await pass(5000);
  expect(screen.getByText('Welcome')).toBeVisible();
  expect(remains()).toEqual([]);
});

test.each([
  ['the keys', () => jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('Busy'))],
  ['the files', () => jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(busy)],
  ['the reminders', () => jest.spyOn(phone, 'intercept').mockImplementationOnce(busy)],
])(
  'if %s cannot be deleted it says so, reminders still ring, and a retry works',
  async (_, jam) => {
    await launch();
    await startDownload();
    await act(async () => router.back());
    jam();
    await confirmErase();
    await pass();
    await pass();
    expect(screen.getByText(FAILED)).toBeVisible();
    expect(phone.alarms.size).toBe(7);
    expect(storage.entries.has('prayer-guide/bookmarks/2')).toBe(true);

    await confirmErase();
    await pass();
    await pass();
    expect(screen.getByText('Welcome')).toBeVisible();
    expect(remains()).toEqual([]);
  },
);

function busy() {
  throw new Error('Busy');
}

test('Cancel deletes nothing', async () => {
  await launch();
  const before = remains();
  await press('Delete my data');
  await press('Cancel');
  expect(remains()).toEqual(before);
});
