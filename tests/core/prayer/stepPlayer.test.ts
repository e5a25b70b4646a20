import * as fc from 'fast-check';

import { arabicOf } from '@/lib/phraseLines';
import { createStepPlayer } from '@/src/core/application/prayer/stepPlayer';
import { buildSteps } from '@/src/core/domain/prayer/buildSteps';
import { DEFAULT_OPTIONS } from '@/src/core/domain/prayer/options';
import { fakeSounds } from '@/tests/support/fakeSounds';

const HOUR = 3_600_000;
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const recorded = (key) => (key === 'iqama' || key === 'amin' ? undefined : { uri: key });

function start({ at = 'intention', clip = recorded, ...options } = {}) {
  const { sounds, played } = fakeSounds();
  const { mode, ...rest } = { ...DEFAULT_OPTIONS, ...options };
  const steps = buildSteps({ mode, ...rest });
  const onAudioUnavailable = jest.fn();
  const arabicVoice = { speak: (text) => sounds.play({ uri: 'voice', text }) };
  const audio = { sounds, arabicVoice, clip };
  const player = createStepPlayer({ steps, mode, audio, arabicOf, onAudioUnavailable });
  player.goTo(steps.findIndex((step) => step.action === at));
  player.play();

  const sounding = () => played.filter((sound) => !sound.outcome);
  const end = (outcome = 'ended') => {
    played.at(-1).finish(outcome);
    return pass(0);
  };
  /** Lets a Guided prayer run, ending each sound as `outcomeOf` says. */
  async function runOut(outcomeOf = () => 'ended') {
    for (let i = 0; i < 2000 && player.getState().status === 'playing'; i++) {
      await (sounding().length ? end(outcomeOf(played.at(-1))) : pass(1000));
    }
  }
  const now = () => {
    const state = player.getState();
    return { ...state, action: state.steps[state.index].action };
  };
  return { player, steps, played, sounding, end, runOut, now, onAudioUnavailable };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Guided', () => {
  test('plays every phrase in order, each as often as it is said, and finishes', async () => {
    const { steps, played, runOut, now, onAudioUnavailable } = start();
    await runOut();
    expect(played.map(({ source }) => source.uri)).toEqual(
      steps.flatMap(({ phrase, repeat }) =>
        phrase ? Array(repeat).fill(phrase === 'amin' ? 'voice' : phrase) : [],
      ),
    );
    expect(now()).toMatchObject({ status: 'finished', stepsDone: steps.length });
    expect(onAudioUnavailable).not.toHaveBeenCalled();
  });

  test('waits for the audio, then leaves time to move', async () => {
    const { end, now } = start({ at: 'toRuku' });
    await pass(HOUR);
    await end();
    await pass(2400);
    expect(now().action).toBe('toRuku');
    await pass(200);
    expect(now().action).toBe('ruku');
  });

  test('waits at the Qibla check until Next', async () => {
    const { player, now } = start({ qibla: true, at: 'qibla' });
    await pass(HOUR);
    expect(now()).toMatchObject({ action: 'qibla', status: 'waiting' });
    player.next();
    expect(now()).toMatchObject({ action: 'intention', status: 'playing' });
  });

  test('pauses a sound or a rest, and goes on from the same place', async () => {
    const { player, played, end, now } = start({ at: 'toRuku' });
    player.pause();
    expect(played[0].paused).toBe(true);
    player.play();
    expect(played).toMatchObject([{ paused: false }]);
    await end();
    await pass(2000);
    player.pause();
    await pass(HOUR);
    expect(now().action).toBe('toRuku');
    player.play();
    await pass(600);
    expect(now().action).toBe('ruku');
  });

  test('stays paused and silent while stepping', async () => {
    const { player, sounding, now } = start({ at: 'toRuku' });
    player.pause();
    player.next();
    await pass(HOUR);
    expect(now()).toMatchObject({ action: 'ruku', status: 'paused' });
    expect(sounding()).toEqual([]);
  });

  test('pauses for a call, and is not resumed by the system', () => {
    const { played, now } = start({ at: 'ruku' });
    played[0].options.onInterruption(true);
    played[0].paused = false;
    played[0].options.onInterruption(false);
    expect([now().status, played[0].paused]).toEqual(['paused', true]);
  });

  test('pauses when another sound takes the speaker', async () => {
    const { player, played, end, now } = start({ at: 'ruku' });
    await end('stopped');
    await pass(HOUR);
    expect(now()).toMatchObject({ action: 'ruku', status: 'paused' });
    player.play();
    expect(played).toHaveLength(2);
  });

  test('does not skip a step when Next lands just as it moves on by itself', async () => {
    const { player, end, now } = start({ at: 'toRuku' });
    await end();
    await pass(2600);
    player.next();
    expect(now().action).toBe('ruku');
    player.next();
    expect(now().action).toBe('tasmi');
  });

  test('goes to sujood sahw at once when it is added at the tasleem', async () => {
    const { player, sounding, now } = start({ at: 'tasleemRight' });
    player.addSahw();
    await pass(0);
    expect(now().action).toBe('toSujood');
    expect(sounding().map(({ source }) => source.uri)).toEqual(['takbir']);
  });

  test('leaves nothing running when stopped', async () => {
    const { player, sounding, end } = start({ at: 'ruku' });
    await end();
    player.stop();
    await pass(0);
    expect([sounding().length, jest.getTimerCount()]).toEqual([0, 0]);
  });
});

describe('Practice', () => {
  test('plays the repeats and then waits for Next', async () => {
    const { player, played, end, now } = start({ mode: 'practice', at: 'ruku' });
    for (const round of [1, 2, 3]) {
      expect(now().round).toBe(round);
      await end();
      await pass(HOUR);
    }
    expect(played).toHaveLength(3);
    expect(now()).toMatchObject({ action: 'ruku', status: 'waiting' });
    player.repeat();
    expect(now()).toMatchObject({ action: 'ruku', round: 1, status: 'playing' });
  });

  test('finishes once, however many times Next is tapped', () => {
    const { player, steps, now } = start({ mode: 'practice' });
    steps.forEach(() => player.next());
    const finished = now();
    player.next();
    player.previous();
    expect(finished.status).toBe('finished');
    expect(now()).toEqual(finished);
  });
});

test.each(['guided', 'practice'])('quick taps in %s never overlap or skip', (mode) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('next', 'previous', 'repeat', 'play', 'pause', 'end', 'tick'), {
        maxLength: 30,
        size: 'max',
      }),
      async (taps) => {
        const { player, played, sounding, now } = start({ mode, at: 'refuge' });
        let { index } = now();
        for (const tap of taps) {
          if (tap === 'end') played.at(-1).finish('ended');
          else if (tap === 'tick') await pass(0);
          else player[tap]();
          index = Math.max(0, index + ({ next: 1, previous: -1 }[tap] ?? 0));
          expect(now().index).toBe(index);
          // The fake notes a sound's outcome a moment after it comes.
          await Promise.resolve();
          const audible = sounding().filter((sound) => !sound.paused);
          expect(audible.length).toBeLessThanOrEqual(now().status === 'playing' ? 1 : 0);
        }
        player.stop();
      },
    ),
  ),
);

describe('without sound', () => {
  test('Guided warns once and goes on to the end as text', async () => {
    const { played, runOut, now, onAudioUnavailable } = start();
    await runOut(() => 'failed');
    expect(now().status).toBe('finished');
    expect(onAudioUnavailable).toHaveBeenCalledTimes(1);
    expect(played.filter(({ source }) => source.uri !== 'voice')).toHaveLength(1);
  });

  test('the text sets the pace', async () => {
    const { end, now } = start({ at: 'tashahhud' });
    await end('failed');
    await pass(20_000);
    expect(now()).toMatchObject({ action: 'tashahhud', unheard: true });
    await pass(10_000);
    expect(now().action).toBe('salawat');
  });

  test('Repeat tries the recordings again', async () => {
    const { player, sounding, end, now } = start({ mode: 'practice', at: 'ruku' });
    await end('failed');
    expect(now()).toMatchObject({ status: 'waiting', unheard: true });
    player.repeat();
    expect([sounding().length, now().unheard]).toEqual([1, false]);
  });

  test('the voice speaks phrases without a recording, but never Quran', async () => {
    const { steps, played, runOut } = start({ iqama: true, at: 'iqama', clip: () => undefined });
    await runOut();
    const spoken = steps.filter((step) => step.phrase && !step.recitation);
    expect(new Set(played.map(({ source }) => source.text))).toEqual(
      new Set(spoken.map((step) => arabicOf(step.phrase))),
    );
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('a missing voice leaves the recordings on (iqama: %s)', async (iqama, warnings) => {
    const { played, runOut, onAudioUnavailable } = start({
      iqama,
      at: iqama ? 'iqama' : 'intention',
    });
    await runOut(({ source }) => (source.uri === 'voice' ? 'failed' : 'ended'));
    expect(played.at(-1).source.uri).toBe('tasleem');
    expect(onAudioUnavailable).toHaveBeenCalledTimes(warnings);
  });
});
