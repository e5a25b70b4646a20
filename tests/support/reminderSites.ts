import { findZone } from '@/src/core/domain/calendar/zones';

const site = (lat: number, lon: number, zone: string) => ({
  lat,
  lon,
  elevation: 0,
  zone: findZone(zone)!,
});

export const SITES = {
  London: site(51.5074, -0.1278, 'Europe/London'),
  Casablanca: site(33.5731, -7.5898, 'Africa/Casablanca'),
  Reykjavik: site(64.1466, -21.9426, 'Atlantic/Reykjavik'),
  Tromso: site(69.6492, 18.9553, 'Europe/Oslo'),
  Yakutsk: site(62.0355, 129.6755, 'Asia/Yakutsk'),
  Anchorage: site(61.2181, -149.9003, 'America/Anchorage'),
  Kiritimati: site(1.8721, -157.4278, 'Pacific/Kiritimati'),
  Sydney: site(-33.8688, 151.2093, 'Australia/Sydney'),
};
