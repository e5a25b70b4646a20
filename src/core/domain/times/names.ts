export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type TimeName = (typeof TIME_NAMES)[number];

export const PRAYER_NAMES = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type PrayerName = (typeof PRAYER_NAMES)[number];

/** One value for each of the six times. */
export const perTime = <T>(valueOf: (name: TimeName, index: number) => T) =>
  Object.fromEntries(TIME_NAMES.map((name, index) => [name, valueOf(name, index)])) as Record<
    TimeName,
    T
  >;
