import { useEffect, useState } from 'react';

import { useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToast } from '@/providers/ToastProvider';
import type { Playback, PlayOptions } from '@/src/core/application/audio/soundPlayer';

interface ClipOptions extends PlayOptions {
  failsQuietly?: boolean;
}

/** Plays bundled clips by key, and stops when its owner goes away. */
export function useClipPlayer() {
  const { sounds, clip } = useServices();
  const t = useT();
  const toast = useToast();
  const [current, setCurrent] = useState<{ key: string; playback: Playback }>();
  useEffect(() => () => current?.playback.stop(), [current]);

  function play(key: string, { failsQuietly, ...options }: ClipOptions = {}) {
    const source = clip(key);
    if (source === undefined) return undefined;
    const playback = sounds.play(source, options);
    setCurrent({ key, playback });
    void playback.done.then((outcome) => {
      setCurrent((latest) => (latest?.playback === playback ? undefined : latest));
      if (outcome === 'failed' && !failsQuietly) toast(t('common.audioUnavailable'));
    });
    return playback;
  }

  return { playing: current?.key, play, stop: () => current?.playback.stop() };
}
