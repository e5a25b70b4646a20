import moment from 'moment-timezone';
import {
  addDays,
  daysBetween,
  isSupportedDate,
  weekdayOf,
} from '@/src/core/domain/calendar/civilDate';
import { hijriMonthDates, hijriOf, isRamadan } from '@/src/core/domain/calendar/hijri';
import { findZone, instantAt, wallClock } from '@/src/core/domain/calendar/zones';

describe('civil dates', () => {
  test('count across months, years and leap days', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
    expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
    expect(daysBetween('2027-01-06', '2028-01-06')).toBe(365);
    expect(weekdayOf('2027-01-08')).toBe(5);
  });

  test.each(['2000-01-01', '2028-02-29', '2076-12-31'])('%s is supported', (date) => {
    expect(isSupportedDate(date)).toBe(true);
  });

  test.each([
    '1999-12-31',
    '2077-01-01',
    '2027-02-29',
    '2027-13-01',
    '2027-1-6',
    '2027-01-06 ',
    '',
  ])('"%s" is not', (date) => expect(isSupportedDate(date)).toBe(false));
});

describe('zones', () => {
  test('every zone agrees with moment-timezone on both sides of every change', () => {
    const [from, until] = [Date.UTC(1999, 11, 25), Date.UTC(2077, 0, 5)];
    const wrong = moment.tz.names().filter((name) => {
      const source = moment.tz.zone(name);
      const changes = source.untils.filter((instant) => instant > from && instant < until);
      return [from, until, ...changes, ...changes.map((instant) => instant - 1)].some(
        (instant) => findZone(name).offsetAt(instant) !== -source.utcOffset(instant),
      );
    });
    expect(wrong).toEqual([]);
  });

  test('Morocco is on UTC from 20 September 2026', () => {
    const { offsetAt } = findZone('Africa/Casablanca');
    expect(offsetAt(Date.UTC(2026, 8, 1))).toBe(60);
    expect(offsetAt(Date.UTC(2027, 0, 6))).toBe(0);
  });

  test('an old spelling leads to the current name, and a country keeps its own', () => {
    expect(findZone('Asia/Calcutta')).toBe(findZone('Asia/Kolkata'));
    expect(findZone('Europe/Kiev').name).toBe('Europe/Kyiv');
    expect(findZone('Asia/Saigon').name).toBe('Asia/Ho_Chi_Minh');
    expect(findZone('Asia/Rangoon').name).toBe('Asia/Yangon');
    expect(findZone('America/Godthab').name).toBe('America/Nuuk');
    expect(findZone('Asia/Katmandu').name).toBe('Asia/Kathmandu');
    expect(findZone('europe/oslo').name).toBe('Europe/Oslo');
  });

  test.each(['Mars/Olympus', '', 'constructor', '__proto__'])('"%s" is no zone', (name) => {
    expect(findZone(name)).toBeUndefined();
  });

  test('the wall clock and the instant are inverses, also on the days that clocks change', () => {
    const london = findZone('Europe/London');
    expect(wallClock(Date.UTC(2027, 5, 1, 23, 30), london)).toEqual({
      date: '2027-06-02',
      hour: 0,
      minute: 30,
    });
    expect(instantAt('2027-03-28', 30, london)).toBe(Date.UTC(2027, 2, 28, 0, 30));
    expect(instantAt('2027-03-28', 150, london)).toBe(Date.UTC(2027, 2, 28, 1, 30));
    expect(instantAt('2027-10-31', 90, london)).toBe(Date.UTC(2027, 9, 31, 0, 30));
    expect(instantAt('2027-10-31', 150, london)).toBe(Date.UTC(2027, 9, 31, 2, 30));
  });
});

describe('Hijri dates', () => {
  test('follow Umm al-Qura', () => {
    expect(hijriOf('2027-01-06', 0)).toEqual({ year: 1448, month: 7, day: 28 });
    expect(hijriOf('2027-02-08', 0)).toEqual({ year: 1448, month: 9, day: 1 });
  });

  test('the offset shifts the day before converting', () => {
    expect(isRamadan('2027-02-08', -1)).toBe(false);
    expect(isRamadan('2027-02-07', 1)).toBe(true);
  });

  test.each([-2, 0, 2])('months tile the supported years with offset %i', (offset) => {
    for (let date = '2000-01-01'; date <= '2076-12-31';) {
      const dates = hijriMonthDates(date, offset);
      expect(dates).toContain(date);
      date = addDays(dates.at(-1), 1);
      expect([hijriOf(dates[0], offset).day, hijriOf(date, offset).day]).toEqual([1, 1]);
    }
  });
});
