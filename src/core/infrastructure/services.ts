import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { DeviceClock } from '../application/device';
import { createReminderScheduler } from '../application/reminders/scheduler';
import { createDeviceAudio } from './audio/deviceAudio';
import { deviceStorage } from './device/deviceStorage';
import { screenWakeLock } from './device/screenWakeLock';
import { systemRegion } from './device/systemRegion';
import { readArticle } from './learn/readArticle';
import { bundledCities } from './places/bundledCities';
import { deviceHeading } from './places/deviceHeading';
import { devicePosition } from './places/devicePosition';
import { bundledQuran } from './quran/bundledQuran';
import { shareText } from './quran/shareText';
import { bundledRecitation } from './recitation/bundledRecitation';
import { configuredHost } from './recitation/configuredHost';
import { downloadFolder } from './recitation/downloadFolder';
import { staticHost } from './recitation/staticHost';
import { createSystemNotifier } from './reminders/systemNotifier';

const clock: DeviceClock = { now: () => Date.now() };
const notifier = createSystemNotifier();

/** Built at start-up, so each service leaves its data and its I/O until it is first called. */
export const deviceServices = {
  clock,
  storage: deviceStorage,
  region: systemRegion,
  wakeLock: screenWakeLock,

  cities: bundledCities,
  position: devicePosition,
  heading: deviceHeading,
  // The screen always shows the cue too, so a device that can't vibrate loses nothing.
  pulse: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(() => {}),

  notifier,
  // Outlives the providers, which start again after an erase, so that there is only one queue.
  reminderScheduler: createReminderScheduler(notifier, clock.now),

  ...createDeviceAudio(),
  bundledRecitation,
  recitationHost: configuredHost ? staticHost(configuredHost) : undefined,
  downloadFolder,

  quranText: bundledQuran,
  shareText,
  readArticle,
};

export type Services = typeof deviceServices;
