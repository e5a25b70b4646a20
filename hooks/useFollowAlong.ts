import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { useReducedMotion } from '@/providers/DeviceProvider';

interface Saying {
  /** Changes when a step begins. */
  take: number;
  /** The words go on from those of the step before, which stand above them. */
  continues: boolean;
  following: boolean;
  sayingMs: number;
}

const TICK_MS = 1000;

/**
 * Keeps the words being said in view, since hands are busy in prayer: it goes to them when they
 * are laid out, and through them if they don't fit. A touch leaves the scrolling to the user.
 */
export function useFollowAlong({ take, continues, following, sayingMs }: Saying) {
  const animated = !useReducedMotion();
  const ref = useRef<ScrollView>(null);
  const layout = useRef({ view: 0, y: 0, height: 0 });
  const progress = useRef({ elapsedMs: 0, touched: false });

  useEffect(() => {
    progress.current = { elapsedMs: 0, touched: false };
    if (!continues) ref.current?.scrollTo({ y: 0, animated: false });
  }, [take, continues]);

  useEffect(() => {
    if (!following) return;
    const timer = setInterval(() => {
      const { view, y, height } = layout.current;
      progress.current.elapsedMs += TICK_MS;
      const said = (height * progress.current.elapsedMs) / sayingMs;
      const target = y + Math.min(said - view / 2, height - view);
      if (target > (continues ? y : 0) && !progress.current.touched) {
        ref.current?.scrollTo({ y: target, animated });
      }
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [take, continues, following, sayingMs, animated]);

  return {
    scrollerProps: {
      ref,
      onLayout: (event: LayoutChangeEvent) => {
        layout.current.view = event.nativeEvent.layout.height;
      },
      onTouchStart: () => {
        progress.current.touched = true;
      },
    },
    onWordsLayout({ nativeEvent }: LayoutChangeEvent) {
      const { y, height } = nativeEvent.layout;
      const { view } = Object.assign(layout.current, { y, height });
      const centred = y - Math.max(0, (view - height) / 2);
      if (continues) ref.current?.scrollTo({ y: Math.max(0, centred), animated });
    },
  };
}
