const place = (
  name: string,
  country: string,
  lat: number,
  lon: number,
  timezone: string,
  elevation = 0,
) => ({
  id: name,
  source: 'search',
  name,
  region: '',
  country,
  lat,
  lon,
  elevation,
  timezone,
  updatedAt: Date.UTC(2027, 0, 1),
});

export const PLACES = {
  london: place('London', 'GB', 51.5074, -0.1278, 'Europe/London', 25),
  casablanca: place('Casablanca', 'MA', 33.59, -7.61, 'Africa/Casablanca'),
  makkah: place('Makkah', 'SA', 21.4225, 39.8262, 'Asia/Riyadh', 300),
  reykjavik: place('Reykjavík', 'IS', 64.14, -21.9, 'Atlantic/Reykjavik'),
  tromso: place('Tromsø', 'NO', 69.65, 18.96, 'Europe/Oslo'),
};

/** The storage entries of someone in London who is past onboarding, with `records` on top. */
export function storedEntries({ preferences = {}, calculation = {}, ...records } = {}) {
  const all = {
    place: PLACES.london,
    preferences: { language: 'en', theme: 'system', disclaimerAcceptedAt: 1, ...preferences },
    calculation: {
      method: 'MWL',
      asr: 'standard',
      highLatRule: 'angleBased',
      polarRule: 'nearestLatitude',
      limitShortNights: false,
      adjustments: { fajr: 0, sunrise: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
      custom: { fajrAngle: 18, ishaAngle: 17 },
      hijriOffset: 0,
      ...calculation,
    },
    ...records,
  };
  return Object.fromEntries(
    Object.entries(all).map(([key, data]) => [
      `prayer-guide/${key}`,
      JSON.stringify({ version: 1, data }),
    ]),
  );
}
