import * as v from 'valibot';

import { MAX_MINUTES_BEFORE, REMINDER_SOUNDS } from '../../domain/reminders/reminder';
import { integerIn } from '../../domain/schemas';
import { PRAYER_NAMES, type PrayerName } from '../../domain/times/names';
import { defineRecord } from '../storage/record';
import type { Notice } from './notifier';

const reminderSchema = v.object({
  enabled: v.boolean(),
  sound: v.picklist(REMINDER_SOUNDS),
  offsetMin: integerIn({ min: 0, max: MAX_MINUTES_BEFORE }),
  scheduledIds: v.array(v.string()),
});

type StoredReminders = Record<PrayerName, v.InferOutput<typeof reminderSchema>>;

const forEachPrayer = <T>(make: (prayer: PrayerName) => T) =>
  Object.fromEntries(PRAYER_NAMES.map((prayer) => [prayer, make(prayer)])) as Record<PrayerName, T>;

export const remindersRecord = defineRecord<StoredReminders>({
  key: 'reminders',
  schema: v.object(forEachPrayer(() => reminderSchema)),
  initial: forEachPrayer(() => ({
    enabled: false,
    sound: 'adhan',
    offsetMin: 0,
    scheduledIds: [],
  })),
});

export const allTurnedOff = (reminders: StoredReminders) =>
  forEachPrayer((prayer) => ({ ...reminders[prayer], enabled: false }));

/** Gives `reminders` itself back when the ids are as stored, so that nothing is written. */
export function withScheduledIds(reminders: StoredReminders, pending: Notice[]) {
  const updated = forEachPrayer((prayer) => ({
    ...reminders[prayer],
    scheduledIds: pending.filter((notice) => notice.prayer?.name === prayer).map(({ id }) => id),
  }));
  return JSON.stringify(updated) === JSON.stringify(reminders) ? reminders : updated;
}
