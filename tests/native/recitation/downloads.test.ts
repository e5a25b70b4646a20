import { Platform } from 'react-native';

import { createDownloads } from '@/src/core/application/recitation/downloads';
import { downloadFolder } from '@/src/core/infrastructure/recitation/downloadFolder';
import { staticHost } from '@/src/core/infrastructure/recitation/staticHost';

import { Directory, disk } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));

const TRACK = { reciterId: 'ibrahim-al-akhdar', surah: 110 };
const TIMINGS = { bytes: 1000, seconds: 30, starts: [0, 10, 20] };
const [JSON_FILE, MP3_FILE] = ['ibrahim-al-akhdar_110.json', 'ibrahim-al-akhdar_110.mp3'];

const pass = (seconds = 0) => jest.advanceTimersByTimeAsync(seconds * 1000);
const launch = () => createDownloads(downloadFolder, staticHost('https://audio.example/quran/'));
const entry = () => downloads.entries.get()['ibrahim-al-akhdar/110'];
const reply = (text, status = 200) => ({ ok: status === 200, status, text: async () => text });
let downloads;

async function start() {
  void downloads.start(TRACK);
  await pass();
  return disk.transfers.at(-1);
}

async function downloadWhole() {
  const transfer = await start();
  transfer.send(1000);
  transfer.end();
  await pass();
}

beforeEach(() => {
  jest.useFakeTimers();
  disk.reset();
  global.fetch = jest.fn(async () => reply(JSON.stringify(TIMINGS)));
  downloads = launch();
});
afterEach(() => jest.useRealTimers());

test('a download goes from remote through downloading to cached, and outlives a restart', async () => {
  expect(entry()).toBeUndefined();
  const transfer = await start();
  await start();
  expect(disk.transfers).toHaveLength(1);
  expect(transfer.url).toBe('https://audio.example/quran/ibrahim-al-akhdar/110.mp3');

  transfer.send(400);
  expect(entry()).toMatchObject({ state: 'downloading', percent: 40 });
  expect(downloads.soundOf(TRACK)).toBeUndefined();
  transfer.send(600);
  transfer.end();
  await pass();
  expect(disk.names()).toEqual([JSON_FILE, MP3_FILE]);
  expect(jest.getTimerCount()).toBe(0);

  downloads = launch();
  expect(entry()).toEqual({ track: TRACK, state: 'cached', bytes: 1000 });
  expect(downloads.soundOf(TRACK)).toEqual({
    source: { uri: `file:///documents/recitation/${MP3_FILE}` },
    timings: TIMINGS,
  });
});

const withTimings = (answer) => async () => {
  fetch.mockImplementationOnce(answer);
  await start();
  await pass(10);
};
const withAudio = (misbehave) => async () => misbehave(await start());
const neverAnswer = (_, { signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', reject));

/** iOS downloads to a file of its own, so its error comes with the room given back. */
function fillUpOnIos({ send, reject }) {
  disk.capacity = 900;
  send(800);
  disk.files.delete([...disk.files.keys()].find((uri) => uri.endsWith('.part')));
  reject(new Error('Unable to download a file'));
}

test.each([
  ['a 404 for the timings', 'transfer', withTimings(async () => reply('', 404))],
  ['a login page for the timings', 'transfer', withTimings(async () => reply('<html>'))],
  [
    "another surah's timings",
    'transfer',
    withTimings(async () => reply(JSON.stringify({ ...TIMINGS, starts: [0, 10] }))),
  ],
  ['a host that never answers', 'transfer', withTimings(neverAnswer)],
  ['a 404 for the audio', 'transfer', withAudio(({ reject }) => reject(new Error('status 404')))],
  ['a stall', 'transfer', withAudio(({ send }) => (send(300), pass(20)))],
  ['a cut connection', 'transfer', withAudio(({ send, reject }) => (send(300), reject('reset')))],
  ['a cut that passes for the end', 'transfer', withAudio(({ send, end }) => (send(999), end()))],
  ['a login page sent as 200', 'transfer', withAudio(({ send, end }) => (send(2048), end()))],
  ['a disk that is full', 'space', () => ((disk.capacity = 900), start())],
  ['a disk that fills up', 'space', withAudio(({ send }) => ((disk.capacity = 500), send(900)))],
  ['a disk that fills up on iOS', 'space', withAudio(fillUpOnIos)],
  [
    "a disk with only Android's reserve left",
    'space',
    withAudio(({ send }) => (Object.assign(disk, { capacity: 5500, reserve: 5000 }), send(900))),
  ],
  [
    'a cut connection with just enough room',
    'transfer',
    withAudio(({ send, reject }) => ((disk.capacity = 1100), send(800), reject('reset'))),
  ],
])('%s fails, leaves no audio, and can be retried', async (_, fault, provoke) => {
  await provoke();
  await pass();
  expect(entry()).toMatchObject({ state: 'failed', fault });
  expect(disk.names().filter((name) => name !== JSON_FILE)).toEqual([]);
  expect(launch().soundOf(TRACK)).toBeUndefined();

  disk.capacity = 1e9;
  await downloadWhole();
  expect(entry()).toMatchObject({ state: 'cached', bytes: 1000 });
});

test("timings stay out of the phone's HTTP cache, which no erase reaches", async () => {
  await start();
  expect(fetch.mock.lastCall[1].headers).toEqual({ 'Cache-Control': 'no-store' });
});

test('a browser sends no header that would need a preflight from the host', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'web');
  await staticHost('https://audio.example').timingsText(TRACK);
  platform.restore();
  expect(fetch.mock.lastCall[1].headers).toBeUndefined();
});

test('a slow download that keeps moving is not a stall', async () => {
  const transfer = await start();
  for (let step = 0; step < 10; step++) {
    await pass(15);
    transfer.send(100);
  }
  transfer.end();
  await pass();
  expect(entry().state).toBe('cached');
});

test('a download cut short by a killed app is failed at the next launch, its stump gone', async () => {
  (await start()).send(700);
  downloads = launch();
  expect(entry().state).toBe('failed');
  expect(disk.names()).toEqual([JSON_FILE]);
});

test('a cached file that was since lost or damaged is failed, and is not played', async () => {
  await downloadWhole();
  disk.files.set(`file:///documents/recitation/${MP3_FILE}`, 'short');
  expect(downloads.soundOf(TRACK)).toBeUndefined();
  expect(entry().state).toBe('failed');
  await downloadWhole();
  expect(downloads.soundOf(TRACK)).toBeDefined();
});

test('cancelling and deleting return to remote and leave nothing', async () => {
  (await start()).send(500);
  downloads.remove(TRACK);
  await pass();
  expect([entry(), disk.names()]).toEqual([undefined, []]);

  await downloadWhole();
  downloads.remove(TRACK);
  expect([entry(), disk.names()]).toEqual([undefined, []]);
});

test('a cancelled transfer that runs on cannot spoil the next', async () => {
  const deaf = Object.assign(await start(), { heedsAbort: false });
  downloads.remove(TRACK);
  const next = await start();
  next.send(200);
  deaf.send(1000);
  deaf.end();
  await pass();
  expect(entry()).toMatchObject({ state: 'downloading', percent: 20 });
  next.send(800);
  next.end();
  await pass();
  expect(disk.names()).toEqual([JSON_FILE, MP3_FILE]);
});

test('erasing while the timings are on their way writes nothing afterwards', async () => {
  void downloads.start(TRACK);
  downloads.removeAll();
  await pass();
  expect([entry(), disk.names(), disk.folders.size]).toEqual([undefined, [], 0]);
});

test('when deleting everything fails, the transfer that it ended can be tried again', async () => {
  (await start()).send(400);
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Busy');
  });
  expect(downloads.removeAll).toThrow('Busy');
  expect(entry()).toMatchObject({ state: 'failed' });
  await downloadWhole();
  expect(entry()).toMatchObject({ state: 'cached' });
});
