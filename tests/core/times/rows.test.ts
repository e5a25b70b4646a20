import { dayRows } from '@/src/core/application/times/dayRows';
import { derivation } from '@/src/core/application/times/derivation';
import { monthRows } from '@/src/core/application/times/monthRows';
import { OTHER_TIME_NAMES } from '@/src/core/application/times/otherTimes';
import { computeDay } from '@/src/core/domain/times/computeDay';
import { METHOD_IDS } from '@/src/core/domain/times/methods';
import { TIME_NAMES } from '@/src/core/domain/times/names';
import {
  clockAt,
  LONDON,
  MAKKAH,
  REYKJAVIK,
  settings,
  siteAt,
  TROMSO,
} from '@/tests/support/sites';

describe('a derivation', () => {
  const explain = (name, date, site, changes) =>
    derivation(name, computeDay(date, site, settings(changes))[name]);

  test.each(METHOD_IDS)('under %s adds up to the time shown', (method) => {
    const adjustments = { fajr: -30, maghrib: 3, isha: 30 };
    for (const site of [MAKKAH, LONDON, REYKJAVIK, TROMSO]) {
      for (const date of ['2027-02-20', '2027-06-21', '2027-12-21']) {
        const day = computeDay(date, site, settings({ method, adjustments }));
        const sums = TIME_NAMES.map((name) => {
          const { start, shifts } = derivation(name, day[name]);
          return shifts.reduce((total, { seconds }) => total + seconds * 1000, start);
        });
        expect(sums).toEqual(TIME_NAMES.map((name) => day[name].at));
      }
    }
  });

  test('names the event that each time starts from', () => {
    const originsOn = (date) => TIME_NAMES.map((name) => explain(name, date, LONDON).origin);
    expect(originsOn('2027-01-06').join(' ')).toBe('dawn sunrise noon shadow sunset dusk');
    // No true dawn or dusk in June: both count from the sun's own edge.
    expect(originsOn('2027-06-21').join(' ')).toBe('sunrise sunrise noon shadow sunset sunset');
  });

  test('lists only the shifts that move the time, in the order that they apply', () => {
    const changes = { method: 'Makkah', adjustments: { isha: -2 } };
    expect(explain('isha', '2027-01-06', MAKKAH, changes)).toMatchObject({
      origin: 'maghrib',
      shifts: [
        { cause: 'basis', seconds: 5400 },
        { cause: 'rounding' },
        { cause: 'adjustment', seconds: -120 },
      ],
    });
  });
});

describe("a day's rows", () => {
  const rowsOn = (date, chosen = [], { now = `${date}T12:00Z`, ...changes } = {}) =>
    dayRows(date, LONDON, settings(changes), chosen, Date.parse(now));
  const namesOn = (...day) => rowsOn(...day).map(({ name }) => name);

  test('are the six times, and the chosen ones in their places', () => {
    expect(namesOn('2027-01-06')).toEqual(TIME_NAMES);
    expect(namesOn('2027-01-06', OTHER_TIME_NAMES).join(' ')).toBe(
      'imsak fajr sunrise duha dhuhr asr otherAsr maghrib isha middleOfNight lastThird',
    );
    expect(namesOn('2027-01-06', ['otherAsr'], { asr: 'hanafi' }).join(' ')).toContain(
      'otherAsr asr',
    );
  });

  test('have Imsak once on each day of Ramadan, by the Hijri offset too', () => {
    const imsaks = (...day) => namesOn(...day).filter((name) => name === 'imsak').length;
    const edges = ['2027-02-07', '2027-02-08', '2027-03-08', '2027-03-09'];
    expect(edges.map((date) => imsaks(date))).toEqual([0, 1, 1, 0]);
    expect(edges.map((date) => imsaks(date, [], { hijriOffset: -1 }))).toEqual([0, 0, 1, 1]);
    expect(imsaks('2027-02-08', ['imsak'])).toBe(1);
  });

  test('show the night in progress until Fajr', () => {
    expect(namesOn('2027-01-06', ['lastThird'], { now: '2027-01-06T01:00Z' })[0]).toBe('lastThird');
    expect(namesOn('2027-01-06', ['lastThird'], { now: '2027-01-06T07:00Z' })[6]).toBe('lastThird');
  });

  test('mark what follows from an estimate', () => {
    const estimated = rowsOn('2027-06-21', ['imsak', 'duha']).filter((row) => row.estimated);
    expect(estimated.map(({ name }) => name)).toEqual(['imsak', 'fajr', 'isha']);
  });
});

describe("a month's rows", () => {
  const rowsOf = (date, calendar, site = LONDON, changes) =>
    monthRows(date, calendar, site, settings(changes));
  const span = (rows) => [rows[0].times.date, rows.at(-1).times.date, rows.at(-1).number];

  test('cover the Gregorian or the Hijri month', () => {
    expect(span(rowsOf('2028-02-10', 'gregorian'))).toEqual(['2028-02-01', '2028-02-29', 29]);
    expect(span(rowsOf('2027-02-20', 'hijri'))).toEqual(['2027-02-08', '2027-03-08', 29]);
    const late = rowsOf('2027-02-20', 'hijri', LONDON, { hijriOffset: -1 });
    expect(span(late)).toEqual(['2027-02-09', '2027-03-09', 29]);
  });

  test('mark Fridays, and hold the times of their own dates', () => {
    const rows = rowsOf('2027-01-06', 'gregorian');
    expect(rows.filter((row) => row.friday).map((row) => row.number)).toEqual([1, 8, 15, 22, 29]);
    expect(clockAt(rows[5].times.dhuhr.at, LONDON)).toBe('12:08');
  });

  test.each([
    ['2027-03-01', LONDON, [[28, 60]]],
    ['2027-10-01', LONDON, [[31, -60]]],
    ['2027-10-01', siteAt(-31.55, 159.08, 'Australia/Lord_Howe'), [[3, 30]]],
    ['2027-03-01', MAKKAH, []],
  ])('mark the day on which clocks change in the month of %s', (date, site, changes) => {
    const shifted = rowsOf(date, 'gregorian', site).filter((row) => row.clockShift);
    expect(shifted.map((row) => [row.number, row.clockShift])).toEqual(changes);
  });

  test('stop at the supported years, and keep their numbers', () => {
    expect(rowsOf('2000-01-01', 'hijri')[0]).toMatchObject({
      number: 24,
      times: { date: '2000-01-01' },
    });
    expect(rowsOf('2076-12-31', 'hijri').at(-1).times.date).toBe('2076-12-31');
  });
});
