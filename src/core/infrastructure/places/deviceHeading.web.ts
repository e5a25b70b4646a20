import type { HeadingAccess, HeadingSource } from '@/src/core/application/qibla/headingSource';
import { onCircle } from '@/src/core/domain/qibla/heading';

/** Safari has no absolute event, and adds a heading to the relative one. */
interface OrientationEvent extends DeviceOrientationEvent {
  webkitCompassHeading?: number;
  /** Degrees, or -1 when uncalibrated. */
  webkitCompassAccuracy?: number;
}

const EVENTS = ['deviceorientationabsolute', 'deviceorientation'];
const CALIBRATED_WITHIN = 35;

/** Safari has no way to read the permission; outside a tap, asking rejects if it would prompt. */
async function requestAccess(): Promise<HeadingAccess> {
  const events = window.DeviceOrientationEvent as { requestPermission?(): Promise<string> };
  const answer = await events?.requestPermission?.().catch(() => 'prompt');
  return answer === 'denied' ? 'refused' : answer === 'prompt' ? 'askable' : 'granted';
}

export const deviceHeading: HeadingSource = {
  needs: 'motion',
  access: requestAccess,
  askAccess: requestAccess,
  watch(report) {
    const listen = (event: Event) => {
      const {
        absolute,
        alpha,
        webkitCompassHeading,
        webkitCompassAccuracy = 0,
      } = event as OrientationEvent;
      // Alpha grows anticlockwise, and counts from anywhere unless it is absolute.
      const deviceTop = webkitCompassHeading ?? (absolute && alpha !== null ? 360 - alpha : -1);
      if (deviceTop < 0) return;
      report({
        degrees: onCircle(deviceTop + (window.screen.orientation?.angle ?? 0)),
        north: 'magnetic',
        calibrated: webkitCompassAccuracy >= 0 && webkitCompassAccuracy <= CALIBRATED_WITHIN,
      });
    };
    EVENTS.forEach((name) => window.addEventListener(name, listen));
    return () => EVENTS.forEach((name) => window.removeEventListener(name, listen));
  },
};
