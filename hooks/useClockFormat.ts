import { useCallback } from 'react';

import { twoDigits } from '@/lib/formats';
import { useDeviceRegion } from '@/providers/DeviceProvider';
import { useT } from '@/providers/LanguageProvider';
import { wallClock, type Zone } from '@/src/core/domain/calendar/zones';

interface ClockStyle {
  seconds?: boolean;
  /** Without AM or PM, for a table. */
  bare?: boolean;
}

/** Formats an instant on a zone's clock, in 12 or 24 hours as the phone is set. */
export function useClockFormat() {
  const { uses24Hours } = useDeviceRegion();
  const t = useT();
  return useCallback(
    (instant: number, zone: Zone, { seconds, bare }: ClockStyle = {}) => {
      const { hour, minute } = wallClock(instant, zone);
      const rest =
        twoDigits(minute) + (seconds ? `:${twoDigits(Math.floor(instant / 1000) % 60)}` : '');
      if (uses24Hours) return `${twoDigits(hour)}:${rest}`;
      const period = bare ? '' : `\u00a0${t(hour < 12 ? 'common.am' : 'common.pm')}`;
      return `${hour % 12 || 12}:${rest}${period}`;
    },
    [uses24Hours, t],
  );
}
