import { addDays, DAY, MINUTE, type CivilDate } from '../calendar/civilDate';
import { wallClock, type Zone } from '../calendar/zones';
import { PRAYER_NAMES, type PrayerName } from '../times/names';
import { heardSound, type ReminderChoices, type ReminderSound } from './reminder';

/** Five a day for this long stays well under the 64 that iOS keeps. */
export const DAYS_AHEAD = 7;

const WINDOW = DAYS_AHEAD * DAY;

export interface PlannedReminder {
  /** The same for a prayer of a date whatever the settings, so that it is never set twice. */
  id: string;
  prayer: PrayerName;
  prayerAt: number;
  at: number;
  minutesBefore: number;
  sound: ReminderSound;
  /** Nothing follows it until the app is opened. */
  isLast: boolean;
}

interface PlanInputs {
  choices: ReminderChoices;
  hasAdhan: boolean;
  zone: Zone;
  dayAt(date: CivilDate): Record<PrayerName, { at: number }>;
}

/** The reminders that fall in the seven days after `now`, soonest first. */
export function planReminders(now: number, inputs: PlanInputs): PlannedReminder[] {
  const { choices, hasAdhan, zone, dayAt } = inputs;
  const prayers = PRAYER_NAMES.filter((prayer) => choices[prayer].enabled);
  // Isha can fall after its date's midnight and Fajr before it, so look a day past each end.
  const first = addDays(wallClock(now, zone).date, -1);
  const last = addDays(wallClock(now + WINDOW, zone).date, 1);

  const due: Omit<PlannedReminder, 'isLast'>[] = [];
  for (let date = first; date <= last; date = addDays(date, 1)) {
    for (const prayer of prayers) {
      const minutesBefore = choices[prayer].offsetMin;
      const prayerAt = dayAt(date)[prayer].at;
      const at = prayerAt - minutesBefore * MINUTE;
      if (at <= now || at > now + WINDOW) continue;
      const sound = heardSound(choices[prayer], hasAdhan);
      due.push({ id: `${date}-${prayer}`, prayer, prayerAt, at, minutesBefore, sound });
    }
  }
  return due
    .sort((a, b) => a.at - b.at)
    .map((reminder, index) => ({ ...reminder, isLast: index === due.length - 1 }));
}
