import { players, setAudioModeAsync } from 'expo-audio';
import * as speech from 'expo-speech';

import { createDeviceAudio } from '@/src/core/infrastructure/audio/deviceAudio';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));

const pass = (seconds = 0) => jest.advanceTimersByTimeAsync(seconds * 1000);
const outcomeOf = (playback) => Promise.race([playback.done, pass().then(() => 'unsettled')]);
const ARABIC = { identifier: 'maged', language: 'ar-SA' };
let audio;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  players.length = 0;
  speech.getAvailableVoicesAsync.mockResolvedValue([ARABIC]);
  audio = createDeviceAudio();
});
afterEach(() => jest.useRealTimers());

describe('a recording', () => {
  async function play(options) {
    const playback = audio.sounds.play(7, options);
    await pass();
    return { playback, player: players.at(-1) };
  }

  test('plays through the silent switch, and ends once though the web repeats the end', async () => {
    const { playback, player } = await play();
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: false }),
    );
    expect(player.options.keepAudioSessionActive).toBe(true);
    expect(player.calls).toEqual([['replace', 7], ['play']]);

    player.report({ didJustFinish: true });
    player.report({ didJustFinish: true });
    playback.pause();
    playback.stop();
    expect(await playback.done).toBe('ended');
    expect(player.isReleased).toBe(true);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('seeks exactly before it starts, and reports no moment from before a seek', async () => {
    const onProgress = jest.fn();
    const { playback, player } = await play({ fromSeconds: 12.5, onProgress });
    expect(player.calls.slice(1)).toEqual([['seekTo', 12.5, 0, 0], ['play']]);
    player.report({ currentTime: 12.7 });
    playback.seek(3);
    player.report({ currentTime: 12.9 });
    await pass();
    player.report({ currentTime: 3.2 });
    expect(onProgress.mock.calls).toEqual([[12.7], [3.2]]);
  });

  test('plays on behind the lock screen only when asked to', async () => {
    const lockScreen = { title: 'Al-Mulk', artist: 'A reciter' };
    const { player } = await play({ lockScreen });
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
      }),
    );
    expect(player.calls).toContainEqual(['setActiveForLockScreen', true, lockScreen]);
    await play();
    expect(setAudioModeAsync.mock.lastCall[0].shouldPlayInBackground).toBe(false);
  });

  test('fails on the one event that carries an error', async () => {
    const { playback, player } = await play();
    player.report({ error: 'Source error' });
    expect(await playback.done).toBe('failed');
  });

  test('fails when it claims to play and never advances, as under blocked autoplay', async () => {
    const { playback, player } = await play();
    for (let second = 0; second < 10; second++) {
      player.report({ playing: true, currentTime: 0 });
      await pass(1);
    }
    expect(await outcomeOf(playback)).toBe('failed');
  });

  test('outlasts the stall limit while it advances, and fails once a stream runs dry', async () => {
    const { playback, player } = await play();
    for (let second = 1; second < 30; second++) {
      player.report({ currentTime: second });
      await pass(1);
    }
    expect(await outcomeOf(playback)).toBe('unsettled');
    player.paused = true; // Android calls a buffering player paused
    player.report({ currentTime: 29, playing: true, isBuffering: true });
    await pass(10);
    expect(await outcomeOf(playback)).toBe('failed');
  });

  test('waits through a pause by the system, and reports it', async () => {
    const onInterruption = jest.fn();
    const { playback, player } = await play({ onInterruption });
    player.report({ currentTime: 1 });
    player.paused = true;
    player.report({ currentTime: 1 });
    await pass(600);
    player.paused = false;
    player.report({ currentTime: 1.2 });
    expect(onInterruption.mock.calls).toEqual([[true], [false]]);
    expect(await outcomeOf(playback)).toBe('unsettled');
  });

  test('fails, and does not throw, when iOS refuses to resume it during a call', async () => {
    const { playback, player } = await play();
    playback.pause();
    player.play = () => {
      throw new Error('Session activation failed');
    };
    playback.resume();
    expect(await playback.done).toBe('failed');
    expect(player.isReleased).toBe(true);
  });

  test('stays silent when paused before it has loaded, until resumed', async () => {
    const playback = audio.sounds.play(7);
    playback.pause();
    await pass(600);
    expect(players[0].paused).toBe(true);
    playback.resume();
    expect(players[0].paused).toBe(false);
    expect(await outcomeOf(playback)).toBe('unsettled');
  });

  test('never overlaps another, however quick the taps', async () => {
    const playbacks = [1, 2, 3].map((source) => audio.sounds.play(source));
    await pass();
    expect(players.map((player) => !player.paused)).toEqual([false, false, true]);
    expect(await playbacks[0].done).toBe('stopped');
    playbacks[1].stop();
    expect(await outcomeOf(playbacks[2])).toBe('unsettled');
  });
});

describe('the Arabic voice', () => {
  const TEXT = 'آمِين';
  async function speak() {
    const playback = audio.arabicVoice.speak(TEXT);
    await pass();
    return { playback, callbacks: speech.speak.mock.lastCall?.[1] };
  }

  test('is a local Arabic one, named by its id', async () => {
    speech.getAvailableVoicesAsync.mockResolvedValue([
      { identifier: 'mapudungun', language: 'arn-CL' },
      { identifier: 'remote', language: 'ar', localService: false },
      { identifier: 'ar-xa-x-arc-network', language: 'ar' },
      { identifier: 'local', language: 'ar_EG', localService: true },
    ]);
    const { playback, callbacks } = await speak();
    expect(setAudioModeAsync).toHaveBeenCalled();
    expect(callbacks).toMatchObject({ voice: 'local', language: 'ar' });
    callbacks.onDone();
    expect(await playback.done).toBe('ended');
  });

  test.each([
    ['no Arabic voice', async () => [{ identifier: 'en', language: 'en-US' }]],
    ['only a remote one', async () => [{ ...ARABIC, localService: false }]],
    ['no speech at all', () => Promise.reject(new TypeError('speechSynthesis is undefined'))],
  ])('fails at once with %s', async (_, voices) => {
    speech.getAvailableVoicesAsync.mockImplementation(voices);
    expect(await outcomeOf((await speak()).playback)).toBe('failed');
    expect(speech.speak).not.toHaveBeenCalled();
  });

  test('waits only once for a list that hangs, and uses it if it comes', async () => {
    let answer;
    speech.getAvailableVoicesAsync.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    const { playback } = await speak();
    await pass(1.5);
    expect(await outcomeOf(playback)).toBe('failed');
    expect(await outcomeOf((await speak()).playback)).toBe('failed');
    answer([ARABIC]);
    await pass();
    expect((await speak()).callbacks.voice).toBe('maged');
  });

  test('fails when nothing ever calls back', async () => {
    const { playback } = await speak();
    await pass(10);
    expect(await outcomeOf(playback)).toBe('failed');
  });

  test('says the phrase again after a pause, whichever callback the stop brings', async () => {
    const { playback, callbacks } = await speak();
    playback.pause();
    expect(speech.stop).toHaveBeenCalledTimes(1);
    await pass(600);
    playback.resume();
    playback.resume();
    await pass();
    [callbacks.onDone, callbacks.onStopped, callbacks.onError].forEach((callback) => callback());
    expect(await outcomeOf(playback)).toBe('unsettled');
    expect(speech.speak).toHaveBeenCalledTimes(2);
    speech.speak.mock.lastCall[1].onDone();
    expect(await playback.done).toBe('ended');
  });

  test('takes turns with recordings', async () => {
    const recording = audio.sounds.play(7);
    const { playback } = await speak();
    expect(await recording.done).toBe('stopped');
    audio.sounds.play(7);
    expect(await playback.done).toBe('stopped');
    expect(speech.stop).toHaveBeenCalledTimes(1);
  });
});

test('the beep is always bundled, and an unknown key is not', () => {
  expect(audio.clip('beep')).toBeDefined();
  expect(audio.clip('2:255')).toBeUndefined();
});
