import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as Astronomy from 'astronomy-engine';
import * as fc from 'fast-check';
import { addDays } from '@/src/core/domain/calendar/civilDate';
import { computeDay } from '@/src/core/domain/times/computeDay';
import { TIME_NAMES } from '@/src/core/domain/times/names';
import { sunAltitudeAt, sunPath } from '@/src/core/domain/times/sunPath';
import { LONDON, settings, siteAt, TROMSO } from '@/tests/support/sites';

const RADIAN = Math.PI / 180;

function expectWithin(errors, { p99, worst }) {
  errors.sort((a, b) => a - b);
  expect(errors.length).toBeGreaterThan(1000);
  expect(errors[Math.floor(errors.length * 0.99)]).toBeLessThanOrEqual(p99);
  expect(errors.at(-1)).toBeLessThanOrEqual(worst);
}

/** The geocentric sun of date, by a library that shares nothing with the engine. */
function independentSun(instant, { lat, lon }) {
  const time = Astronomy.MakeTime(new Date(instant));
  const vector = Astronomy.GeoVector(Astronomy.Body.Sun, time, true);
  const { ra, dec } = Astronomy.EquatorFromVector(
    Astronomy.RotateVector(Astronomy.Rotation_EQJ_EQD(time), vector),
  );
  const hourAngle = ((Astronomy.SiderealTime(time) - ra) * 15 + lon) * RADIAN;
  const sine =
    Math.sin(lat * RADIAN) * Math.sin(dec * RADIAN) +
    Math.cos(lat * RADIAN) * Math.cos(dec * RADIAN) * Math.cos(hourAngle);
  return { altitude: Math.asin(sine) / RADIAN, east: Math.sin(hourAngle) };
}

test('events are within 2 s of JPL DE421', () => {
  const errors = readFileSync(join(__dirname, 'fixtures/ephemeris.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .flatMap(({ date, lat, lon, timezone, method, asr, events, grazing }) => {
      const day = computeDay(date, siteAt(lat, lon, timezone), settings({ method, asr }));
      const truth = { ...events, dhuhr: events.transit };
      return TIME_NAMES.filter(
        (name) => truth[name] && !day[name].estimated && !grazing.includes(name),
      ).map((name) => Math.abs(day[name].basis.instant - Date.parse(truth[name])) / 1000);
    });
  expectWithin(errors, { p99: 2, worst: 4 });
});

test('events agree with astronomy-engine from 2000 to 2076', () => {
  const cases = fc.sample(
    fc.noBias(
      fc.record({
        lat: fc.integer({ min: -6500, max: 6500 }),
        lon: fc.integer({ min: -17_000, max: 17_000 }),
        days: fc.integer({ min: 0, max: 28_123 }),
        method: fc.constantFrom('MWL', 'Egypt', 'Jafari', 'France12'),
        asr: fc.constantFrom('standard', 'hanafi'),
      }),
    ),
    { seed: 1448, numRuns: 1000 },
  );
  const errors = cases.flatMap(({ lat, lon, days, method, asr }) => {
    const site = siteAt(lat / 100, lon / 100);
    const day = computeDay(addDays('2000-01-01', days), site, settings({ method, asr }));
    const noonAltitude = independentSun(day.dhuhr.basis.instant, site).altitude;
    const asrShadow = (asr === 'hanafi' ? 2 : 1) + 1 / Math.tan(noonAltitude * RADIAN);

    return TIME_NAMES.filter((name) => !day[name].estimated).flatMap((name) => {
      const { instant, angle } = day[name].basis;
      const target = name === 'asr' ? Math.atan(1 / asrShadow) / RADIAN : -angle;
      const miss = (at) => {
        const sun = independentSun(at, site);
        return name === 'dhuhr' ? sun.east / RADIAN : sun.altitude - target;
      };
      const perSecond = (miss(instant + 30_000) - miss(instant - 30_000)) / 60;
      // Under a degree an hour the event grazes, and its time is ill defined.
      return Math.abs(perSecond) < 1 / 3600 ? [] : [Math.abs(miss(instant) / perSecond)];
    });
  });
  expectWithin(errors, { p99: 2, worst: 10 });
});

test.each([
  ['2027-03-20', LONDON],
  ['2027-06-21', TROMSO],
  ['2027-12-21', TROMSO],
])('the sun path of %s is the true sun', (date, site) => {
  const path = sunPath(date, site, 24);
  expect(path).toHaveLength(25);
  expect(path[12].at).toBe(computeDay(date, site, settings()).dhuhr.basis.instant);
  for (const { at, altitude } of path) {
    expect(altitude).toBeCloseTo(independentSun(at, site).altitude, 2);
    expect(sunAltitudeAt(at, site)).toBeCloseTo(altitude, 2);
  }
});
