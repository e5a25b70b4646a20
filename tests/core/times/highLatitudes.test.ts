import { addDays, daysBetween, HOUR, MINUTE } from '@/src/core/domain/calendar/civilDate';
import { computeDay } from '@/src/core/domain/times/computeDay';
import { TIME_NAMES } from '@/src/core/domain/times/names';
import { DAYS_OF_2027, LONDON, REYKJAVIK, settings, siteAt, TROMSO } from '@/tests/support/sites';

const JUNE = '2027-06-10';
const instants = (day) => TIME_NAMES.map((name) => day[name].basis.instant);
const fromNoon = (day) => instants(day).map((instant) => instant - day.dhuhr.basis.instant);
const expectSameSecond = (one, other) => expect(Math.abs(one - other)).toBeLessThanOrEqual(2000);

describe('short nights', () => {
  test.each([
    ['middleOfNight', 1 / 2, 1 / 2],
    ['seventhOfNight', 1 / 7, 1 / 7],
    ['angleBased', 18 / 60, 17 / 60],
  ])(
    '%s shares the night before for Fajr and the night after for Isha',
    (highLatRule, fajr, isha) => {
      const [before, day, after] = ['2027-07-09', '2027-07-10', '2027-07-11'].map((date) =>
        computeDay(date, LONDON, settings({ highLatRule })),
      );
      const sunrise = day.sunrise.exact;
      expectSameSecond(day.fajr.basis.instant, sunrise - (sunrise - before.sunset) * fajr);
      expectSameSecond(
        day.isha.basis.instant,
        day.sunset + (after.sunrise.exact - day.sunset) * isha,
      );
      expect(day.fajr).toMatchObject({
        estimated: true,
        basis: { rule: highLatRule, trueInstant: null },
      });
    },
  );

  test('a true time stands until the switch makes the rule a limit', () => {
    const by = (date, limitShortNights) => computeDay(date, LONDON, settings({ limitShortNights }));
    const { fajr } = by('2027-05-20', false);
    expect(fajr.estimated).toBe(false);
    const limited = by('2027-05-20', true).fajr;
    expect(limited.basis).toMatchObject({ kind: 'nightShare', trueInstant: fajr.basis.instant });
    expect(limited.at - fajr.at).toBeGreaterThan(HOUR / 2);
    expect(by('2027-01-10', true)).toEqual(by('2027-01-10', false));
  });

  test('with the switch on, Fajr never jumps', () => {
    const fajrs = DAYS_OF_2027.map(
      (date) => computeDay(date, LONDON, settings({ limitShortNights: true })).fajr.at,
    );
    const steps = fajrs.slice(1).map((at, index) => Math.abs(at - fajrs[index] - 24 * HOUR));
    expect(Math.max(...steps)).toBeLessThanOrEqual(4 * MINUTE);
  });

  test('an Isha that margins would carry past the next Fajr is held at it', () => {
    const tunisian = settings({ method: 'Tunisia', highLatRule: 'middleOfNight' });
    const { isha } = computeDay(JUNE, LONDON, tunisian);
    expect(isha.heldMinutes).toBeLessThan(0);
    expect(isha.at).toBe(computeDay(addDays(JUNE, 1), LONDON, tunisian).fajr.at);
  });

  test('an interval Isha stops half way to sunrise', () => {
    const { isha, sunset } = computeDay('2027-06-21', REYKJAVIK, settings({ method: 'Makkah' }));
    const { sunrise } = computeDay('2027-06-22', REYKJAVIK, settings());
    expect(isha).toMatchObject({ estimated: true, basis: { kind: 'halfNight', minutes: 90 } });
    expectSameSecond(isha.basis.instant, (sunset + sunrise.exact) / 2);
  });

  test('a Maghrib angle that is out of reach gives way to a point before Isha', () => {
    const { maghrib, isha, sunset } = computeDay(
      '2027-06-21',
      REYKJAVIK,
      settings({ method: 'Iran' }),
    );
    expect(maghrib).toMatchObject({ estimated: true, basis: { kind: 'beforeIsha', angle: 4.5 } });
    expectSameSecond(maghrib.exact, (sunset + isha.exact) / 2);
  });
});

test.each([
  ['standard', 1 / 2],
  ['hanafi', 2 / 3],
])('under a low sun the %s Asr is a share of the afternoon', (asr, share) => {
  const day = computeDay('2027-12-21', siteAt(66.4, 15), settings({ asr }));
  const noon = day.dhuhr.basis.instant;
  expect(day).toMatchObject({ polar: null, asr: { estimated: true, basis: { kind: 'lowSun' } } });
  expectSameSecond(day.asr.exact, noon + (day.sunset - noon) * share);
});

describe('polar days', () => {
  test('are exactly those with a day or a night under two hours', () => {
    for (const date of DAYS_OF_2027) {
      const day = computeDay(date, TROMSO, settings());
      const nights = [day.fajr, day.isha].map(({ basis }) => basis.spanSeconds ?? Infinity);
      const shortest = Math.min((day.sunset - day.sunrise.exact) / 1000, ...nights) / 60;
      expect(shortest).toBeGreaterThan(119.5);
      if (day.polar) expect(shortest).toBeLessThan(120.5);
    }
  });

  test.each(['2027-06-21', '2027-12-21'])(
    'nearestLatitude borrows along the meridian on %s',
    (date) => {
      const day = computeDay(date, TROMSO, settings());
      const there = computeDay(date, { ...TROMSO, lat: day.polar.lat - 1e-6 }, settings());
      expect(there.polar).toBeNull();
      instants(day).forEach((instant, index) => expectSameSecond(instant, instants(there)[index]));
      expect(TIME_NAMES.filter((name) => !day[name].estimated)).toEqual(['dhuhr']);
    },
  );

  test.each([69.65, 78.2, -85])('nearestDay at %d° borrows the distances from noon', (lat) => {
    const site = siteAt(lat, 15);
    const by = (date) => computeDay(date, site, settings({ polarRule: 'nearestDay' }));
    const around = [...DAYS_OF_2027, ...DAYS_OF_2027.map((date) => addDays(date, 365))];
    const ordinary = [...DAYS_OF_2027.map((date) => addDays(date, -365)), ...around].filter(
      (date) => !by(date).polar,
    );
    const polarDays = DAYS_OF_2027.map(by).filter((day) => day.polar);
    expect(polarDays.length).toBeGreaterThan(100);
    for (const day of polarDays) {
      const distance = (date) => Math.abs(daysBetween(day.date, date));
      expect(distance(day.polar.date)).toBe(Math.min(...ordinary.map(distance)));
      const borrowed = fromNoon(by(day.polar.date));
      fromNoon(day).forEach((span, index) => expectSameSecond(span, borrowed[index]));
      expect(day.dhuhr.basis).toEqual(computeDay(day.date, siteAt(0, 15), settings()).dhuhr.basis);
    }
  });

  test('nearestDay falls back to the nearest latitude at the pole', () => {
    const by = (polarRule) => computeDay(JUNE, siteAt(90, 0), settings({ polarRule }));
    expect(by('nearestDay')).toEqual(by('nearestLatitude'));
  });
});

describe('adjustments', () => {
  const shortDay = (adjustments) => computeDay('2027-12-21', REYKJAVIK, settings({ adjustments }));

  test('stop a minute short of the next time', () => {
    const { dhuhr, asr } = shortDay({ dhuhr: 30 });
    expect(asr).toEqual(shortDay({}).asr);
    expect(asr.at - dhuhr.at).toBe(MINUTE);
    expect(dhuhr.adjustmentAsked).toBe(30);
    expect(dhuhr.adjustmentApplied).toBeLessThan(30);
  });

  test('apply in full when the next time moves out of the way', () => {
    expect(shortDay({ dhuhr: 30, asr: 30 }).dhuhr.adjustmentApplied).toBe(30);
  });

  test('where two compete, the one that brings a prayer early gives way', () => {
    const { dhuhr, asr } = shortDay({ dhuhr: 10, asr: -30 });
    expect(dhuhr.adjustmentApplied).toBe(10);
    expect(asr.at - dhuhr.at).toBe(MINUTE);
  });

  test('respect the night between two days', () => {
    const by = (date, adjustments) =>
      computeDay(date, LONDON, settings({ highLatRule: 'middleOfNight', adjustments }));
    expect(by(JUNE, { isha: 20 }).isha.adjustmentApplied).toBe(0);
    expect(by(JUNE, { fajr: -20 }).fajr.adjustmentApplied).toBe(0);
    expect(by(JUNE, { fajr: 15, isha: 20 }).isha.adjustmentApplied).toBe(15);
    expect(by(JUNE, { fajr: -20, isha: -5 }).fajr.adjustmentApplied).toBe(-5);
  });
});
