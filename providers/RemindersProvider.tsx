import { useState, type PropsWithChildren } from 'react';

import { useRecord } from '@/hooks/useRecord';
import { useReminderArrivals } from '@/hooks/useReminderArrivals';
import { useReminderSchedule } from '@/hooks/useReminderSchedule';
import { soundNamesIn } from '@/lib/reminderWording';
import { requiredContext } from '@/lib/requiredContext';
import type { SystemPage } from '@/src/core/application/reminders/notifier';
import { allTurnedOff, remindersRecord } from '@/src/core/application/reminders/record';
import { TEST_DELAY_SECONDS } from '@/src/core/application/reminders/scheduler';
import {
  SOUND_CLIPS,
  soundsInUse,
  type ReminderChoice,
} from '@/src/core/domain/reminders/reminder';
import type { PrayerName } from '@/src/core/domain/times/names';

import { useT } from './LanguageProvider';
import { useServices } from './ServicesProvider';
import { useToast } from './ToastProvider';

const [RemindersContext, useReminders] =
  requiredContext<ReturnType<typeof useReminderControls>>('RemindersProvider');
export { RemindersContext, useReminders };

export function RemindersProvider({ children }: PropsWithChildren) {
  return <RemindersContext value={useReminderControls()}>{children}</RemindersContext>;
}

function useReminderControls() {
  const { notifier, reminderScheduler: scheduler, clip } = useServices();
  const t = useT();
  const toast = useToast();
  const hasAdhan = clip(SOUND_CLIPS.adhan) !== undefined;
  const [choices, update] = useRecord(remindersRecord);
  const { status, blocked, reschedule } = useReminderSchedule(hasAdhan);
  const adhanOffer = useReminderArrivals(reschedule);
  const [refused, setRefused] = useState(false);

  const permission = status.access?.permission;
  const sounds = soundsInUse(choices, hasAdhan);
  const anyChosen = sounds.length > 0;
  if (refused && !blocked) setRefused(false);

  function change(prayer: PrayerName, choice: Partial<ReminderChoice>) {
    update((reminders) => ({ ...reminders, [prayer]: { ...reminders[prayer], ...choice } }));
  }

  async function withPermission(action: () => unknown) {
    try {
      const answer = await scheduler.obtainAccess(soundNamesIn(t, hasAdhan));
      if (answer === 'granted') await action();
      if (answer !== 'refused') return;
      setRefused(true);
      // The banner may be scrolled out of view.
      toast(t('reminders.denied.toast'));
    } catch {
      toast(t('reminders.failed.setUp'));
    }
  }

  return {
    choices,
    hasAdhan,
    anyChosen,
    adhanOffer,
    change,
    reschedule,
    pending: status.pending,
    failed: status.failed,
    /** The system will not show its prompt, or the user has just said no to it. */
    denied: permission === 'denied' || refused,
    /** The user wants reminders that the system does not allow. */
    showsDenial: refused || (blocked && anyChosen),
    hindered: sounds.some((sound) => status.access?.hindered.includes(sound)),

    /** A choice outlives a lost permission, and is on again when the permission is back. */
    isOn: (prayer: PrayerName) => choices[prayer].enabled && !blocked,

    setOn(prayer: PrayerName, enabled: boolean, afterwards?: () => void) {
      function apply() {
        change(prayer, { enabled });
        afterwards?.();
      }
      if (!enabled || permission === 'granted') apply();
      else void withPermission(apply);
    },

    acceptDenial() {
      if (anyChosen) update(allTurnedOff);
      setRefused(false);
    },

    sendTest: () =>
      withPermission(async () => {
        await scheduler.sendTest({
          title: t('reminders.test.title'),
          body: t('reminders.test.body'),
          sound: sounds[0] ?? 'beep',
        });
        toast(t('reminders.test.sent', { seconds: TEST_DELAY_SECONDS }));
      }),

    openSystemPage: (page: SystemPage) =>
      notifier.openSystemPage(page).catch(() => toast(t('reminders.settingsUnavailable'))),
  };
}
