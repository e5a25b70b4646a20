/** The sources of all bundled content. `settings.about.credits` holds what each is, and its terms. */
export const CREDITS = [
  {
    id: 'quran',
    source: 'Tanzil Project · Quranic Universal Library',
    links: ['tanzil.net', 'creativecommons.org/licenses/by/3.0'],
  },
  {
    id: 'translations',
    source: 'Saheeh International · Muhammad Hamidullah · Isa García · Elmir Kuliev',
    links: ['tanzil.net/trans'],
  },
  { id: 'surahs', source: 'quran-json · Risan Bagja Pradana', links: [] },
  { id: 'recitation', source: 'Ibrahim Al-Akhdar · King Fahd Complex', links: [] },
  {
    id: 'phrases',
    source: 'Hisn al-Muslim · Hamad Al-Duraihim · IslamHouse.com',
    links: ['islamhouse.com'],
  },
  { id: 'adhan', source: '“Beautiful adhan” · Adam-synagda · Wikimedia Commons', links: [] },
  {
    id: 'fajrAdhan',
    source: 'Besim Azemi · Islamic Center Malmö · Wikimedia Commons',
    links: ['creativecommons.org/licenses/by/3.0'],
  },
  {
    id: 'places',
    source: 'GeoNames · Unicode CLDR',
    links: ['geonames.org', 'creativecommons.org/licenses/by/4.0'],
  },
  {
    id: 'zones',
    source: 'IANA Time Zone Database · Timezone Boundary Builder · © OpenStreetMap',
    links: ['openstreetmap.org/copyright'],
  },
  { id: 'font', source: 'The Amiri Quran Project Authors', links: [] },
  { id: 'icons', source: 'Feather · Cole Bemis', links: [] },
] as const;
