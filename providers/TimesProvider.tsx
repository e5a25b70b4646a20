import { useMemo, type PropsWithChildren } from 'react';

import { useClockValue } from '@/hooks/useClockValue';
import { useRecord } from '@/hooks/useRecord';
import { requiredContext } from '@/lib/requiredContext';
import { placeRecord } from '@/src/core/application/places/placeRecord';
import { calculationRecord } from '@/src/core/application/times/calculationRecord';
import {
  clockAnswerRecord,
  clockDispute,
  type ClockDispute,
} from '@/src/core/application/times/localClock';
import { dayOf } from '@/src/core/application/times/timetable';
import { isSupportedDate, type CivilDate } from '@/src/core/domain/calendar/civilDate';
import { findZone, wallClock, type Zone } from '@/src/core/domain/calendar/zones';
import type { Place } from '@/src/core/domain/places/place';
import type { Calculation } from '@/src/core/domain/times/calculation';
import type { PrayerDay, Site } from '@/src/core/domain/times/computeDay';

import { useDeviceRegion } from './DeviceProvider';
import { useServices } from './ServicesProvider';

export interface PlaceTimes {
  place: Place;
  site: Site;
  /** The rules that times are shown by. */
  zone: Zone;
  phoneIsElsewhere: boolean;
  dispute?: ClockDispute;
  today: CivilDate;
  settings: Calculation;
  dayAt(date: CivilDate): PrayerDay;
}

/** Null without a place, or while the phone's date is outside the supported years. */
const [TimesContext, usePrayerTimes] = requiredContext<PlaceTimes | null>('TimesProvider');
export { usePrayerTimes };

const HALF_HOUR = 1_800_000;

function useLocalClock(zoneName: string | undefined) {
  const { region } = useServices();
  const phoneZoneName = useDeviceRegion().zoneName;
  const [answer] = useRecord(clockAnswerRecord);

  const { bundled, phone, phoneIsElsewhere } = useMemo(() => {
    const bundled = zoneName ? findZone(zoneName) : undefined;
    const isHere = phoneZoneName && bundled && findZone(phoneZoneName)?.name === bundled.name;
    const offsetAt = isHere && region.offsetsOf(phoneZoneName);
    return {
      bundled,
      phone: offsetAt ? { name: bundled.name, offsetAt } : undefined,
      phoneIsElsewhere: !isHere,
    };
  }, [zoneName, phoneZoneName, region]);

  // Clocks change on the half hour, and the phone's rules are slow to ask.
  const halfHour = useClockValue((now) => now - (now % HALF_HOUR));
  const gap = useMemo(
    () => (bundled && phone ? phone.offsetAt(halfHour) - bundled.offsetAt(halfHour) : 0),
    [bundled, phone, halfHour],
  );

  return useMemo(() => {
    const dispute = bundled && phone && gap ? clockDispute(bundled, phone, gap, answer) : undefined;
    return { zone: dispute?.follow === 'phone' ? phone : bundled, dispute, phoneIsElsewhere };
  }, [bundled, phone, gap, answer, phoneIsElsewhere]);
}

export function TimesProvider({ children }: PropsWithChildren) {
  const [place] = useRecord(placeRecord);
  const [settings] = useRecord(calculationRecord);
  const { zone, dispute, phoneIsElsewhere } = useLocalClock(place?.timezone);
  const today = useClockValue((now) => zone && wallClock(now, zone).date);

  const site = useMemo(
    () => place && zone && { lat: place.lat, lon: place.lon, elevation: place.elevation, zone },
    [place, zone],
  );

  const times = useMemo(() => {
    if (!place || !site || !today || !isSupportedDate(today)) return null;
    const dayAt = (date: CivilDate) => dayOf(date, site, settings);
    return { place, site, zone: site.zone, dispute, phoneIsElsewhere, today, settings, dayAt };
  }, [place, site, dispute, phoneIsElsewhere, today, settings]);

  return <TimesContext value={times}>{children}</TimesContext>;
}
