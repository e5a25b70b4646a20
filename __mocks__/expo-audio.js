/* global jest */
// The real module cannot load in Jest. This one behaves as its sources do: failure and the end are
// each told in one event, calls return nothing, and a released player throws.
export const players = [];
export const setAudioModeAsync = jest.fn(async () => {});

export function createAudioPlayer(source, options) {
  const listeners = new Set();
  const call =
    (name, effect = () => {}) =>
    (...values) => {
      if (player.isReleased) throw new Error('The player was released.');
      player.calls.push([name, ...values]);
      return effect(...values);
    };
  const player = {
    options,
    calls: [],
    paused: true,
    isReleased: false,
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    replace: call('replace'),
    setActiveForLockScreen: call('setActiveForLockScreen'),
    seekTo: call('seekTo', async () => {}),
    play: call('play', () => void (player.paused = false)),
    pause: call('pause', () => void (player.paused = true)),
    remove: call('remove'),
    release: call('release', () => void (player.isReleased = true)),
    report(status) {
      const usual = { currentTime: 0, playing: !player.paused, isBuffering: false, error: null };
      listeners.forEach((listener) => listener({ ...usual, didJustFinish: false, ...status }));
    },
  };
  players.push(player);
  return player;
}
