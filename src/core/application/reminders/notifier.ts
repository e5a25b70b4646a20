import * as v from 'valibot';

import { REMINDER_SOUNDS, type ReminderSound } from '../../domain/reminders/reminder';
import { PRAYER_NAMES } from '../../domain/times/names';

export const noticeSchema = v.object({
  id: v.string(),
  at: v.number(),
  title: v.string(),
  body: v.string(),
  sound: v.picklist(REMINDER_SOUNDS),
  /** The prayer that it announces. The test reminder has none. */
  prayer: v.optional(v.object({ name: v.picklist(PRAYER_NAMES), at: v.number() })),
});

/** A reminder in words, as the system holds it. */
export type Notice = v.InferOutput<typeof noticeSchema>;

export interface NotificationAccess {
  /** `askable`: not granted, but the system will still show its prompt. */
  permission: 'granted' | 'askable' | 'denied';
  /** The kinds of reminder that the system's settings mute or hide despite the permission. */
  hindered: ReminderSound[];
}

/** The sounds that this build has, by the name under which the system's settings list them. */
export type SoundNames = Partial<Record<ReminderSound, string>>;

export type SystemPage = 'notifications' | 'battery' | 'exactAlarms';

export interface NoticeListener {
  /** One rang while the app was open. */
  onArrive(notice: Notice): void;
  /** One was tapped, which may be what started the app. */
  onOpen(notice: Notice): void;
  /** One was dropped because its time passed while the device slept. */
  onMiss(): void;
}

/** The system's local notifications. */
export interface Notifier {
  /** In a browser, reminders need an open page, which also has to play their sound. */
  readonly needsOpenPage: boolean;
  /** The pages of the system's settings that bear on reminders here. */
  readonly systemPages: readonly SystemPage[];
  openSystemPage(page: SystemPage): Promise<void>;

  /** Must come before `requestAccess` and `schedule`. */
  registerSounds(names: SoundNames): Promise<void>;
  readAccess(): Promise<NotificationAccess>;
  requestAccess(): Promise<NotificationAccess>;

  /** `notice` is missing from an entry that cannot be read. */
  listPending(): Promise<{ id: string; notice?: Notice }[]>;
  /** Replaces a pending notice of the same id. */
  schedule(notice: Notice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes what is pending and what has been shown. */
  removeAll(): Promise<void>;

  /** Returns how to stop listening. */
  listen(listener: NoticeListener): () => void;
}
