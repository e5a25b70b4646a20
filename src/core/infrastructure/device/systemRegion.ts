import { getCalendars, getLocales } from 'expo-localization';

import type { RegionSource } from '@/src/core/application/device';

// Some phones know these zones only by their older names.
const OLDER_NAMES: Record<string, string> = {
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
};

function wallClockFormat(timeZone: string): Intl.DateTimeFormat | undefined {
  try {
    const numeric = 'numeric';
    const time = { hour: numeric, minute: numeric, hour12: false } as const;
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: numeric,
      month: numeric,
      day: numeric,
      ...time,
    });
  } catch {
    const older = OLDER_NAMES[timeZone];
    return older ? wallClockFormat(older) : undefined;
  }
}

const browserUses24Hours = () =>
  !new Intl.DateTimeFormat(getLocales()[0].languageTag, { hour: 'numeric' }).resolvedOptions()
    .hour12;

export const systemRegion: RegionSource = {
  read() {
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return {
      languageCodes: getLocales().map((locale) => locale.languageCode),
      uses24Hours: uses24hourClock ?? browserUses24Hours(),
      zoneName: timeZone,
    };
  },

  offsetsOf(zoneName) {
    const format = wallClockFormat(zoneName);
    if (!format) return undefined;
    return (instant) => {
      const fields = format.format(instant).match(/\d+/g)?.map(Number) ?? [];
      const [month = 1, day, year = 0, hour = 0, minute] = fields;
      return (
        Date.UTC(year, month - 1, day, hour % 24, minute) / 60_000 - Math.floor(instant / 60_000)
      );
    };
  },
};
