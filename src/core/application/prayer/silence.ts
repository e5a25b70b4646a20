import type { Playback, PlaybackOutcome } from '../audio/soundPlayer';

export type Pausable = Omit<Playback, 'seek'>;

/** A wait that can be paused and stopped like a sound. */
export function silence(ms: number): Pausable {
  let settle: (outcome: PlaybackOutcome) => void;
  const done = new Promise<PlaybackOutcome>((resolve) => (settle = resolve));
  let remaining = ms;
  let running: { timer: ReturnType<typeof setTimeout>; since: number } | undefined;

  function resume() {
    running ??= { timer: setTimeout(() => settle('ended'), remaining), since: Date.now() };
  }
  function pause() {
    if (!running) return;
    clearTimeout(running.timer);
    remaining -= Math.max(0, Date.now() - running.since);
    running = undefined;
  }

  resume();
  return {
    done,
    pause,
    resume,
    stop() {
      pause();
      settle('stopped');
    },
  };
}
