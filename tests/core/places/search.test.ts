import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import * as v from 'valibot';

import { listedCities } from '@/src/core/application/places/listedCities';
import { spotOf } from '@/src/core/application/places/naming';
import { findZone } from '@/src/core/domain/calendar/zones';
import { cityAt } from '@/src/core/domain/places/cityList';
import { keyOf, visitMatches, wordsOf, writeIndex } from '@/src/core/domain/places/nameIndex';
import { placeSchema } from '@/src/core/domain/places/place';
import { areaLabel, placeLabel } from '@/src/core/domain/places/placeLabel';
import { citiesOnDisk } from '@/tests/support/citiesOnDisk';

const cities = citiesOnDisk();
const list = JSON.parse(readFileSync('generated/cities/list.txt', 'utf8'));
const first = async (query) => (await cities.searchCities(query))[0];

test.each([
  ['casablanca', 'Casablanca', 'MA'],
  ['Москва', 'Moscow', 'RU'],
  ['Londres', 'London', 'GB'],
  ['La Mecque', 'Mecca', 'SA'],
  ['sao paulo', 'São Paulo', 'BR'],
  ['الدار البيضاء', 'Casablanca', 'MA'],
  ['  KUALALUMPUR ', 'Kuala Lumpur', 'MY'],
  ['st petersburg', 'Saint Petersburg', 'RU'],
  ['Muenchen', 'Munich', 'DE'],
  ['Monaco di Baviera', 'Munich', 'DE'],
  ['Nova Iorque', 'New York City', 'US'],
  ['Ginebra', 'Genève', 'CH'],
  ['г. Грозный', 'Groznyy', 'RU'],
  ['مكه المكرمه', 'Mecca', 'SA'],
  ['قاهرة', 'Cairo', 'EG'],
  ['ابوظبي', 'Abu Dhabi', 'AE'],
  ['Casabl', 'Casablanca', 'MA'],
  ['Tripoli', 'Tripoli', 'LY'],
  ['Maroc', 'Casablanca', 'MA'],
  ['Aceh', 'Banda Aceh', 'ID'],
])('"%s" gives %s first', async (query, name, country) => {
  expect(await first(query)).toMatchObject({ name, country });
});

test.each([
  ['Paris, Texas', 'Texas'],
  ['Paris Texas', 'Texas'],
  ['paris tx usa', 'Texas'],
  ['Париж, Техас', 'Texas'],
  ['Paris, Tex', 'Texas'],
  ['sa, us', 'Texas'],
  ['London, ON', 'Ontario'],
  ['Portland, ME', 'Maine'],
  ['Tripoli, Liban', 'North Lebanon'],
  ['طرابلس، لبنان', 'North Lebanon'],
  ['Hyderabad Pakistan', 'Sindh'],
  ['Cordoba (Espagne)', 'Andalusia'],
  ['Россия, Казань', 'Tatarstan Republic'],
])('"%s" narrows to %s', async (query, region) => {
  expect((await first(query)).region).toBe(region);
});

test.each(['Paris, Japan', 'zzzzqq', 'a', '', '?!', 'constructor'])(
  '"%s" finds nothing',
  async (query) => {
    expect(await cities.searchCities(query)).toEqual([]);
  },
);

test('a whole name comes before a larger city that only starts with it', async () => {
  const names = (await cities.searchCities('Bir')).map((city) => city.name);
  expect(names.indexOf('Birmingham')).toBeGreaterThan(0);
  expect((await first('York')).country).toBe('GB');
});

test('every hundredth place is found by its name and its country', async () => {
  for (let row = 0; row < list.name.length; row += 100) {
    const city = cityAt(list, row);
    const found = await cities.searchCities(`${city.name}, ${areaLabel(city, 'en')}`);
    expect(found.map(({ id }) => id)).toContain(city.id);
  }
});

test('every listed place can be saved, in a zone that the bundled rules know', () => {
  expect(list.name.length).toBeGreaterThan(53_000);
  expect(list.zones.filter((zone) => !findZone(zone))).toEqual([]);
  const unfit = list.name.filter((_, row) => {
    const place = { ...spotOf(cityAt(list, row), 'ru'), source: 'search', updatedAt: 0 };
    return !v.is(placeSchema, place);
  });
  expect(unfit).toEqual([]);
});

test.each([
  ['Coyhaique', 'America/Coyhaique'],
  ['Vincennes, Indiana', 'America/Indiana/Vincennes'],
  ['Yellowknife', 'America/Edmonton'],
  ['Choibalsan', 'Asia/Ulaanbaatar'],
])('%s has the corrected zone %s', async (query, zone) => {
  expect((await first(query)).timezone).toBe(zone);
});

test.each([
  ['London', 'fr', 'Londres, Royaume-Uni', 'Angleterre, Royaume-Uni'],
  ['Mecca', 'en', 'Makkah, Saudi Arabia', 'Saudi Arabia'],
  ['Cairo', 'ru', 'Каир, Египет', 'Египет'],
  ['Naberezhnyye Chelny', 'ru', 'Набережные Челны, Россия', 'Татарстан, Россия'],
  ['Florence', 'it', 'Firenze, Italia', 'Toscana, Italia'],
  ['Singapore', 'es', 'Singapur', 'Singapur'],
])('%s in %s is "%s"', async (query, language, label, area) => {
  const spot = spotOf(await first(query), language);
  expect([placeLabel(spot, language), areaLabel(spot, language)]).toEqual([label, area]);
});

test.each([
  ['Tolima Department', 'en', 'Tolima Department'],
  ['Tolima Department', 'es', 'Tolima'],
  ['Municipality of Bled', 'it', 'Bled'],
  ['Free State', 'fr', 'Free State'],
])('the region "%s" reads in %s as "%s"', async (region, language, expected) => {
  const city = { ...(await first('Ibagué')), region, localRegions: undefined };
  expect(spotOf(city, language).region).toBe(expected);
});

test('the index finds just the keys that a scan finds', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abяم'), minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fc.uniqueArray(word), word, (keys, prefix) => {
      const index = writeIndex(new Map(keys.map((key, row) => [key, new Map([[row, 'name']])])));
      const found = [];
      visitMatches(index, prefix, (row) => found.push(keys[row]));
      expect(found).toEqual(keys.filter((key) => key.startsWith(prefix)).sort());
    }),
    { seed: 1, numRuns: 500 },
  );
  expect(keyOf(wordsOf('St. John’s'))).toBe('saintjohns');
});

test('the files load once, on demand, and again after a failure', async () => {
  const readList = jest
    .fn()
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValue(JSON.stringify(list));
  const readIndex = jest.fn();
  const source = listedCities({ readList, readIndex });
  expect(readList).not.toHaveBeenCalled();

  const rabat = { lat: 34.01, lon: -6.83 };
  await expect(source.nearestCity(rabat)).rejects.toThrow('offline');
  await source.nearestCity(rabat);
  expect((await source.nearestCity(rabat)).name).toBe('Rabat');
  expect(readList).toHaveBeenCalledTimes(2);
  expect(readIndex).not.toHaveBeenCalled();
});
