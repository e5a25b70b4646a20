import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

import { useReducedMotion } from '@/providers/DeviceProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { Heading } from '@/src/core/application/qibla/headingSource';
import { aimAt, turnBetween, type Aim } from '@/src/core/domain/qibla/heading';

const FIRST_HEADING_MS = 3000;
/** Critically damped: it swallows the sensor's jitter, and settles after the last event. */
const SPRING = { stiffness: 100, damping: 20, mass: 1, useNativeDriver: Platform.OS !== 'web' };

export type CompassState =
  { sensor: 'waiting' | 'missing' } | ({ sensor: 'live'; aim: Aim } & Omit<Heading, 'degrees'>);

/**
 * Follows the heading while `allowed`. Each heading moves `turned` alone; `state`, and so the
 * caller, changes only with the advice to give.
 */
export function useCompass(bearing: number, allowed: boolean) {
  const { heading, pulse } = useServices();
  const reducedMotion = useReducedMotion();
  const [turned] = useState(() => new Animated.Value(0));
  const [state, setState] = useState<CompassState>({ sensor: 'waiting' });

  useEffect(() => {
    if (!allowed) return;
    // Counts past 360 and below 0, so that 359° to 1° is a step of two degrees.
    let total = 0;
    let last: (CompassState & { sensor: 'live' }) | undefined;
    const silence = setTimeout(() => setState({ sensor: 'missing' }), FIRST_HEADING_MS);

    const stop = heading.watch(({ degrees, north, calibrated }) => {
      clearTimeout(silence);
      total += turnBetween(total, degrees);
      if (reducedMotion) turned.setValue(total);
      else Animated.spring(turned, { ...SPRING, toValue: total }).start();

      const aim = aimAt(bearing, degrees, last?.aim);
      if (aim === last?.aim && north === last.north && calibrated === last.calibrated) return;
      if (aim === 'facing' && last?.aim !== 'facing') pulse();
      setState((last = { sensor: 'live', aim, north, calibrated }));
    });

    return () => {
      clearTimeout(silence);
      stop();
      turned.setValue(0);
      setState({ sensor: 'waiting' });
    };
  }, [allowed, bearing, heading, pulse, reducedMotion, turned]);

  return { state, turned };
}
