import { Geodesic } from 'geographiclib-geodesic';

import { aimAt, turnBetween, wholeDegrees } from '@/src/core/domain/qibla/heading';
import { qiblaFrom } from '@/src/core/domain/qibla/qibla';

test.each([
  ['London', 51.5074, -0.1278],
  ['Moscow', 55.7558, 37.6173],
  ['Tromsø', 69.6492, 18.9553],
  ['Istanbul', 41.0082, 28.9784],
  ['Casablanca', 33.5731, -7.5898],
  ['Cairo', 30.0444, 31.2357],
  ['Lagos', 6.5244, 3.3792],
  ['Cape Town', -33.9249, 18.4241],
  ['Madinah', 24.4686, 39.6142],
  ['Karachi', 24.8607, 67.0011],
  ['Jakarta', -6.2088, 106.8456],
  ['Tokyo', 35.6762, 139.6503],
  ['Sydney', -33.8688, 151.2093],
  ['Auckland', -36.8485, 174.7633],
  ['New York', 40.7128, -74.006],
  ['Anchorage', 61.2181, -149.9003],
  ['Mexico City', 19.4326, -99.1332],
  ['São Paulo', -23.5505, -46.6333],
  ['Lima', -12.0464, -77.0428],
  ['McMurdo Station', -77.846, 166.676],
])('%s agrees with GeographicLib’s ellipsoid', (_, lat, lon) => {
  const { azi1, s12 } = Geodesic.WGS84.Inverse(lat, lon, 21.4225, 39.8262);
  const { bearing, km } = qiblaFrom({ lat, lon });
  expect(bearing).toBeGreaterThanOrEqual(0);
  expect(Math.abs(turnBetween(azi1, bearing))).toBeLessThan(0.5);
  expect(Math.abs(km / (s12 / 1000) - 1)).toBeLessThan(0.005);
});

test.each([
  [21.4225, 39.8262, 'at'],
  [21.4266, 39.8256, 'near'],
  [21.49, 39.19, 'near'],
  [24.4686, 39.6142, 'far'],
])('%d, %d is %s', (lat, lon, range) => {
  expect(qiblaFrom({ lat, lon }).range).toBe(range);
});

test('a turn takes the short way across north', () => {
  expect([turnBetween(359, 1), turnBetween(1, 359), turnBetween(725, 0)]).toEqual([2, -2, -5]);
  expect(wholeDegrees(359.7)).toBe(0);
});

test.each([
  [358, undefined, 'facing'],
  [4, 'left', 'facing'],
  [4.5, 'left', 'left'],
  [5.5, 'facing', 'facing'],
  [6.5, 'facing', 'left'],
  [300, undefined, 'right'],
  [183, 'left', 'left'],
  [190, 'left', 'right'],
])('for a Qibla of 1°, heading %d after %s means %s', (heading, before, aim) => {
  expect(aimAt(1, heading, before)).toBe(aim);
});
