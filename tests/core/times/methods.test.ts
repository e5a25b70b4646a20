import { MINUTE } from '@/src/core/domain/calendar/civilDate';
import { computeDay } from '@/src/core/domain/times/computeDay';
import { METHOD_IDS, METHODS, suggestFor } from '@/src/core/domain/times/methods';
import { TIME_NAMES } from '@/src/core/domain/times/names';
import { sunAltitudeAt } from '@/src/core/domain/times/sunPath';
import { CASABLANCA, clockAt, LONDON, MAKKAH, settings, siteAt } from '@/tests/support/sites';

const DATE = '2027-01-06';
const depth = (time, site) => -sunAltitudeAt(time.basis.instant, site);
const minutesBetween = (from, to) => (to - from) / MINUTE;

test('there are 6 classic, 12 national and 10 unchecked methods, and Custom', () => {
  const count = (group) => METHOD_IDS.filter((id) => METHODS[id].group === group).length;
  expect(['classic', 'national', 'unchecked', 'custom'].map(count)).toEqual([6, 12, 10, 1]);
});

const PLAIN = [0, 0, 1, 0, 0, 0];

test.each([
  ['MWL', 18, 0.833, 17, PLAIN],
  ['ISNA', 15, 0.833, 15, PLAIN],
  ['Egypt', 19.5, 0.833, 17.5, PLAIN],
  ['Karachi', 18, 0.833, 18, PLAIN],
  ['Tehran', 17.7, 4, 14, PLAIN],
  ['Makkah', 18.5, 0.833, { minutes: 90 }, PLAIN],
  ['Iran', 17.7, 4.5, 14, PLAIN],
  ['Jafari', 16, 4, 14, PLAIN],
  ['Kuwait', 18, 0.833, 17.5, PLAIN],
  ['Jordan', 18, 0.833, 18, [0, 0, 1, 0, 5, 0]],
  ['Oman', 18, 0.833, 18, [0, 0, 5, 5, 5, 1]],
  ['Portugal', 18, 0.833, { minutes: 77 }, [0, 0, 5, 0, 3, 0]],
  ['France12', 12, 0.833, 12, PLAIN],
  ['France15', 15, 0.833, 15, PLAIN],
  ['Russia', 16, 0.833, 15, PLAIN],
  ['Canada', 13, 0.833, 13, PLAIN],
])('%s puts the sun where its figures say', (method, fajr, maghrib, isha, margins) => {
  const day = computeDay(DATE, CASABLANCA, settings({ method }));
  expect(depth(day.fajr, CASABLANCA)).toBeCloseTo(fajr, 2);
  expect(depth(day.sunrise, CASABLANCA)).toBeCloseTo(0.833, 2);
  expect(depth(day.maghrib, CASABLANCA)).toBeCloseTo(maghrib, 2);
  if (isha.minutes) expect(minutesBetween(day.maghrib.at, day.isha.at)).toBe(isha.minutes);
  else expect(depth(day.isha, CASABLANCA)).toBeCloseTo(isha, 2);
  expect(
    TIME_NAMES.map((name) => minutesBetween(day[name].basis.instant, day[name].exact)),
  ).toEqual(margins);
});

// One day of each authority's own table.
test.each([
  [
    'Turkey',
    siteAt(41.0082, 28.9784, 'Europe/Istanbul'),
    '2025-01-01',
    '06:50 08:22 13:13 15:32 17:53 19:19',
  ],
  [
    'Morocco',
    siteAt(33.5333, -5.1, 'Africa/Casablanca', 1648),
    '2020-01-01',
    '06:50 08:16 13:29 16:05 18:32 19:47',
  ],
  [
    'Algeria',
    siteAt(36.7538, 3.0588, 'Africa/Algiers'),
    '2020-08-20',
    '04:36 06:10 12:52 16:35 19:36 21:00',
  ],
  [
    'Tunisia',
    siteAt(36.8065, 10.1815, 'Africa/Tunis'),
    '2026-01-01',
    '05:59 07:31 12:30 14:55 17:16 18:47',
  ],
  [
    'Malaysia',
    siteAt(3.139, 101.6869, 'Asia/Kuala_Lumpur'),
    '2025-04-01',
    '06:05 07:12 13:20 16:22 19:23 20:33',
  ],
  [
    'Indonesia',
    siteAt(-6.9175, 107.6191, 'Asia/Jakarta', 714),
    '2026-05-01',
    '04:34 05:43 11:50 15:10 17:50 18:56',
  ],
  [
    'Singapore',
    siteAt(1.3521, 103.8198, 'Asia/Singapore'),
    '2026-01-01',
    '05:44 07:08 13:10 16:34 19:11 20:25',
  ],
  [
    'UAE',
    siteAt(25.277, 55.2962, 'Asia/Dubai'),
    '2025-09-01',
    '04:40 05:56 12:22 15:49 18:41 19:57',
  ],
  [
    'Qatar',
    siteAt(25.2839, 51.5288, 'Asia/Qatar'),
    '2016-01-01',
    '04:58 06:19 11:37 14:35 16:56 18:26',
  ],
  [
    'SriLanka',
    siteAt(6.9271, 79.8612, 'Asia/Colombo'),
    '2026-01-01',
    '05:00 06:22 12:15 15:37 18:07 19:21',
  ],
  ['UmmAlQura', MAKKAH, '2016-01-05', '05:39 06:59 12:26 15:32 17:53 19:23'],
  ['Moonsighting', LONDON, '2025-01-01', '06:25 08:06 12:09 13:46 16:06 17:39'],
])('%s is within a minute of its table', (method, site, date, printed) => {
  const day = computeDay(date, site, settings({ method }));
  const instant = (clock) => Date.parse(`${date}T${clock}Z`);
  printed.split(' ').forEach((clock, index) => {
    const shown = clockAt(day[TIME_NAMES[index]].at, site);
    expect(Math.abs(minutesBetween(instant(clock), instant(shown)))).toBeLessThanOrEqual(1);
  });
});

test('Casablanca has Dhuhr at 12:41 on 6 January 2027', () => {
  const { dhuhr } = computeDay(DATE, CASABLANCA, settings({ method: 'Morocco' }));
  expect(clockAt(dhuhr.at, CASABLANCA)).toBe('12:41');
});

test('Custom takes its own angles, or an interval from its own Maghrib', () => {
  const by = (custom) => computeDay(DATE, LONDON, settings({ method: 'Custom', custom }));
  const angles = by({ fajrAngle: 16.4, ishaAngle: 9 });
  expect(depth(angles.fajr, LONDON)).toBeCloseTo(16.4, 2);
  expect(depth(angles.isha, LONDON)).toBeCloseTo(9, 2);
  const interval = by({ fajrAngle: 22, ishaMinutes: 45, maghribAngle: 6 });
  expect(depth(interval.maghrib, LONDON)).toBeCloseTo(6, 2);
  expect(minutesBetween(interval.maghrib.at, interval.isha.at)).toBe(45);
});

test('only Morocco and Indonesia use elevation, and none below sea level', () => {
  const movedAt = (elevation) =>
    METHOD_IDS.filter((method) => {
      const sunset = (site) => computeDay(DATE, site, settings({ method })).sunset;
      return sunset({ ...CASABLANCA, elevation }) !== sunset(CASABLANCA);
    });
  expect(movedAt(1600)).toEqual(['Morocco', 'Indonesia']);
  expect(movedAt(499)).toEqual(['Morocco']);
  expect(movedAt(-400)).toEqual([]);
});

test.each([
  ['UmmAlQura', '2027-02-07', 0, 90],
  ['UmmAlQura', '2027-02-08', 0, 120],
  ['UmmAlQura', '2027-02-08', -1, 90],
  ['UmmAlQura', '2027-02-06', 2, 120],
  ['UmmAlQura', '2027-03-08', 0, 120],
  ['UmmAlQura', '2027-03-09', 0, 90],
  ['Makkah', '2027-02-20', 0, 90],
])(
  '%s on %s with Hijri offset %i has Isha %i minutes after Maghrib',
  (method, date, hijriOffset, minutes) => {
    const { maghrib, isha } = computeDay(date, MAKKAH, settings({ method, hijriOffset }));
    expect(minutesBetween(maghrib.at, isha.at)).toBe(minutes);
    expect(isha.basis).toMatchObject({ kind: 'interval', ramadan: minutes === 120 });
  },
);

describe('Moonsighting', () => {
  const by = (date, site, changes) =>
    computeDay(date, site, settings({ method: 'Moonsighting', ...changes }));

  test.each([
    ['2027-12-21', 55, 28.65, 25.6],
    ['2027-06-21', -55, 28.65, 25.6],
    ['2027-03-22', 55, 19.44, 2.05],
  ])('counts its seasons from midwinter: %s at %i°', (date, lat, fajr, isha) => {
    const day = by(date, siteAt(lat, 0));
    expect(day.fajr.basis.seconds).toBe(-Math.round((75 + fajr) * 60));
    expect(day.isha.basis.seconds).toBe(Math.round((75 + isha) * 60));
  });

  test('18° bounds it up to 55°, a seventh of the night beyond, and the high-latitude rule never', () => {
    expect(by('2027-03-22', siteAt(0, 0)).fajr.basis).toMatchObject({ kind: 'angle', angle: 18 });
    expect(by('2027-06-21', siteAt(58, 0)).fajr.basis.kind).toBe('seasonalSeventh');
    expect(by('2027-12-21', siteAt(-58, 0)).isha.basis.kind).toBe('seasonalSeventh');
    expect(
      by('2027-06-21', LONDON, { highLatRule: 'seventhOfNight', limitShortNights: true }),
    ).toEqual(by('2027-06-21', LONDON));
  });
});

test.each([
  ['MA', 'Morocco', 'standard'],
  ['tr', 'Turkey', 'standard'],
  ['PK', 'Karachi', 'hanafi'],
  ['RU', 'MWL', 'hanafi'],
  ['FR', 'MWL', 'standard'],
  ['CA', 'ISNA', 'standard'],
  ['IE', 'Moonsighting', 'standard'],
  ['YE', 'UmmAlQura', 'standard'],
  ['IR', 'Iran', 'standard'],
  ['', 'MWL', 'standard'],
])('"%s" is offered %s with the %s Asr', (country, method, asr) => {
  expect(suggestFor(country)).toEqual({ method, asr });
});
