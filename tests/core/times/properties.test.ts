import * as fc from 'fast-check';
import { addDays, MINUTE } from '@/src/core/domain/calendar/civilDate';
import { wallClock } from '@/src/core/domain/calendar/zones';
import { HIGH_LAT_RULES, POLAR_RULES } from '@/src/core/domain/times/calculation';
import { computeDay } from '@/src/core/domain/times/computeDay';
import { METHOD_IDS } from '@/src/core/domain/times/methods';
import { perTime, TIME_NAMES } from '@/src/core/domain/times/names';
import { siteAt } from '@/tests/support/sites';

const RUNS = { seed: 1448, numRuns: 8000 };

const between = (min, max, step = 0.01) =>
  fc
    .noBias(fc.integer({ min: Math.round(min / step), max: Math.round(max / step) }))
    .map((steps) => steps * step);
const whole = (min, max) => between(min, max, 1);

const dates = whole(0, 28_122).map((days) => addDays('2000-01-01', days));
// Most trouble lies near the polar circles and the poles.
const sites = fc
  .tuple(
    fc.oneof(between(0, 90), between(47, 70), between(63, 68), between(88, 90)),
    fc.constantFrom(1, -1),
    between(-170, 170),
    fc.constantFrom(0, 600, 8848),
  )
  .map(([lat, pole, lon, elevation]) => siteAt(lat * pole, lon, 'UTC', elevation));
const adjustment = fc.oneof(fc.constantFrom(-30, 0, 30), whole(-30, 30));
const calculations = fc.record({
  method: fc.oneof(
    fc.constant('Custom'),
    fc.noBias(fc.constantFrom(...METHOD_IDS)),
    fc.noBias(fc.constantFrom(...METHOD_IDS)),
  ),
  asr: fc.constantFrom('standard', 'hanafi'),
  highLatRule: fc.constantFrom(...HIGH_LAT_RULES),
  polarRule: fc.constantFrom(...POLAR_RULES),
  limitShortNights: fc.boolean(),
  adjustments: fc.oneof(fc.constant(perTime(() => 0)), fc.record(perTime(() => adjustment))),
  custom: fc
    .tuple(
      between(9, 22),
      fc.oneof(
        fc.record({ ishaAngle: between(9, 22) }),
        fc.record({ ishaMinutes: whole(30, 180) }),
      ),
      fc.option(between(1, 6), { nil: undefined, freq: 2 }),
    )
    .map(([fajrAngle, isha, maghribAngle]) => ({ fajrAngle, ...isha, maghribAngle })),
  hijriOffset: whole(-2, 2),
});

const always = (check) => () => fc.assert(fc.property(dates, sites, calculations, check), RUNS);

test(
  'six times are in order, and Isha is never after the next Fajr',
  always((date, site, calculation) => {
    const day = computeDay(date, site, calculation);
    return (
      TIME_NAMES.slice(1).every((name, index) => day[name].at > day[TIME_NAMES[index]].at) &&
      day.isha.at <= computeDay(addDays(date, 1), site, calculation).fajr.at
    );
  }),
);

test(
  'the figures behind each time add up to it',
  always((date, site, calculation) => {
    const day = computeDay(date, site, calculation);
    return TIME_NAMES.every((name) => {
      const { at, exact, basis, marginSeconds, roundingSeconds, heldMinutes, adjustmentApplied } =
        day[name];
      return (
        at % MINUTE === 0 &&
        basis.instant % 1000 === 0 &&
        exact ===
          basis.instant + marginSeconds * 1000 + (heldMinutes + adjustmentApplied) * MINUTE &&
        at === exact + roundingSeconds * 1000 &&
        (!basis.from || basis.instant === basis.from + basis.seconds * 1000) &&
        (!basis.share ||
          Math.abs(Math.abs(basis.seconds) - basis.share * basis.spanSeconds) <= 0.501)
      );
    });
  }),
);

test(
  'rounding goes the way that it says',
  always((date, site, calculation) => {
    const day = computeDay(date, site, calculation);
    return TIME_NAMES.every((name) => {
      const [least, most] = { up: [0, 59], down: [-59, 0], nearest: [-29, 30] }[day[name].rounding];
      return day[name].roundingSeconds >= least && day[name].roundingSeconds <= most;
    });
  }),
);

test(
  'the Hanafi Asr is later and changes nothing else',
  always((date, site, calculation) => {
    const [standard, hanafi] = ['standard', 'hanafi'].map((asr) =>
      computeDay(date, site, { ...calculation, asr }),
    );
    return TIME_NAMES.every((name) =>
      name === 'asr' ? hanafi.asr.at > standard.asr.at : hanafi[name].at === standard[name].at,
    );
  }),
);

test(
  'an adjustment moves its own time alone, by no more than was asked',
  always((date, site, calculation) => {
    const day = computeDay(date, site, calculation);
    const plain = computeDay(date, site, { ...calculation, adjustments: perTime(() => 0) });
    return TIME_NAMES.every((name) => {
      const asked = calculation.adjustments[name];
      const moved = (day[name].at - plain[name].at) / MINUTE;
      return (
        moved === day[name].adjustmentApplied &&
        moved >= Math.min(0, asked) &&
        moved <= Math.max(0, asked)
      );
    });
  }),
);

test.each([
  ['Pacific/Apia', -13.83, -171.77],
  ['Pacific/Tongatapu', -21.14, -175.2],
  ['Pacific/Kiritimati', 1.87, -157.43],
  ['Pacific/Pago_Pago', -14.28, -170.7],
  ['Asia/Shanghai', 39.47, 75.99],
])('Dhuhr falls on the date asked for in %s', (zone, lat, lon) => {
  const site = siteAt(lat, lon, zone);
  fc.assert(
    fc.property(dates, calculations, (date, calculation) => {
      // Samoa skipped this date.
      fc.pre(date !== '2011-12-30');
      return wallClock(computeDay(date, site, calculation).dhuhr.at, site.zone).date === date;
    }),
    { ...RUNS, numRuns: 200 },
  );
});
