import * as v from 'valibot';
import { MINUTE } from '@/src/core/domain/calendar/civilDate';
import { matchMosque } from '@/src/core/domain/mosque/matchMosque';
import { parseTypedTime } from '@/src/core/domain/mosque/typedTime';
import { calculationSchema } from '@/src/core/domain/times/calculation';
import { computeDay } from '@/src/core/domain/times/computeDay';
import { METHOD_IDS } from '@/src/core/domain/times/methods';
import { TIME_NAMES } from '@/src/core/domain/times/names';
import {
  CASABLANCA,
  clockAt,
  DAYS_OF_2027,
  LONDON,
  REYKJAVIK,
  settings,
  siteAt,
  TROMSO,
} from '@/tests/support/sites';

const DATE = '2027-01-06';
const SEASONS = [DATE, '2027-04-07', '2027-07-07', '2027-10-06'];
const NONE = settings().adjustments;

/** Six times in a line, with "-" for one that is left empty. */
const typed = (date, line) => ({
  date,
  times: Object.fromEntries(
    line
      .split(' ')
      .flatMap((text, index) => (text === '-' ? [] : [[TIME_NAMES[index], parseTypedTime(text)]])),
  ),
});

function printed(date, site, changes, { only = TIME_NAMES, shift = 0 } = {}) {
  const day = computeDay(date, site, settings(changes));
  const text = (name) => (only.includes(name) ? clockAt(day[name].at + shift * MINUTE, site) : '-');
  return typed(date, TIME_NAMES.map(text).join(' '));
}

function match(days, site, current = {}, suggested = undefined) {
  const result = matchMosque(days, site, settings(current), suggested);
  if (result.calculation) expect(v.is(calculationSchema, result.calculation)).toBe(true);
  return result;
}

test.each(METHOD_IDS)(
  'one day of %s is matched for the whole year without adjustments',
  (method) => {
    const truth = settings({ method, asr: 'hanafi' });
    const { calculation, congregation } = match([printed(DATE, CASABLANCA, truth)], CASABLANCA);
    expect({ ...calculation, congregation }).toMatchObject({
      asr: 'hanafi',
      adjustments: NONE,
      congregation: false,
    });
    // One day outside Ramadan cannot tell Umm al-Qura from Makkah.
    for (const date of DAYS_OF_2027.slice(70)) {
      const [want, got] = [truth, calculation].map((one) => computeDay(date, CASABLANCA, one));
      const gaps = TIME_NAMES.map((name) => Math.abs(want[name].at - got[name].at));
      expect(Math.max(...gaps)).toBeLessThanOrEqual(MINUTE);
    }
  },
);

test('a method within a minute wins over adjustments', () => {
  const day = printed(DATE, CASABLANCA, { method: 'Morocco', adjustments: { fajr: 1, asr: -1 } });
  expect(match([day], CASABLANCA)).toMatchObject({
    calculation: { method: 'Morocco', adjustments: NONE },
    worstError: 1,
  });
});

test('small margins become adjustments', () => {
  const mosque = settings({ method: 'ISNA', adjustments: { dhuhr: 4, maghrib: 3, isha: 2 } });
  expect(match([printed(DATE, LONDON, mosque)], LONDON)).toMatchObject({
    calculation: mosque,
    worstError: 0,
  });
});

test('several dates tell a large margin from another angle', () => {
  const mosque = settings({ adjustments: { fajr: 15, isha: 12 } });
  const site = siteAt(45.76, 4.84, 'Europe/Paris');
  expect(
    match(
      SEASONS.map((date) => printed(date, site, mosque)),
      site,
    ).calculation,
  ).toEqual(mosque);
});

test.each([
  [{ fajrAngle: 13.5, ishaAngle: 10.5 }],
  [{ fajrAngle: 15, ishaMinutes: 120 }],
  [{ fajrAngle: 21.5, ishaAngle: 12, maghribAngle: 5.5 }],
])('custom figures are found where no method fits: %j', (custom) => {
  for (const dates of [[DATE], SEASONS]) {
    const days = dates.map((date) => printed(date, LONDON, { method: 'Custom', custom }));
    const { calculation, worstError } = match(days, LONDON);
    expect(calculation.method).toBe('Custom');
    expect(worstError).toBeLessThanOrEqual(1);
    expect(Object.keys(calculation.custom)).toEqual(Object.keys(custom));
    for (const [key, value] of Object.entries(custom)) {
      expect(Math.abs(calculation.custom[key] - value)).toBeLessThan(0.15);
    }
  }
});

test.each([
  [LONDON, '2027-06-10', { highLatRule: 'seventhOfNight' }],
  [LONDON, '2027-06-10', { highLatRule: 'middleOfNight' }],
  [LONDON, '2027-05-15', { limitShortNights: true }],
  [REYKJAVIK, '2027-06-22', { highLatRule: 'seventhOfNight' }],
  [TROMSO, '2027-12-21', { polarRule: 'nearestDay' }],
])('the rule for short nights is found: %#', (site, date, changes) => {
  expect(match([printed(date, site, changes)], site).calculation).toEqual(settings(changes));
});

test('12-hour times need no am or pm, even for an Isha after midnight', () => {
  const result = match([typed('2027-06-22', '2:04 2:55 1:31 6:23 12:04 12:53')], REYKJAVIK);
  expect(result.calculation).toEqual(settings());
});

test('what the typed times say nothing about stays as it is', () => {
  const current = {
    method: 'Karachi',
    asr: 'hanafi',
    highLatRule: 'seventhOfNight',
    hijriOffset: 1,
    adjustments: { isha: 7 },
  };
  const day = printed(
    DATE,
    LONDON,
    { adjustments: { sunrise: -12 } },
    { only: ['sunrise', 'dhuhr'] },
  );
  const { calculation, days } = match([day], LONDON, current);
  expect(calculation).toEqual(settings({ ...current, adjustments: { sunrise: -12, isha: 7 } }));
  expect(
    days[0].times.filter(({ before, after }) => before !== after).map(({ name }) => name),
  ).toEqual(['sunrise']);
});

test("the country's method settles a tie", () => {
  const day = printed(DATE, CASABLANCA, { method: 'Makkah' }, { only: ['fajr', 'isha'] });
  expect(match([day], CASABLANCA).calculation.method).toBe('Makkah');
  expect(match([day], CASABLANCA, {}, 'UmmAlQura').calculation.method).toBe('UmmAlQura');
});

describe('doubtful figures', () => {
  test.each([
    [60, 'later', TIME_NAMES],
    [-60, 'earlier', TIME_NAMES],
    [60, 'later', ['asr', 'maghrib']],
    [60, 'later', ['fajr', 'maghrib', 'isha']],
  ])('%i minutes is an hour %s: %j', (shift, direction, only) => {
    const days = [
      printed(DATE, LONDON, {}),
      printed('2027-04-07', LONDON, { method: 'ISNA' }, { shift, only }),
    ];
    expect(match(days, LONDON)).toEqual({ outcome: 'hourOff', date: '2027-04-07', direction });
  });

  test.each([
    ['6:30 - 12:30 2:15 4:13 6:30', 'matched'],
    ['7:00 - - 2:30 - 6:15', 'matched'],
    ['7:00 - 1:00 2:45 4:13 7:30', 'noFit'],
    ['6:24 8:05 12:28 2:11 4:14 6:25', 'matched'],
  ])('%s looks like a congregation', (line, outcome) => {
    expect(match([typed(DATE, line)], LONDON)).toMatchObject({ outcome, congregation: true });
  });

  test('a slip that nothing fits is named', () => {
    expect(match([typed(DATE, '6:03 8:05 12:08 1:51 5:31 6:05')], LONDON)).toMatchObject({
      outcome: 'noFit',
      congregation: false,
      misfits: [{ name: 'maghrib', date: DATE }],
    });
  });

  // Four days of the London Unified Prayer Timetable.
  test('a timetable without a formula is reported with its remaining error', () => {
    const result = match(
      [
        typed('2026-01-01', '06:26 08:03 12:09 13:46 16:05 17:42'),
        typed('2026-04-11', '04:39 06:11 13:07 16:46 19:54 21:09'),
        typed('2026-06-30', '02:47 04:44 13:09 17:27 21:24 22:37'),
        typed('2026-10-08', '05:40 07:10 12:53 15:45 18:26 19:47'),
      ],
      LONDON,
    );
    const errors = result.days.flatMap(({ date, times }) =>
      times.map(
        ({ name, mosque }) =>
          Math.abs(computeDay(date, LONDON, result.calculation)[name].at - mosque) / MINUTE,
      ),
    );
    expect(result.worstError).toBe(Math.max(...errors));
    expect(result.worstError).toBeGreaterThan(1);
  });
});
