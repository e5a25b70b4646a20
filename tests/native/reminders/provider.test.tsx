import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { ReminderBell } from '@/components/reminders/ReminderBell';
import { ReminderNotices } from '@/components/reminders/ReminderNotices';
import { RemindersScreen } from '@/components/reminders/RemindersScreen';
import { useStore } from '@/providers/StoreProvider';
import { placeRecord } from '@/src/core/application/places/placeRecord';
import { preferencesRecord } from '@/src/core/application/preferences';
import { createReminderScheduler } from '@/src/core/application/reminders/scheduler';
import { calculationRecord } from '@/src/core/application/times/calculationRecord';
import { createSystemNotifier } from '@/src/core/infrastructure/reminders/systemNotifier';
import { fakeAppState } from '@/tests/support/fakeAppState';
import { fakeSounds } from '@/tests/support/fakeSounds';
import { choosing } from '@/tests/support/reminderChoices';
import { renderInApp } from '@/tests/support/renderInApp';
import { PLACES } from '@/tests/support/returningUser';

import { MODELS, newPhone } from './phone';

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn(), canDismiss: () => true, dismissAll: jest.fn() },
}));

const DENIED = 'Notifications are off';
const WHOLE_ADHAN = 'Play the whole adhan';
const TODAY = (
  <>
    <ReminderNotices />
    <ReminderBell prayer="fajr" />
  </>
);

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const bell = () => screen.getByRole('switch', { name: 'Fajr reminder' });
async function press(target) {
  fireEvent.press(
    typeof target === 'string' ? screen.getByRole('button', { name: target }) : target,
  );
  await settle();
}

describe.each(MODELS)('%s', (_, os, apiLevel) => {
  let phone, store, turn, uses24Hours;

  function StoreProbe() {
    store = useStore();
    return null;
  }

  async function start(chosen = {}, { element = TODAY, hasAdhan = true } = {}) {
    const notifier = createSystemNotifier();
    const { sounds, played } = fakeSounds();
    const now = () => phone.now;
    const view = await renderInApp(
      <>
        {element}
        <StoreProbe />
      </>,
      {
        records: { reminders: choosing(chosen) },
        services: {
          notifier,
          reminderScheduler: createReminderScheduler(notifier, now),
          clock: { now },
          region: {
            read: () => ({ languageCodes: ['en'], uses24Hours, zoneName: 'Europe/London' }),
            offsetsOf: () => undefined,
          },
          sounds,
          clip: (key) => (hasAdhan || key === 'beep' ? { uri: key } : undefined),
        },
      },
    );
    await settle();
    return { ...view, played };
  }

  async function comeBack() {
    await turn('active');
    await settle();
  }
  async function change(record, update) {
    await act(async () => store.update(record, update));
    await settle();
  }
  const contents = () => [...phone.requests.values()].map(({ content }) => content);
  const ringNext = () => act(() => phone.advanceTo(Math.min(...phone.alarms.values())));
  const tapLast = () => act(async () => phone.tap(phone.shown.at(-1)));

  beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    phone = newPhone(os, apiLevel);
    phone.permission = 'granted';
    uses24Hours = true;
    turn = fakeAppState();
  });

  test('asks on the first bell, then sets a week and stores its ids', async () => {
    phone.permission = 'unasked';
    const { storage } = await start();
    expect([phone.prompts, screen.queryByText(DENIED)]).toEqual([0, null]);
    await press(bell());
    await settle();
    expect(bell()).toBeChecked();
    expect(contents().map(({ title }) => title)).toEqual(Array(7).fill('Time for Fajr'));
    expect(
      contents()
        .map(({ body }) => body.includes('Open the app'))
        .indexOf(true),
    ).toBe(6);
    const { data } = JSON.parse(await storage.getItem('prayer-guide/reminders'));
    expect(data.fajr.scheduledIds).toEqual([...phone.requests.keys()]);
  });

  test('a refusal shows the banner, which leads to the settings', async () => {
    Object.assign(phone, { permission: 'unasked', answersPrompt: false });
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await start();
    await press(bell());
    expect(bell()).not.toBeChecked();
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    await press('Close');
    expect(screen.queryByText(DENIED)).toBeNull();
    await press(bell());
    expect(screen.getByText(DENIED)).toBeVisible();
    expect(phone.requests.size).toBe(0);
  });

  test("follows a permission that is changed in the system's settings", async () => {
    await start({ fajr: {} });
    phone.permission = 'denied';
    await comeBack();
    expect(bell()).not.toBeChecked();
    expect(screen.getByText(DENIED)).toBeVisible();
    phone.permission = 'granted';
    await comeBack();
    expect(bell()).toBeChecked();
    expect([screen.queryByText(DENIED), phone.alarms.size]).toEqual([null, 7]);
  });

  test('follows the settings, clock format, place and language', async () => {
    await start({ asr: { offsetMin: 21 } });
    const first = () => contents().sort((a, b) => a.data.at - b.data.at)[0];
    expect(first()).toMatchObject({ title: 'Asr in 21 minutes', sound: 'beep.wav' });
    expect(first().body).toMatch(/^Begins at 13:\d\d · London$/);
    await change(calculationRecord, (settings) => ({ ...settings, asr: 'hanafi' }));
    expect(first().body).toMatch(/14:\d\d/);
    uses24Hours = false;
    await comeBack();
    expect(first().body).toMatch(/ 2:\d\d\sPM/);
    await change(placeRecord, PLACES.makkah);
    expect(first().body).toMatch(/ 4:\d\d\sPM · Makkah/);
    await change(preferencesRecord, (preferences) => ({ ...preferences, language: 'ru' }));
    expect(first().title).toBe('Аср через 21 минуту');
    expect(phone.alarms.size).toBe(7);
  });

  test('moves the week on when the day changes with the app open', async () => {
    await start({ isha: {} });
    await phone.advanceTo(Date.parse('2027-01-07T00:00:30Z'));
    await act(() => jest.advanceTimersByTimeAsync(61_000));
    await settle();
    expect([...phone.requests.keys()].sort().at(-1)).toBe('2027-01-13-isha');
  });

  test('a change waits for the screen, but not when the app is left', async () => {
    await start();
    await act(async () => fireEvent.press(bell()));
    expect(phone.alarms.size).toBe(0);
    await turn('background');
    expect(phone.alarms.size).toBe(7);
  });

  test('one change is one reschedule', async () => {
    await start();
    const calls = [];
    phone.intercept = (call) => calls.push(call);
    await press(bell());
    await settle();
    await settle();
    expect(calls.filter((call) => call === 'schedule')).toHaveLength(7);
  });

  test("a tap that starts the app opens Today and offers Fajr's own adhan", async () => {
    (await start({ fajr: {} })).unmount();
    await ringNext();
    await tapLast();
    const { played } = await start({ fajr: {} });
    expect(router.navigate).toHaveBeenCalledWith('/');
    expect(played).toEqual([]);
    await press(WHOLE_ADHAN);
    await press('Stop');
    expect(played).toMatchObject([{ source: { uri: 'adhan_fajr' }, outcome: 'stopped' }]);
  });

  test('a reminder ahead of the time offers the adhan only once the time has come', async () => {
    await start({ maghrib: { offsetMin: 10 } });
    await ringNext();
    await tapLast();
    expect(router.navigate).toHaveBeenCalledWith('/');
    expect(screen.queryByText(WHOLE_ADHAN)).toBeNull();
    phone.now += 10 * 60_000;
    await tapLast();
    expect(screen.getByText(WHOLE_ADHAN)).toBeVisible();
  });

  test("a tap on yesterday's reminder does not offer its adhan in today's fast", async () => {
    await start({ maghrib: {} });
    await ringNext();
    phone.now += 23 * 3_600_000;
    await tapLast();
    expect(screen.queryByText(WHOLE_ADHAN)).toBeNull();
  });

  test('a build without the recording beeps, says so and offers no adhan', async () => {
    phone.soundFiles = ['beep.wav'];
    const element = (
      <>
        <ReminderNotices />
        <RemindersScreen />
      </>
    );
    await start({ fajr: {} }, { element, hasAdhan: false });
    await ringNext();
    await tapLast();
    expect(phone.shown[0].sound).toBe('beep.wav');
    expect(phone.channels.has('adhan-v1')).toBe(false);
    expect(screen.getByText(/no adhan recording/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Beep' })).toBeChecked();
    expect(screen.queryByText(/^Adhan|whole adhan/)).toBeNull();
  });

  test('shows a failure until a retry works', async () => {
    phone.intercept = (call) => call === 'schedule' && Promise.reject(new Error('Full'));
    await start({ fajr: {} });
    expect(screen.getByText(/could not be set/)).toBeVisible();
    phone.intercept = () => {};
    await press('Try again');
    expect([screen.queryByText(/could not be set/), phone.alarms.size]).toEqual([null, 7]);
  });

  test('the test reminder sounds as the reminders do, and help suits the system', async () => {
    await start({ fajr: {} }, { element: <RemindersScreen /> });
    await press('Send a test reminder');
    await comeBack();
    await ringNext();
    expect(phone.shown).toMatchObject([
      { title: 'Test reminder', sound: 'adhan_notification.wav' },
    ]);
    expect(screen.queryAllByText('Battery')).toHaveLength(os === 'android' ? 1 : 0);
  });

  test('"Delete my data" during a reschedule leaves no reminder and no key', async () => {
    const { storage } = await start({ fajr: {}, isha: {} });
    phone.intercept = () => new Promise((resolve) => setTimeout(resolve, 100));
    await comeBack();
    const erasing = store.erase();
    await turn('active');
    for (let second = 0; second < 4; second++) await settle();
    await erasing;
    expect([phone.requests.size, await storage.getAllKeys()]).toEqual([0, []]);
  });
});
