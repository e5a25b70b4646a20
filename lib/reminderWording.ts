import type { Translate } from '@/locales/translator';
import type { Notice, SoundNames } from '@/src/core/application/reminders/notifier';
import type { PlannedReminder } from '@/src/core/domain/reminders/plan';
import { availableSounds, type ReminderSound } from '@/src/core/domain/reminders/reminder';

interface Wording {
  t: Translate;
  place: string;
  timeText(instant: number): string;
}

/** The body always gives the time and the place, in case it comes late or after a journey. */
export function noticeFor(reminder: PlannedReminder, { t, place, timeText }: Wording): Notice {
  const { id, at, sound, prayerAt, minutesBefore, isLast } = reminder;
  const prayer = t(`common.times.${reminder.prayer}`);
  const details = t('reminders.notice.body', { time: timeText(prayerAt), place });
  return {
    id,
    at,
    sound,
    prayer: { name: reminder.prayer, at: prayerAt },
    title:
      minutesBefore > 0
        ? t('reminders.notice.soon', { prayer, count: minutesBefore })
        : t('reminders.notice.now', { prayer }),
    body: isLast ? `${t('reminders.notice.last')}\n${details}` : details,
  };
}

/** "10 minutes before · Beep" */
export function summaryOf(minutesBefore: number, sound: ReminderSound, t: Translate) {
  const timing =
    minutesBefore > 0
      ? t('reminders.timing.before', { count: minutesBefore })
      : t('reminders.timing.atTime');
  return `${timing} · ${t(`reminders.sound.${sound}`)}`;
}

export function soundNamesIn(t: Translate, hasAdhan: boolean): SoundNames {
  return Object.fromEntries(
    availableSounds(hasAdhan).map((sound) => [
      sound,
      t('reminders.channel', { sound: t(`reminders.sound.${sound}`) }),
    ]),
  );
}
