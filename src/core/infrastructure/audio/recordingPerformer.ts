import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import type { PlayOptions, SoundSource } from '@/src/core/application/audio/soundPlayer';
import type { Performer } from '@/src/core/application/audio/soundStage';
import { startWatchdog } from '@/src/core/application/audio/watchdog';

import { applyAudioMode } from './soundSession';

/** A load can hang and a browser can refuse to play, both without any error. */
const STALL_SECONDS = 10;

export const recordingPerformer =
  (source: SoundSource, options: PlayOptions = {}): Performer =>
  (finish) => {
    const { fromSeconds = 0, lockScreen, onProgress, onInterruption } = options;
    const player = createAudioPlayer(null, {
      updateInterval: 200,
      // Releasing the session could cut a phrase spoken next, but lets other apps' sound return.
      keepAudioSessionActive: !lockScreen,
    });
    let phase: 'preparing' | 'ready' | 'released' = 'preparing';
    let pausedBy: 'user' | 'system' | undefined;
    let position = fromSeconds;
    let hasAdvanced = false;
    let pendingSeeks = 0;

    const fail = () => finish('failed');

    function follow(status: AudioStatus) {
      if (status.error) return fail();
      if (phase !== 'ready' || pendingSeeks > 0) return;
      if (status.didJustFinish) return finish('ended');

      if (status.playing && !player.paused) {
        if (pausedBy) onInterruption?.(false);
        pausedBy = undefined;
        if (status.currentTime === position) return;
        position = status.currentTime;
        hasAdvanced = true;
        watchdog.feed();
        onProgress?.(position);
      } else if (hasAdvanced && !pausedBy && !status.isBuffering && player.paused) {
        pausedBy = 'system';
        onInterruption?.(true);
      }
    }

    async function seek(seconds: number) {
      position = seconds;
      watchdog.feed();
      pendingSeeks += 1;
      // Without zero tolerance iOS lands wherever is quickest.
      await player.seekTo(seconds, 0, 0);
      pendingSeeks -= 1;
    }

    async function prepare() {
      await applyAudioMode(lockScreen !== undefined);
      if (phase === 'released') return;
      player.replace(source);
      // Android ends background sound after about three minutes without these controls.
      if (lockScreen) player.setActiveForLockScreen(true, lockScreen);
      phase = 'ready';
      if (position > 0) await seek(position);
      if (phase === 'ready' && !pausedBy) player.play();
    }

    const listener = player.addListener('playbackStatusUpdate', follow);
    const watchdog = startWatchdog(STALL_SECONDS, fail, () => pausedBy !== undefined);
    prepare().catch(fail);

    return {
      pause() {
        pausedBy = 'user';
        player.pause();
      },
      resume() {
        pausedBy = undefined;
        hasAdvanced = false;
        watchdog.feed();
        if (phase === 'ready') player.play();
      },
      seek(seconds) {
        if (phase === 'ready') seek(seconds).catch(fail);
        else position = seconds;
      },
      release() {
        phase = 'released';
        watchdog.stop();
        listener.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  };
