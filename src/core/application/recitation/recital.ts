import type { Playback, PlayOptions, SoundPlayer } from '@/src/core/application/audio/soundPlayer';
import { observed } from '@/src/core/application/observed';
import { ayahAtSecond, type VerseTimings } from '@/src/core/domain/recitation/timings';

import type { TimedSound } from './sources';

interface RecitalState {
  /** 'loading' lasts until sound is heard. */
  status: 'idle' | 'loading' | 'playing' | 'paused';
  ayah: number | null;
  /** The surah's length, or 0 while it is unknown. */
  seconds: number;
}

interface RecitalNeeds {
  sounds: SoundPlayer;
  load(): Promise<TimedSound>;
  lockScreen: PlayOptions['lockScreen'];
  onUnavailable(): void;
}

const IDLE: RecitalState = { status: 'idle', ayah: null, seconds: 0 };

/** Plays one surah and follows its verses. */
export function createRecital({ sounds, load, lockScreen, onUnavailable }: RecitalNeeds) {
  const state = observed(IDLE);
  /** Whole seconds played, kept apart so that only the seek bar follows the clock. */
  const position = observed(0);
  let run: { playback?: Playback; timings?: VerseTimings } | undefined;

  function change(changes: Partial<RecitalState>) {
    const now = state.get();
    const next = { ...now, ...changes };
    if (next.status !== now.status || next.ayah !== now.ayah || next.seconds !== now.seconds) {
      state.set(next);
    }
  }

  function stop() {
    run?.playback?.stop();
    run = undefined;
    state.set(IDLE);
    position.set(0);
  }

  function follow(timings: VerseTimings, seconds: number, changes?: Partial<RecitalState>) {
    position.set(Math.floor(seconds));
    change({ ayah: ayahAtSecond(timings, seconds), ...changes });
  }

  async function begin() {
    const mine: typeof run = (run = {});
    const sound = await load().catch(() => undefined);
    if (run !== mine) return;

    if (sound) {
      const { source, timings } = sound;
      // The verse is read only now, since it may have been changed during the load.
      const fromSeconds = timings.starts[(state.get().ayah ?? 1) - 1] ?? 0;
      mine.timings = timings;
      follow(timings, fromSeconds, { seconds: timings.seconds });
      mine.playback = sounds.play(source, {
        fromSeconds,
        lockScreen,
        onProgress: (seconds) => follow(timings, seconds, { status: 'playing' }),
        onInterruption: (paused) => change({ status: paused ? 'paused' : 'playing' }),
      });
    }
    const outcome = (await mine.playback?.done) ?? 'failed';
    if (run !== mine) return;
    stop();
    if (outcome === 'failed') onUnavailable();
  }

  function seek(seconds: number) {
    if (!run?.timings) return;
    run.playback?.seek(seconds);
    follow(run.timings, seconds);
  }

  /** Moves to a verse, and stays paused if it was. */
  function goTo(ayah: number) {
    const start = run?.timings?.starts[ayah - 1];
    if (start !== undefined) seek(start);
    else if (run && !run.timings) change({ ayah });
  }

  function resume() {
    if (state.get().status !== 'paused') return;
    run?.playback?.resume();
    change({ status: 'playing' });
  }

  return {
    state,
    position,
    seek,
    goTo,
    resume,
    stop,

    playFrom(ayah: number) {
      if (run) {
        goTo(ayah);
        resume();
      } else {
        change({ status: 'loading', ayah });
        void begin();
      }
    },

    pause() {
      if (!run?.playback) return stop();
      run.playback.pause();
      change({ status: 'paused' });
    },
  };
}
