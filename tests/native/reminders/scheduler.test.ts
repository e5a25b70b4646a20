import type { Notice } from '@/src/core/application/reminders/notifier';
import { createReminderScheduler } from '@/src/core/application/reminders/scheduler';
import { createSystemNotifier } from '@/src/core/infrastructure/reminders/systemNotifier';

import { expoNotifications } from './fakeNotifications';
import { MODELS, newPhone } from './phone';

const HOUR = 3_600_000;
const soundNames = { beep: 'Beep' };
const TEST = { title: 'Test', body: '', sound: 'beep' as const };

describe.each(MODELS)('%s', (_, os, apiLevel) => {
  function setUp() {
    const phone = newPhone(os, apiLevel);
    phone.permission = 'granted';
    const start = phone.now;
    const scheduler = createReminderScheduler(createSystemNotifier(), () => phone.now);
    const hourly = (count: number, shift = 0): Notice[] =>
      Array.from({ length: count }, (_, i) => ({
        ...TEST,
        id: `n${i}`,
        at: start + (i + 1) * HOUR + shift,
      }));
    return {
      phone,
      scheduler,
      hourly,
      apply: (notices: Notice[]) => scheduler.reschedule({ soundNames, plan: () => notices }),
      armed: () => [...phone.alarms.values()].sort(),
      failOn(failing: string, failingId?: string) {
        phone.intercept = (call, id) => {
          if (call === failing && (!failingId || id === failingId)) throw new Error(call);
        };
      },
      /** Resolves when a call is reached, which then waits until it is released. */
      holdAt: (held: string, heldId?: string) =>
        new Promise<() => void>((reached) => {
          phone.intercept = (call, id) => {
            if (call !== held || id !== heldId) return;
            phone.intercept = () => {};
            return new Promise<void>((release) => reached(release));
          };
        }),
    };
  }
  const instants = (notices: Notice[]) => notices.map(({ at }) => at);

  test('replaces what is pending, with entries that it cannot read', async () => {
    const { phone, scheduler, hourly, apply, armed } = setUp();
    await expoNotifications.scheduleNotificationAsync({
      content: {},
      trigger: { date: phone.now + HOUR },
    });
    await apply(hourly(5));
    await apply(hourly(3, 60_000));
    expect(armed()).toEqual(instants(hourly(3, 60_000)));
    expect(scheduler.status.get()).toMatchObject({ pending: hourly(3, 60_000), failed: false });
  });

  test('keeps the soonest within 64, the test reminder included', async () => {
    const { phone, scheduler, hourly, apply, armed } = setUp();
    await apply(hourly(80));
    await scheduler.sendTest(TEST);
    expect(armed()).toEqual([phone.now + 10_000, ...instants(hourly(63))]);
  });

  test('arms everything again after a force stop', async () => {
    const { phone, hourly, apply, armed } = setUp();
    await apply(hourly(5));
    phone.forceStop();
    await apply(hourly(5));
    expect(armed()).toEqual(instants(hourly(5)));
  });

  test('leaves alone a reminder that is about to ring', async () => {
    const { phone, scheduler, hourly, apply } = setUp();
    await apply(hourly(2));
    await phone.advanceTo(phone.now + HOUR - 500);
    phone.intercept = (call) => call === 'schedule' && phone.advanceTo(phone.now + 600);
    await apply(hourly(2));
    expect(phone.shown.map(({ id }) => id)).toEqual(['n0']);
    expect(scheduler.status.get().failed).toBe(false);
  });

  test('the newest of rapid changes wins, and those between are never planned', async () => {
    const { scheduler, hourly, apply, armed, holdAt } = setUp();
    const held = holdAt('schedule', 'n2');
    void apply(hourly(9));
    const release = await held;
    const between = jest.fn(() => hourly(7, 60_000));
    void scheduler.reschedule({ soundNames, plan: between });
    const newest = apply(hourly(2, 120_000));
    release();
    await newest;
    expect(armed()).toEqual(instants(hourly(2, 120_000)));
    expect(between).not.toHaveBeenCalled();
  });

  test('an app killed halfway leaves nothing at an old time', async () => {
    const { hourly, apply, armed, holdAt } = setUp();
    await apply(hourly(5));
    const held = holdAt('schedule', 'n2');
    void apply(hourly(5, 60_000));
    await held;
    expect(armed()).toEqual(instants(hourly(2, 60_000)));
  });

  test('one failure is reported, spares the rest and clears on a retry', async () => {
    const { scheduler, hourly, apply, armed, failOn } = setUp();
    await apply(hourly(3));
    const moved = hourly(3, 60_000);
    failOn('schedule', 'n1');
    await apply(moved);
    expect(armed()).toEqual([moved[0]?.at, moved[2]?.at]);
    expect(scheduler.status.get().failed).toBe(true);
    failOn('nothing');
    await apply(moved);
    expect(scheduler.status.get()).toMatchObject({ failed: false, pending: moved });
  });

  test.each(['permissions', 'channel', 'list', 'cancel'])(
    'a failing "%s" call leaves only the new reminders',
    async (call) => {
      const { hourly, apply, armed, failOn } = setUp();
      await apply(hourly(5));
      failOn(call);
      await apply(hourly(2, 60_000));
      expect(armed()).toEqual(instants(hourly(2, 60_000)));
    },
  );

  test('a plan that throws is reported and leaves nothing stale', async () => {
    const { scheduler, hourly, apply, armed } = setUp();
    await apply(hourly(5));
    await scheduler.reschedule({
      soundNames,
      plan() {
        throw new RangeError('No such date');
      },
    });
    expect(armed()).toEqual([]);
    expect(scheduler.status.get().failed).toBe(true);
  });

  test('the test reminder survives a reschedule', async () => {
    const { phone, scheduler, apply } = setUp();
    await scheduler.sendTest(TEST);
    await apply([]);
    await phone.advanceTo(phone.now + 10_000);
    expect(phone.shown).toMatchObject([{ title: 'Test' }]);
  });

  test('erasing during a reschedule leaves nothing pending or shown', async () => {
    const { phone, scheduler, hourly, apply, holdAt } = setUp();
    await apply(hourly(1));
    await phone.advanceTo(phone.now + HOUR);
    const held = holdAt('schedule', 'n3');
    const underWay = apply(hourly(9));
    const release = await held;
    const all = [underWay, scheduler.sendTest(TEST), apply(hourly(4)), scheduler.erase()];
    release();
    await Promise.all(all);
    expect([phone.requests.size, phone.alarms.size, phone.shown.length]).toEqual([0, 0, 0]);
    expect(scheduler.status.get().pending).toEqual([]);
  });

  test('a prompt answered after an erase turns nothing on', async () => {
    const { phone, scheduler, holdAt } = setUp();
    phone.permission = 'unasked';
    const held = holdAt('prompt');
    const answer = scheduler.obtainAccess(soundNames);
    const release = await held;
    await scheduler.erase();
    release();
    expect(await answer).toBe('erased');
  });
});
