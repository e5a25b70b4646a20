import { act, render } from '@testing-library/react-native';

import { ToastOutlet } from '@/components/ui/ToastOutlet';
import { AppProviders } from '@/providers/AppProviders';
import { createReminderScheduler } from '@/src/core/application/reminders/scheduler';
import { deviceServices } from '@/src/core/infrastructure/services';

import { memoryStorage } from './memoryStorage';
import { storedEntries } from './returningUser';

export const londonPhone = {
  read: () => ({ languageCodes: ['en'], uses24Hours: true, zoneName: 'Europe/London' }),
  offsetsOf: () => undefined,
};

// The real one answers a timer, which fires outside `act` in any test that lasts long enough.
const idleScheduler = () => ({
  ...createReminderScheduler(deviceServices.notifier, Date.now),
  reschedule: async () => {},
});

/** Renders under the real providers, for a returning user, with `services` swapped in. */
export async function renderInApp(element, { services = {}, records = {} } = {}) {
  const storage = memoryStorage(storedEntries(records));
  const view = render(
    <AppProviders
      services={{
        ...deviceServices,
        storage,
        region: londonPhone,
        reminderScheduler: idleScheduler(),
        ...services,
      }}
    >
      {element}
      <ToastOutlet />
    </AppProviders>,
  );
  // The stored data, and then the strings.
  await act(async () => {});
  await act(async () => {});
  return { ...view, storage };
}
