import * as fc from 'fast-check';

import { noticeFor, soundNamesIn } from '@/lib/reminderWording';
import { loadTranslator } from '@/locales/translator';
import { createReminderScheduler } from '@/src/core/application/reminders/scheduler';
import { addDays, DAY, MINUTE, utcDateOf } from '@/src/core/domain/calendar/civilDate';
import { wallClock } from '@/src/core/domain/calendar/zones';
import { LANGUAGES } from '@/src/core/domain/language';
import { planReminders } from '@/src/core/domain/reminders/plan';
import { REMINDER_SOUNDS } from '@/src/core/domain/reminders/reminder';
import { DEFAULT_CALCULATION, HIGH_LAT_RULES } from '@/src/core/domain/times/calculation';
import { computeDay } from '@/src/core/domain/times/computeDay';
import { PRAYER_NAMES } from '@/src/core/domain/times/names';
import { createSystemNotifier } from '@/src/core/infrastructure/reminders/systemNotifier';
import { ALL_FIVE } from '@/tests/support/reminderChoices';
import { SITES } from '@/tests/support/reminderSites';

import { MODELS, newPhone } from './phone';

const FILES = { adhan: 'adhan_notification.wav', beep: 'beep.wav', silent: null };

function diceFrom(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat(1e9)), { seed, numRuns: 20_000 });
  const below = (limit: number) => rolls.pop()! % limit;
  return { below, pick: <T>(items: readonly T[]) => items[below(items.length)]! };
}

describe.each(MODELS)('%s', (_, os, apiLevel) => {
  test.each([1, 2])('a year of use, seed %i: pending always equals the plan', async (seed) => {
    const { below, pick } = diceFrom(seed);
    const translators = await Promise.all(LANGUAGES.map(loadTranslator));
    const phone = newPhone(os, apiLevel);
    phone.permission = 'granted';
    const launch = () => createReminderScheduler(createSystemNotifier(), () => phone.now);
    let scheduler = launch();
    let user = {
      place: 'London' as keyof typeof SITES,
      calculation: DEFAULT_CALCULATION,
      choices: ALL_FIVE,
      t: translators[0]!,
    };

    function reschedule() {
      const { place, calculation, choices, t } = user;
      const site = SITES[place];
      const dayAt = (date: string) => computeDay(date, site, calculation);
      return scheduler.reschedule({
        soundNames: soundNamesIn(t, true),
        plan: (now) =>
          planReminders(now, { choices, hasAdhan: true, zone: site.zone, dayAt }).map((reminder) =>
            noticeFor(reminder, { t, place, timeText: String }),
          ),
      });
    }

    /** Worked out without the planner, by trying every prayer of a fortnight. */
    function expected() {
      if (phone.permission !== 'granted') return [];
      return Array.from({ length: 15 }, (_, day) => addDays(utcDateOf(phone.now), day - 4))
        .map((date) => computeDay(date, SITES[user.place], user.calculation))
        .flatMap((day) =>
          PRAYER_NAMES.filter((prayer) => user.choices[prayer].enabled).map((prayer) => {
            const { offsetMin, sound } = user.choices[prayer];
            return {
              id: `${day.date}-${prayer}`,
              at: day[prayer].at - offsetMin * MINUTE,
              sound: FILES[offsetMin > 0 && sound === 'adhan' ? 'beep' : sound],
              body: user.t('reminders.notice.body', { time: day[prayer].at, place: user.place }),
            };
          }),
        )
        .filter(({ at }) => at > phone.now && at <= phone.now + 7 * DAY)
        .sort((a, b) => a.at - b.at)
        .map((one, index, all) =>
          index < all.length - 1
            ? one
            : { ...one, body: `${user.t('reminders.notice.last')}\n${one.body}` },
        );
    }

    const armed = () =>
      [...phone.alarms].map(([id, at]) => {
        const request = phone.requests.get(id)!;
        return { id, at, sound: phone.soundOf(request), body: request.content.body };
      });
    const byId = <T extends { id: string }>(list: T[]) =>
      [...list].sort((a, b) => a.id.localeCompare(b.id));

    const changes = [
      () => ({ place: pick(Object.keys(SITES)) as keyof typeof SITES }),
      () => ({ t: pick(translators) }),
      () => ({
        calculation: {
          ...user.calculation,
          method: pick(['MWL', 'ISNA', 'Makkah', 'Tehran'] as const),
          highLatRule: pick(HIGH_LAT_RULES),
          adjustments: { ...user.calculation.adjustments, [pick(PRAYER_NAMES)]: below(61) - 30 },
        },
      }),
      () => ({
        choices: {
          ...user.choices,
          [pick(PRAYER_NAMES)]: {
            enabled: below(5) > 0,
            sound: pick(REMINDER_SOUNDS),
            offsetMin: pick([0, 0, below(31)]),
          },
        },
      }),
    ];

    const seen = { opens: 0, rang: 0, failures: 0, ishaAfterMidnight: 0, ranOut: 0 };
    for (const end = phone.now + 365 * DAY; phone.now < end; seen.opens++) {
      if (below(10) === 0) phone.forceStop();
      if (below(3) === 0) scheduler = launch();
      // The phone's clock is set by hand, forwards or back.
      if (below(20) === 0) phone.now += (below(361) - 180) * MINUTE;
      phone.permission = below(25) === 0 ? 'denied' : 'granted';

      const flaky = below(10) === 0;
      phone.intercept = (call) => {
        if (flaky && call === 'schedule' && phone.alarms.size > 9) throw new Error('Refused');
      };
      const runs = [reschedule()];
      for (let left = pick([0, 0, 1, 4]); left > 0; left--) {
        for (let ticks = below(120); ticks > 0; ticks--) await Promise.resolve();
        user = { ...user, ...pick(changes)() };
        runs.push(reschedule());
      }
      await Promise.all(runs);

      const due = expected();
      if (scheduler.status.get().failed) {
        seen.failures++;
        expect(due).toEqual(expect.arrayContaining(armed()));
        phone.intercept = () => {};
        await reschedule();
      }
      expect(byId(armed())).toEqual(byId(due));
      expect(scheduler.status.get().pending?.map(({ at }) => at)).toEqual(due.map(({ at }) => at));
      const today = wallClock(phone.now, SITES[user.place].zone).date;
      if (due.some(({ id }) => id === `${addDays(today, -1)}-isha`)) seen.ishaAfterMidnight++;

      // Mostly hours pass; sometimes the app is next opened just after midnight, or weeks later.
      const { hour, minute } = wallClock(phone.now, SITES[user.place].zone);
      const toMidnight = 24 * 60 - hour * 60 - minute;
      const away = below(60) === 0 ? 9 * DAY : pick([toMidnight + 1, 1 + below(900)]) * MINUTE;
      phone.shown = [];
      await phone.advanceTo(phone.now + away);
      expect(byId(phone.shown as typeof due)).toMatchObject(
        byId(due.filter(({ at }) => at <= phone.now)),
      );
      seen.rang += phone.shown.length;
      if (away > 7 * DAY) seen.ranOut++;
    }

    expect(seen.opens).toBeGreaterThan(365);
    expect(seen.rang).toBeGreaterThan(1000);
    expect(Math.min(seen.failures, seen.ishaAfterMidnight, seen.ranOut)).toBeGreaterThan(0);
  });
});
