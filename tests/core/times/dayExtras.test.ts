import {
  adjustmentClash,
  offersShortNightLimit,
  ruleJumps,
  rulesInEffect,
} from '@/src/core/application/times/effects';
import { otherTimes, windowEnd } from '@/src/core/application/times/otherTimes';
import { dayOf, nextPrayer } from '@/src/core/application/times/timetable';
import { MINUTE } from '@/src/core/domain/calendar/civilDate';
import { computeDay } from '@/src/core/domain/times/computeDay';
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

const DATE = '2027-01-10';
const MWL = settings();

describe('the cache', () => {
  test('keeps the 30 days last asked for', () => {
    const first = dayOf(DATE, LONDON, MWL);
    DAYS_OF_2027.slice(100, 129).forEach((date) => dayOf(date, LONDON, MWL));
    expect(dayOf(DATE, { ...LONDON }, settings())).toBe(first);
    DAYS_OF_2027.slice(200, 230).forEach((date) => dayOf(date, LONDON, MWL));
    expect(dayOf(DATE, LONDON, MWL)).not.toBe(first);
  });

  test('is keyed by every input', () => {
    const site = siteAt(34, -172, 'Pacific/Pago_Pago');
    const moves = [
      {},
      { lat: 35 },
      { lon: -171 },
      { elevation: 900 },
      { zone: siteAt(0, 0, 'Pacific/Apia').zone },
    ];
    for (const move of moves) {
      for (const change of [{}, { asr: 'hanafi' }, { adjustments: { isha: 1 } }]) {
        const inputs = [DATE, { ...site, ...move }, settings({ method: 'Morocco', ...change })];
        expect(dayOf(...inputs)).toEqual(computeDay(...inputs));
      }
    }
  });
});

test.each([
  ['2027-01-10T07:00Z', LONDON, 'dhuhr', '2027-01-10'],
  ['2027-01-10T12:09Z', LONDON, 'asr', '2027-01-10'],
  ['2027-01-10T20:00Z', LONDON, 'fajr', '2027-01-11'],
  ['2027-06-23T00:45Z', REYKJAVIK, 'isha', '2027-06-22'],
])('the next prayer at %s', (now, site, name, date) => {
  expect(nextPrayer(Date.parse(now), site, MWL)).toEqual({
    name,
    date,
    at: dayOf(date, site, MWL)[name].at,
  });
});

describe('other times', () => {
  test('follow from the times shown', () => {
    const day = dayOf(DATE, LONDON, MWL);
    const nextFajr = dayOf('2027-01-11', LONDON, MWL).fajr.at;
    expect(
      [day.fajr.at, day.sunrise.at, day.maghrib.at, nextFajr].map((at) => clockAt(at, LONDON)),
    ).toEqual(['06:02', '08:03', '16:14', '06:02']);
    const { imsak, duha, middleOfNight, lastThird, otherAsr } = otherTimes(DATE, LONDON, MWL);
    expect([imsak, duha, middleOfNight, lastThird].map(({ at }) => clockAt(at, LONDON))).toEqual([
      '05:52',
      '08:23',
      '23:08',
      '01:26',
    ]);
    expect(otherAsr.at).toBe(computeDay(DATE, LONDON, settings({ asr: 'hanafi' })).asr.at);
  });

  test('before Fajr the night is the one in progress, on that date alone', () => {
    const at = (date, now) => otherTimes(date, LONDON, MWL, Date.parse(now));
    expect(at(DATE, '2027-01-10T01:00Z').lastThird).toEqual(
      otherTimes('2027-01-09', LONDON, MWL).lastThird,
    );
    expect(at(DATE, '2027-01-10T07:00Z').nightOf).toBe(DATE);
    expect(at('2027-01-11', '2027-01-10T01:00Z').nightOf).toBe('2027-01-11');
  });
});

test('each window ends where the next begins, but Asr at sunset and Isha at Fajr', () => {
  const morocco = settings({ method: 'Morocco' });
  const day = dayOf(DATE, CASABLANCA, morocco);
  const end = (prayer) => windowEnd(prayer, DATE, CASABLANCA, morocco);
  expect(['fajr', 'dhuhr', 'maghrib'].map((prayer) => end(prayer).at)).toEqual([
    day.sunrise.at,
    day.asr.at,
    day.isha.at,
  ]);
  expect(day.sunset - end('asr').at).toBeLessThan(MINUTE);
  expect(day.maghrib.at - end('asr').at).toBeGreaterThanOrEqual(3 * MINUTE);
  expect(end('isha')).toEqual({
    by: 'fajr',
    at: dayOf('2027-01-11', CASABLANCA, morocco).fajr.at,
    bestBefore: otherTimes(DATE, CASABLANCA, morocco).middleOfNight.at,
  });
  expect(windowEnd('isha', '2027-05-20', LONDON, MWL).bestBefore).toBeUndefined();
});

test('an adjustment that would change the order names what it runs into', () => {
  const winter = (name, minutes, adjustments = {}) =>
    adjustmentClash(name, minutes, '2027-12-21', REYKJAVIK, settings({ adjustments }));
  expect(winter('dhuhr', 5)).toBeNull();
  expect(winter('dhuhr', 30)).toBe('asr');
  expect(winter('asr', -30)).toBe('dhuhr');
  expect(winter('asr', 29, { dhuhr: 30, asr: 30 })).toBeNull();
  expect(winter('asr', 0, { dhuhr: 30, asr: 30 })).toBe('dhuhr');
  expect(winter('dhuhr', 29, { dhuhr: 30 })).toBeNull();
  const middle = settings({ highLatRule: 'middleOfNight' });
  expect(adjustmentClash('isha', 1, '2027-06-10', LONDON, middle)).toBe('fajr');
  expect(adjustmentClash('fajr', -1, '2027-06-10', LONDON, middle)).toBe('isha');
});

test.each([
  [DATE, LONDON, MWL, []],
  ['2027-05-20', LONDON, MWL, ['limitShortNights']],
  ['2027-06-10', LONDON, MWL, ['highLatRule']],
  ['2027-06-10', LONDON, settings({ method: 'Moonsighting' }), []],
  ['2027-06-21', TROMSO, MWL, ['highLatRule', 'polarRule']],
])('the rules in effect on %s', (date, site, calculation, rules) => {
  const effects = rulesInEffect(date, site, calculation);
  expect(Object.keys(effects).filter((rule) => effects[rule])).toEqual(rules);
});

test('the short-night switch is offered only where it parts Isha and Fajr', () => {
  const offered = (date, changes) => offersShortNightLimit(date, LONDON, settings(changes));
  expect(offered('2027-05-20')).toBe(true);
  expect(offered('2027-05-01')).toBe(false);
  expect(offered('2027-05-20', { limitShortNights: true })).toBe(false);
  expect(offered('2027-06-10', { highLatRule: 'middleOfNight' })).toBe(false);
});

test("London's times jump on four days of the year, Fajr by over an hour on 23 May", () => {
  const jumps = (calculation) =>
    DAYS_OF_2027.flatMap((date) =>
      ruleJumps(date, LONDON, calculation).map((jump) => ({ date, ...jump })),
    );
  const found = jumps(MWL);
  expect(found.map(({ name, change }) => `${name} ${change}`)).toEqual([
    'fajr starts',
    'isha starts',
    'isha stops',
    'fajr stops',
  ]);
  expect(found[0]).toMatchObject({ date: '2027-05-23', rule: 'nightShare' });
  expect(found[0].minutes).toBeGreaterThan(60);
  expect(jumps(settings({ limitShortNights: true }))).toEqual([]);
});
