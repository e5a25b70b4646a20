import type { Playback, PlaybackOutcome } from './soundPlayer';

/** What a sound offers once begun. `release` silences it for good, and is called exactly once. */
type Controls = Pick<Playback, 'pause' | 'resume' | 'seek'> & { release(): void };

/** Begins a sound, which calls `finish` (never before it returns) when it ends or fails. */
export type Performer = (finish: (outcome: PlaybackOutcome) => void) => Controls;

type SoundStage = (performer: Performer) => Playback;

/** Gives one sound at a time the speaker, settles it once and ignores its controls afterwards. */
export function createSoundStage(): SoundStage {
  let current: Playback | undefined;

  return (performer) => {
    current?.stop();
    let controls: Controls | undefined;
    let settle: (outcome: PlaybackOutcome) => void;
    const done = new Promise<PlaybackOutcome>((resolve) => (settle = resolve));
    const finish = (outcome: PlaybackOutcome) => {
      const active = controls;
      controls = undefined;
      settle(outcome);
      active?.release();
    };

    try {
      controls = performer(finish);
    } catch {
      finish('failed');
    }
    current = {
      done,
      pause: () => controls?.pause(),
      resume() {
        try {
          controls?.resume();
        } catch {
          // iOS throws while a call holds the speaker.
          finish('failed');
        }
      },
      seek: (seconds) => controls?.seek(seconds),
      stop: () => finish('stopped'),
    };
    return current;
  };
}
