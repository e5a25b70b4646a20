import { act, fireEvent, screen } from '@testing-library/react-native';

import { LinkedPrayer } from '@/components/prayer/PrayerRun';
import { fakeAppState } from '@/tests/support/fakeAppState';
import { fakeSounds } from '@/tests/support/fakeSounds';
import { renderInApp } from '@/tests/support/renderInApp';

jest.mock('expo-router', () => ({
  useLocalSearchParams: () => ({ prayer: 'fajr' }),
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function openAtTakbir() {
  jest.useFakeTimers();
  const appBecomes = fakeAppState();
  const { sounds, played } = fakeSounds();
  const screenIs = { held: 0 };
  const wakeLock = { hold: () => (screenIs.held++, () => void screenIs.held--) };
  const { storage, unmount } = await renderInApp(<LinkedPrayer />, {
    services: { sounds, clip: (uri) => ({ uri }), wakeLock },
  });
  await press('Next');
  return {
    played,
    screenIs,
    unmount,
    appBecomes,
    sessions: async () => JSON.parse(await storage.getItem('prayer-guide/practiceSessions')).data,
  };
}

test('leaving the app pauses the prayer, frees the screen and keeps one session', async () => {
  const { played, screenIs, appBecomes, sessions } = await openAtTakbir();
  expect([played[0].paused, screenIs.held]).toEqual([false, 1]);

  await appBecomes('background');
  expect(await sessions()).toMatchObject([{ stepsDone: 1 }]);
  await appBecomes('active');
  expect([played[0].paused, screenIs.held]).toEqual([true, 0]);

  await press('Play');
  expect([played[0].paused, screenIs.held]).toEqual([false, 1]);
  await press('Next');
  expect(await sessions()).toMatchObject([{ stepsDone: 2 }]);
});

test('the prayer waits while the menu is open', async () => {
  const { played } = await openAtTakbir();
  await press('Menu');
  expect(played[0].paused).toBe(true);
  await press('Add sujood sahw');
  expect(played[0].paused).toBe(false);
});

test('closing the player ends its sound and frees the screen', async () => {
  const { played, screenIs, unmount, sessions } = await openAtTakbir();
  await act(async () => unmount());
  expect([played[0].outcome, screenIs.held]).toEqual(['stopped', 0]);
  const [session, ...others] = await sessions();
  expect([session.completedAt, others]).toEqual([undefined, []]);
});
