import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useOnForeground } from '@/hooks/useOnForeground';
import { requiredContext } from '@/lib/requiredContext';
import type { DeviceRegion } from '@/src/core/application/device';

import { useServices } from './ServicesProvider';

const [RegionContext, useDeviceRegion] = requiredContext<DeviceRegion>('DeviceProvider');
const [MotionContext, useReducedMotion] = requiredContext<boolean>('DeviceProvider');
export { useDeviceRegion, useReducedMotion };

const REGION_CHECK_MS = 60_000;

/** Follows the phone's own settings: languages, clock format, zone and reduced motion. */
export function DeviceProvider({ children }: PropsWithChildren) {
  const { region: source } = useServices();
  const [region, setRegion] = useState(() => source.read());
  const [reducedMotion, setReducedMotion] = useState(false);

  // Nothing announces a change of zone or clock format, so it is read again.
  const refresh = () => {
    const latest = source.read();
    if (JSON.stringify(latest) !== JSON.stringify(region)) setRegion(latest);
  };
  useOnForeground(refresh);
  useEffect(() => {
    const timer = setInterval(refresh, REGION_CHECK_MS);
    return () => clearInterval(timer);
  });

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReducedMotion,
    );
    return () => subscription.remove();
  }, []);

  return (
    <RegionContext value={region}>
      <MotionContext value={reducedMotion}>{children}</MotionContext>
    </RegionContext>
  );
}
