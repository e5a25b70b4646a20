import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { noticeFor, soundNamesIn } from '@/lib/reminderWording';
import { useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/StoreProvider';
import { usePrayerTimes } from '@/providers/TimesProvider';
import { remindersRecord, withScheduledIds } from '@/src/core/application/reminders/record';
import { planReminders } from '@/src/core/domain/reminders/plan';

import { useClockFormat } from './useClockFormat';
import { useObserved } from './useObserved';
import { useOnErase } from './useOnErase';
import { useRecord } from './useRecord';

/** Lets the screen draw first, and turns a run of changes into one reschedule. */
const SETTLE_MS = 250;

/** Keeps what the system has pending equal to the plan. */
export function useReminderSchedule(hasAdhan: boolean) {
  const { reminderScheduler: scheduler } = useServices();
  const store = useStore();
  const t = useT();
  const times = usePrayerTimes();
  const formatClock = useClockFormat();
  const [choices, update] = useRecord(remindersRecord);
  const status = useObserved(scheduler.status);
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);

  function stopWaiting() {
    clearTimeout(waiting.current);
    waiting.current = undefined;
  }

  function plan(now: number) {
    if (!times) return [];
    const wording = {
      t,
      place: times.place.name,
      timeText: (at: number) => formatClock(at, times.zone),
    };
    return planReminders(now, { ...times, choices, hasAdhan }).map((reminder) =>
      noticeFor(reminder, wording),
    );
  }

  function reschedule() {
    stopWaiting();
    if (store.isClosed()) return;
    void scheduler.reschedule({ soundNames: soundNamesIn(t, hasAdhan), plan });
  }
  const rescheduleWithLatest = useEffectEvent(reschedule);

  // Storing the ids is an outcome of rescheduling, and must not cause another.
  const choicesKey = JSON.stringify(choices, (key, value) => (key === 'scheduledIds' ? 0 : value));
  const blocked = status.access !== undefined && status.access.permission !== 'granted';
  useEffect(() => {
    waiting.current = setTimeout(() => rescheduleWithLatest(), SETTLE_MS);
    return stopWaiting;
  }, [choicesKey, times, t, formatClock, blocked]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      // Timers stop in the background, so a change made just before leaving cannot wait.
      if (state === 'active' || waiting.current) rescheduleWithLatest();
    });
    return () => subscription.remove();
  }, []);

  const { pending } = status;
  useEffect(() => {
    if (pending) update((reminders) => withScheduledIds(reminders, pending));
  }, [pending, update]);

  // After an erase that fails the bells are still on, so their reminders are set again.
  useOnErase(scheduler.erase, reschedule);

  return { status, blocked, reschedule };
}
