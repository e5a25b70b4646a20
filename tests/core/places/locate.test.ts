import * as v from 'valibot';

import { followUser, locateUser } from '@/src/core/application/places/locate';
import { namesOf, spotAt } from '@/src/core/application/places/naming';
import { placeSchema } from '@/src/core/domain/places/place';
import { citiesOnDisk } from '@/tests/support/citiesOnDisk';
import { PLACES } from '@/tests/support/returningUser';

const cities = citiesOnDisk();
const naming = { cities, language: 'en', phoneZone: 'UTC' };
const HOUR = 3_600_000;

describe('naming a point', () => {
  test.each([
    [48.8584, 2.2945, 'Paris', 'FR', 'Europe/Paris'],
    [34.053, -6.798, 'Salé', 'MA', 'Africa/Casablanca'],
    [-4.266, 15.283, 'Brazzaville', 'CG', 'Africa/Brazzaville'],
    [35.89, -5.32, 'Ceuta', 'ES', 'Africa/Ceuta|Europe/Madrid'],
    [23, 10, '23, 10', 'DZ', 'Africa/Algiers'],
    [0, -30, '0, -30', '', 'Etc/GMT\\+2'],
  ])('%d, %d is %s', async (lat, lon, name, country, zone) => {
    const timezone = expect.stringMatching(zone);
    expect(await spotAt({ lat, lon }, naming)).toMatchObject({ lat, lon, name, country, timezone });
  });

  test('takes its elevation from the nearest city', async () => {
    expect((await spotAt({ lat: 33.53, lon: -5.11 }, naming)).elevation).toBeGreaterThan(1600);
  });

  test('every point on Earth makes a place that can be saved', async () => {
    for (let lat = -90; lat <= 90; lat += 15) {
      for (let lon = -180; lon <= 180; lon += 15) {
        const spot = await spotAt({ lat, lon }, naming);
        expect(
          v.safeParse(placeSchema, { ...spot, source: 'gps', updatedAt: 0 }).issues,
        ).toBeUndefined();
      }
    }
  });

  test.each([
    [5, 'Europe/Madrid', 'Europe/Madrid'],
    [5, 'Europe/Lisbon', 'Europe/Lisbon'],
    [5, 'Asia/Tokyo', 'Europe/Madrid'],
    [5, null, 'Europe/Madrid'],
    [20, 'Europe/Madrid', 'Europe/Madrid'],
    [20, 'Asia/Tokyo', 'Europe/Lisbon'],
    [80, 'Europe/Madrid', 'Europe/Lisbon'],
  ])(
    '%d km from a Spanish city, on Portugal’s side of the map, %s gives %s',
    async (km, phoneZone, zone) => {
      const city = { name: 'Badajoz', lat: 39, lon: -7, timezone: 'Europe/Madrid' };
      const border = { nearestCity: async () => city, zoneAt: async () => 'Europe/Lisbon' };
      const point = { lat: 39 + km / 111, lon: -7 };
      expect((await spotAt(point, { ...naming, cities: border, phoneZone })).timezone).toBe(zone);
    },
  );

  test('renames a place in another language, unless coordinates name it', async () => {
    const russian = { ...naming, language: 'ru' };
    expect(await namesOf(PLACES.london, russian)).toEqual({ name: 'Лондон', region: 'Англия' });
    expect(await namesOf({ lat: 23, lon: 10, name: '23, 10' }, russian)).toBeUndefined();
  });
});

test('a fix that cannot be named is a failure, not a rejection', async () => {
  const broken = { nearestCity: () => Promise.reject(new Error('offline')) };
  const position = { fix: async () => PLACES.london };
  expect(await locateUser(position, { ...naming, cities: broken })).toBe('timeout');
});

describe('the silent refresh', () => {
  const place = { ...PLACES.london, source: 'gps' };
  const north = (km, accuracyKm = 0.05) => ({ ...place, lat: place.lat + km / 111.2, accuracyKm });

  async function follow(from, hours, answer) {
    const fix = jest.fn(async () => answer);
    const nearestCity = jest.fn(cities.nearestCity);
    const spot = await followUser(
      from,
      from.updatedAt + hours * HOUR,
      { fix },
      {
        ...naming,
        cities: { ...cities, nearestCity },
      },
    );
    return {
      moved: Boolean(spot),
      fixes: fix.mock.calls.flat(),
      lookups: nearestCity.mock.calls.length,
    };
  }

  test.each([6.1, -48])('follows a move of over 5 km after %d hours', async (hours) => {
    expect(await follow(place, hours, north(5.2))).toEqual({
      moved: true,
      fixes: ['quiet'],
      lookups: 1,
    });
  });

  test.each([
    ['within 6 hours', place, 6],
    ['for a searched city', PLACES.london, 100],
  ])('takes no fix %s', async (_, from, hours) => {
    expect(await follow(from, hours, north(300))).toEqual({ moved: false, fixes: [], lookups: 0 });
  });

  test.each([
    ['a move under 5 km', north(4.8)],
    ['a move within the error of an approximate fix', north(7, 10)],
    ['a refusal', 'denied'],
  ])('loads no cities for %s', async (_, answer) => {
    expect(await follow(place, 7, answer)).toEqual({ moved: false, fixes: ['quiet'], lookups: 0 });
  });
});
