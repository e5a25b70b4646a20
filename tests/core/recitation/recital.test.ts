import { createRecital } from '@/src/core/application/recitation/recital';
import { parseTimings } from '@/src/core/domain/recitation/timings';
import { fakeSounds } from '@/tests/support/fakeSounds';

const TIMINGS = { bytes: 1000, seconds: 21, starts: [0, 9.5, 12.4, 15.8] };
const settle = () => new Promise((resolve) => setImmediate(resolve));

function setUp(load = async () => ({ source: 7, timings: TIMINGS })) {
  const { sounds, played } = fakeSounds();
  const onUnavailable = jest.fn();
  const recital = createRecital({ sounds, load, onUnavailable });
  return { recital, sounds, played, onUnavailable, state: recital.state.get };
}

async function playingFrom(ayah) {
  const parts = setUp();
  parts.recital.playFrom(ayah);
  await settle();
  const [sound] = parts.played;
  sound.options.onProgress(sound.options.fromSeconds);
  return { ...parts, sound };
}

test('follows the verses, telling the reader only when one changes, and ends quietly', async () => {
  const { recital, sound, state, onUnavailable } = await playingFrom(2);
  expect(sound.options.fromSeconds).toBe(9.5);
  const ayahs = [];
  recital.state.subscribe(() => ayahs.push(state().ayah));
  [9.499, 10, 11, 12.3, 12.5, 14, 16, 20.9].forEach(sound.options.onProgress);
  expect(recital.position.get()).toBe(20);
  sound.finish('ended');
  await settle();
  expect(ayahs).toEqual([3, 4, null]);
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('moves while paused without playing, but "play from here" plays', async () => {
  const { recital, sound, state, played } = await playingFrom(1);
  recital.pause();
  recital.goTo(3);
  recital.goTo(5);
  recital.seek(10);
  expect([state().status, state().ayah, sound.paused]).toEqual(['paused', 2, true]);
  recital.playFrom(4);
  expect([state().status, state().ayah, sound.paused]).toEqual(['playing', 4, false]);
  expect(sound.seeks).toEqual([12.4, 10, 15.8]);
  expect(played).toHaveLength(1);
});

test('starts at the verse tapped last while it loads', async () => {
  const { recital, played } = setUp();
  [1, 4, 3].forEach(recital.playFrom);
  await settle();
  expect(played.map(({ options }) => options.fromSeconds)).toEqual([12.4]);
});

test.each(['stop', 'pause'])('plays nothing after a %s during the load', async (action) => {
  const { recital, played, state } = setUp();
  recital.playFrom(1);
  recital[action]();
  await settle();
  expect([played, state().status]).toEqual([[], 'idle']);
});

test('shows a pause from the lock screen', async () => {
  const { sound, state } = await playingFrom(1);
  sound.options.onInterruption(true);
  expect(state().status).toBe('paused');
  sound.options.onInterruption(false);
  expect(state().status).toBe('playing');
});

test('gives way to another sound without complaint', async () => {
  const { sounds, state, onUnavailable } = await playingFrom(1);
  sounds.play(8);
  await settle();
  expect(state().status).toBe('idle');
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('says once that audio is unavailable when the load or the sound fails', async () => {
  const unloaded = setUp(() => Promise.reject(new Error('HTTP 404')));
  unloaded.recital.playFrom(1);
  const broken = await playingFrom(2);
  broken.sound.finish('failed');
  await settle();
  for (const { state, onUnavailable } of [unloaded, broken]) {
    expect(state()).toMatchObject({ status: 'idle', ayah: null });
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  }
});

test.each([
  { starts: [0, 9.5, 12.4] },
  { starts: [0, 12.4, 9.5, 15.8] },
  { seconds: 15 },
  { bytes: 0 },
])('timings with %j are refused', (fault) => {
  expect(parseTimings(JSON.stringify(TIMINGS), 4)).toEqual(TIMINGS);
  expect(() => parseTimings(JSON.stringify({ ...TIMINGS, ...fault }), 4)).toThrow();
});
