import { addDays } from '@/src/core/domain/calendar/civilDate';
import { findZone, wallClock } from '@/src/core/domain/calendar/zones';
import { DEFAULT_CALCULATION } from '@/src/core/domain/times/calculation';

export const siteAt = (lat, lon, zoneName = 'UTC', elevation = 0) => ({
  lat,
  lon,
  elevation,
  zone: findZone(zoneName),
});

export const LONDON = siteAt(51.51, -0.13, 'Europe/London');
export const MAKKAH = siteAt(21.42, 39.83, 'Asia/Riyadh');
export const CASABLANCA = siteAt(33.59, -7.61, 'Africa/Casablanca');
export const REYKJAVIK = siteAt(64.14, -21.9, 'Atlantic/Reykjavik');
export const TROMSO = siteAt(69.65, 18.96, 'Europe/Oslo');

export const settings = ({ adjustments = {}, ...changes } = {}) => ({
  ...DEFAULT_CALCULATION,
  ...changes,
  adjustments: { ...DEFAULT_CALCULATION.adjustments, ...adjustments },
});

export function clockAt(instant, site) {
  const { hour, minute } = wallClock(instant, site.zone);
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

export const DAYS_OF_2027 = Array.from({ length: 365 }, (_, day) => addDays('2027-01-01', day));
