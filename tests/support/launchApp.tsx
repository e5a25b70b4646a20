import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppStack } from '@/components/navigation/AppStack';
import { AppProviders } from '@/providers/AppProviders';
import { createReminderScheduler } from '@/src/core/application/reminders/scheduler';
import { deviceServices } from '@/src/core/infrastructure/services';

import { memoryStorage } from './memoryStorage';
import { londonPhone } from './renderInApp';
import { storedEntries } from './returningUser';

export const pass = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = 'button') {
  await act(async () => void fireEvent.press(screen.getByRole(role, { name })));
  await pass();
}

/** Starts the whole app at a link, on fake timers, with `services` and `routes` swapped in. */
export async function launchApp(
  initialUrl,
  { storage = memoryStorage(storedEntries()), services = {}, routes = {} } = {},
) {
  const all = {
    ...deviceServices,
    storage,
    region: londonPhone,
    reminderScheduler: createReminderScheduler(deviceServices.notifier, () => Date.now()),
    ...services,
  };
  const _layout = () => (
    <AppProviders services={all}>
      <AppStack />
    </AppProviders>
  );
  renderRouter({ appDir: 'app', overrides: { _layout, ...routes } }, { initialUrl });
  // The stored data and the strings, and then the first reminders.
  await pass(0);
  await pass(0);
  await pass();
  return storage;
}
