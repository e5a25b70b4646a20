import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { deviceServices } from '@/src/core/infrastructure/services';
import { storedEntries } from '@/tests/support/returningUser';

import { newPhone } from './phone';

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function launch(initialUrl) {
  renderRouter('app', { initialUrl });
  await settle();
  await settle();
}

let tap;

beforeEach(async () => {
  await AsyncStorage.multiSet(Object.entries(storedEntries()));
  const phone = newPhone('ios');
  phone.permission = 'granted';
  const at = phone.now + 60_000;
  const notice = { id: 'asr', at, title: '', body: '', sound: 'beep', prayer: { name: 'asr', at } };
  await deviceServices.notifier.schedule(notice);
  await phone.advanceTo(at);
  tap = async () => phone.tap(phone.shown[0]);
});

test('a tap that starts the app opens Today', async () => {
  await tap();
  await launch('/learn');
  expect(screen).toHavePathname('/');
});

test.each([[['/learn']], [['/settings', '/settings/reminders', '/place']]])(
  'a tap leads from %j to Today, with nothing left above or below it',
  async (paths) => {
    await launch('/');
    for (const path of paths) await act(async () => router.push(path));
    expect(screen).toHavePathname(paths.at(-1));
    await act(tap);
    await settle();
    expect(screen).toHavePathname('/');
    expect(router.canDismiss()).toBe(false);
  },
);
