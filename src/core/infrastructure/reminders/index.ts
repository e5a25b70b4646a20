import { createReminderScheduler } from '@/src/core/application/reminders/scheduler';

import { createSystemNotifier } from './systemNotifier';

const notifier = createSystemNotifier();

export const reminderServices = {
  notifier,
  // Outlives the providers, which start again after an erase, so that there is only one queue.
  reminderScheduler: createReminderScheduler(notifier, () => Date.now()),
};
