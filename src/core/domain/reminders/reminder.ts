import { PRAYER_NAMES, type PrayerName } from '../times/names';

export const REMINDER_SOUNDS = ['adhan', 'beep', 'silent'] as const;
export type ReminderSound = (typeof REMINDER_SOUNDS)[number];

export const MAX_MINUTES_BEFORE = 30;

export interface ReminderChoice {
  enabled: boolean;
  sound: ReminderSound;
  /** Minutes before the prayer's time. */
  offsetMin: number;
}

export type ReminderChoices = Record<PrayerName, ReminderChoice>;

/** The bundled clip of each sound. */
export const SOUND_CLIPS = { adhan: 'adhan_notification', beep: 'beep' } as const;

export const availableSounds = (hasAdhan: boolean) =>
  REMINDER_SOUNDS.filter((sound) => hasAdhan || sound !== 'adhan');

/**
 * What a reminder really sounds. People break their fast on the adhan, so it never sounds ahead of
 * the time. A build without the recording beeps too.
 */
export function heardSound({ sound, offsetMin }: ReminderChoice, hasAdhan: boolean): ReminderSound {
  return sound === 'adhan' && (offsetMin > 0 || !hasAdhan) ? 'beep' : sound;
}

/** What the enabled reminders sound, loudest first. */
export function soundsInUse(choices: ReminderChoices, hasAdhan: boolean) {
  const enabled = PRAYER_NAMES.map((prayer) => choices[prayer]).filter((choice) => choice.enabled);
  return REMINDER_SOUNDS.filter((sound) =>
    enabled.some((choice) => heardSound(choice, hasAdhan) === sound),
  );
}

/** Fajr's adhan has an added phrase. It comes well after the opening that a notification plays. */
export function wholeAdhanClip(prayer: PrayerName) {
  return prayer === 'fajr' ? 'adhan_fajr' : 'adhan';
}
