import type { Mode } from '../../domain/prayer/options';
import { BREATH_MS, restMs, unheardMs } from '../../domain/prayer/pacing';
import { isAyah, type PhraseKey } from '../../domain/prayer/phrases';
import { withSahw } from '../../domain/prayer/sahw';
import type { Step } from '../../domain/prayer/steps';
import type { AudioServices, PlaybackOutcome } from '../audio/soundPlayer';
import { observed } from '../observed';
import { silence, type Pausable } from './silence';

export interface PlayerState {
  steps: readonly Step[];
  index: number;
  /** Which of the step's repeats is under way, from 1. */
  round: number;
  /** 'waiting' is a step with nothing left to play, which stays until Next. */
  status: 'playing' | 'paused' | 'waiting' | 'finished';
  /** The step has words, but no sound could be had for them. */
  unheard: boolean;
  stepsDone: number;
  /** Changes whenever a step begins, or begins again. */
  take: number;
}

interface PlayerSetup {
  steps: readonly Step[];
  mode: Mode;
  audio: AudioServices;
  arabicOf(phrase: PhraseKey): string;
  /** Called once a run at most. */
  onAudioUnavailable(): void;
}

export type StepPlayer = ReturnType<typeof createStepPlayer>;

// A tap this soon after Guided moved on was aimed at the step that has just left.
const LATE_TAP_MS = 350;

/** Whether Play and Repeat have anything to do on this step. */
export const isPlayable = (step: Step, mode: Mode) =>
  mode === 'guided' ? step.type !== 'qibla' : step.phrase !== undefined;

/** Walks through steps with their sound. It begins paused on the first. */
export function createStepPlayer({ mode, audio, arabicOf, ...setup }: PlayerSetup) {
  let state: PlayerState = {
    steps: setup.steps,
    index: 0,
    round: 1,
    status: 'paused',
    unheard: false,
    stepsDone: 0,
    take: 0,
  };
  const shown = observed(state);
  let current: Pausable | undefined;
  let recordingsFailed = false;
  let warned = false;
  let advancedAt = -Infinity;

  function change(changes: Partial<PlayerState>) {
    state = { ...state, ...changes };
    shown.set(state);
  }

  function enter(index: number, paused = state.status === 'paused') {
    if (state.status === 'finished') return;
    current?.stop();
    current = undefined;
    const step = state.steps[index];
    const begun = { stepsDone: Math.max(state.stepsDone, index), take: state.take + 1 };
    if (!step) return change({ ...begun, status: 'finished' });

    const status = paused ? 'paused' : isPlayable(step, mode) ? 'playing' : 'waiting';
    change({ ...begun, index, round: 1, unheard: false, status });
    if (status === 'playing') void perform(step, state.take);
  }

  async function perform(step: Step, take: number) {
    /** 'stopped' means that this take is over, whoever ended it. */
    async function through(sound: Pausable): Promise<PlaybackOutcome> {
      current = sound;
      if (state.status === 'paused') sound.pause();
      const outcome = await sound.done;
      if (state.take !== take) return 'stopped';
      current = undefined;
      // Another sound, such as the adhan, has taken the speaker.
      if (outcome === 'stopped') pause();
      return outcome;
    }

    async function once({ phrase }: Step): Promise<PlaybackOutcome> {
      if (phrase && !state.unheard) {
        const sound = soundOf(phrase);
        const outcome = sound ? await through(sound) : 'failed';
        if (outcome !== 'failed') return outcome;
        if (state.take !== take) return 'stopped';
        goWithoutSound(phrase);
      }
      if (mode === 'practice') return 'failed';
      return through(silence(unheardMs(phrase && arabicOf(phrase))));
    }

    const over = (outcome: PlaybackOutcome) => outcome === 'stopped' || state.take !== take;
    for (let round = 1; round <= step.repeat; round++) {
      if (round > 1) {
        if (over(await through(silence(BREATH_MS)))) return;
        change({ round });
      }
      const outcome = await once(step);
      if (over(outcome)) return;
      if (outcome === 'failed') break;
    }
    if (mode === 'practice') {
      if (state.status === 'playing') change({ status: 'waiting' });
    } else if (!over(await through(silence(restMs(step, state.steps[state.index + 1]))))) {
      advancedAt = Date.now();
      enter(state.index + 1);
    }
  }

  function soundOf(phrase: PhraseKey): Pausable | undefined {
    const clip = audio.clip(phrase);
    if (clip === undefined) {
      return isAyah(phrase) ? undefined : audio.arabicVoice.speak(arabicOf(phrase));
    }
    if (recordingsFailed) return undefined;
    return audio.sounds.play(clip, {
      // The system may resume a sound by itself, but the prayer goes on only when asked.
      onInterruption: (paused) => (paused || state.status === 'paused') && pause(),
    });
  }

  function goWithoutSound(phrase: PhraseKey) {
    const recorded = audio.clip(phrase) !== undefined;
    recordingsFailed ||= recorded;
    change({ unheard: true });
    // Amin has no recording, and one silent word is no reason for a warning in every prayer.
    if (warned || (phrase === 'amin' && !recorded)) return;
    warned = true;
    setup.onAudioUnavailable();
  }

  function pause() {
    current?.pause();
    if (state.status === 'playing') change({ status: 'paused' });
  }

  /** Begins the step again, and gives failed recordings another try. */
  function repeat() {
    recordingsFailed = false;
    enter(state.index, false);
  }

  return {
    getState: shown.get,
    subscribe: shown.subscribe,
    play() {
      if (state.status === 'playing') return;
      if (!current) return repeat();
      current.resume();
      change({ status: 'playing' });
    },
    pause,
    repeat,
    next() {
      const late = Math.abs(Date.now() - advancedAt) < LATE_TAP_MS;
      advancedAt = -Infinity;
      if (!late) enter(state.index + 1);
    },
    previous() {
      advancedAt = -Infinity;
      enter(Math.max(0, state.index - 1));
    },
    goTo: (index: number) => enter(index),
    addSahw() {
      const steps = withSahw(state.steps, state.index);
      const atTasleem = steps[state.index] !== state.steps[state.index];
      change({ steps });
      if (atTasleem) enter(state.index);
    },
    /** Lets go of the speaker and of every timer. */
    stop: () => enter(state.index, true),
  };
}
