import { createSoundStage } from '@/src/core/application/audio/soundStage';

/** A silent player on the real stage. A test ends each sound with its `finish`. */
export function fakeSounds() {
  const perform = createSoundStage();
  const played = [];
  const play = (source, options = {}) => {
    const sound = { source, options, paused: false, seeks: [], outcome: undefined };
    const playback = perform((finish) => {
      played.push(Object.assign(sound, { finish }));
      return {
        pause: () => (sound.paused = true),
        resume: () => (sound.paused = false),
        seek: (seconds) => sound.seeks.push(seconds),
        release() {},
      };
    });
    playback.done.then((outcome) => (sound.outcome = outcome));
    return playback;
  };
  return { sounds: { play }, played };
}
