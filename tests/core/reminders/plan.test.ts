import { DAY, MINUTE } from '@/src/core/domain/calendar/civilDate';
import { wallClock } from '@/src/core/domain/calendar/zones';
import { planReminders } from '@/src/core/domain/reminders/plan';
import { soundsInUse, wholeAdhanClip } from '@/src/core/domain/reminders/reminder';
import { DEFAULT_CALCULATION } from '@/src/core/domain/times/calculation';
import { computeDay } from '@/src/core/domain/times/computeDay';
import { ALL_FIVE, choosing } from '@/tests/support/reminderChoices';
import { SITES } from '@/tests/support/reminderSites';

const NOON = Date.parse('2027-01-06T12:00Z');
const MIDDLE_OF_NIGHT = { ...DEFAULT_CALCULATION, highLatRule: 'middleOfNight' as const };

function plan(
  now: number,
  choices = ALL_FIVE,
  { site = SITES.London, hasAdhan = true, calculation = DEFAULT_CALCULATION } = {},
) {
  const dayAt = (date: string) => computeDay(date, site, calculation);
  return planReminders(now, { choices, hasAdhan, zone: site.zone, dayAt });
}

test('plans nothing while every bell is off', () => {
  expect(plan(NOON, choosing({}))).toEqual([]);
});

test('plans seven days, soonest first, and marks only the last', () => {
  const reminders = plan(NOON);
  expect(reminders).toHaveLength(35);
  expect(reminders[0]?.id).toBe('2027-01-06-dhuhr');
  expect(reminders.filter(({ isLast }) => isLast)).toEqual([reminders[34]]);
  expect(reminders[34]?.id).toBe('2027-01-13-fajr');
  expect(reminders.every(({ at }, i) => at > (reminders[i - 1]?.at ?? NOON))).toBe(true);
});

test('leaves out a reminder from its own instant on', () => {
  const { at, id } = plan(NOON)[0]!;
  expect(plan(at - 1)[0]?.id).toBe(id);
  expect(plan(at)[0]?.id).toBe('2027-01-06-asr');
});

test('sounds the adhan at the time and a beep ahead of it', () => {
  const choices = choosing({
    asr: {},
    maghrib: { offsetMin: 1 },
    isha: { sound: 'silent', offsetMin: 30 },
  });
  const [asr, maghrib, isha] = plan(NOON, choices);
  const day = computeDay('2027-01-06', SITES.London, DEFAULT_CALCULATION);
  expect(asr).toMatchObject({ sound: 'adhan', at: day.asr.at, minutesBefore: 0 });
  expect(maghrib).toMatchObject({ sound: 'beep', at: day.maghrib.at - MINUTE, minutesBefore: 1 });
  expect(isha).toMatchObject({ sound: 'silent', at: day.isha.at - 30 * MINUTE });
  expect(soundsInUse(choices, true)).toEqual(['adhan', 'beep', 'silent']);
});

test('beeps in a build without the recording', () => {
  const sounds = plan(NOON, ALL_FIVE, { hasAdhan: false }).map(({ sound }) => sound);
  expect(new Set(sounds)).toEqual(new Set(['beep']));
});

test("keeps yesterday's Isha when it falls after midnight", () => {
  const site = SITES.Reykjavik;
  const [isha] = plan(Date.parse('2027-06-21T00:10Z'), choosing({ isha: {} }), { site });
  expect(isha?.id).toBe('2027-06-20-isha');
  expect(wallClock(isha!.at, site.zone)).toMatchObject({ date: '2027-06-21', hour: 0 });
});

test("keeps the last day's Fajr reminder when it falls before midnight", () => {
  const site = SITES.Yakutsk;
  const reminders = plan(
    Date.parse('2027-06-14T23:59+09:00'),
    choosing({ fajr: { offsetMin: 30 } }),
    {
      site,
      calculation: MIDDLE_OF_NIGHT,
    },
  );
  expect(reminders).toHaveLength(7);
  expect(reminders[6]?.id).toBe('2027-06-22-fajr');
  expect(wallClock(reminders[6]!.at, site.zone).date).toBe('2027-06-21');
});

test('follows the sun, not the wall clock, across a clock change', () => {
  const reminders = plan(Date.parse('2027-03-25T00:00Z'), choosing({ dhuhr: {} }));
  const hours = reminders.map(({ at }) => wallClock(at, SITES.London.zone).hour);
  expect(hours).toEqual([12, 12, 12, 13, 13, 13, 13]);
  reminders.slice(1).forEach(({ at }, i) => {
    expect(Math.abs(at - reminders[i]!.at - DAY)).toBeLessThanOrEqual(MINUTE);
  });
});

test('Fajr has its own whole adhan', () => {
  expect([wholeAdhanClip('fajr'), wholeAdhanClip('isha')]).toEqual(['adhan_fajr', 'adhan']);
});
