import { basename } from 'node:path';

import { Linking } from 'react-native';

import config from '@/app.config';
import type { Notice } from '@/src/core/application/reminders/notifier';
import { deviceServices } from '@/src/core/infrastructure/services';
import { createSystemNotifier } from '@/src/core/infrastructure/reminders/systemNotifier';

import { MODELS, newPhone } from './phone';

const NAMES = { adhan: 'Adhan', beep: 'Beep', silent: 'Silent' };

async function setUp(os: 'ios' | 'android', apiLevel?: number) {
  const phone = newPhone(os, apiLevel);
  const notifier = createSystemNotifier();
  await notifier.registerSounds(NAMES);
  const notice = (sound: Notice['sound'], at = phone.now + 60_000): Notice => ({
    id: sound,
    at,
    sound,
    title: 'Time for Asr',
    body: '15:10',
    prayer: { name: 'asr', at },
  });
  const permission = async () => (await notifier.readAccess()).permission;
  return { phone, notifier, notice, permission };
}

describe.each([...MODELS, ['Android 7', 'android', 24] as const])('%s', (_, os, apiLevel) => {
  test.each([false, true])('plays each sound (app in front: %s)', async (inForeground) => {
    const { phone, notifier, notice } = await setUp(os, apiLevel);
    await notifier.requestAccess();
    phone.inForeground = inForeground;
    for (const sound of ['adhan', 'beep', 'silent'] as const)
      await notifier.schedule(notice(sound));
    await phone.advanceTo(phone.now + 60_000);
    expect(phone.shown.map(({ sound }) => sound)).toEqual([
      'adhan_notification.wav',
      'beep.wav',
      null,
    ]);
    expect(phone.shown[0]).toMatchObject({
      title: 'Time for Asr',
      interruptionLevel: 'timeSensitive',
    });
  });

  test('reads a notice back whole, and replaces one of the same id', async () => {
    const { phone, notifier, notice } = await setUp(os, apiLevel);
    const later = notice('beep', phone.now + 120_000);
    await notifier.schedule(notice('beep'));
    await notifier.schedule(later);
    expect(await notifier.listPending()).toEqual([{ id: 'beep', notice: later }]);
  });

  test('hands over a tap once, also the one that started the app', async () => {
    const { phone, notifier, notice } = await setUp(os, apiLevel);
    const asr = notice('adhan');
    await notifier.requestAccess();
    await notifier.schedule(asr);
    await phone.advanceTo(asr.at);
    const listeners = { onOpen: jest.fn(), onArrive: jest.fn() };

    phone.tap(phone.shown[0]!);
    const stop = notifier.listen(listeners);
    expect(listeners.onOpen.mock.calls).toEqual([[asr]]);
    phone.tap(phone.shown[0]!);
    stop();
    notifier.listen(listeners);
    expect(listeners.onOpen).toHaveBeenCalledTimes(2);
  });
});

test("the app's configuration has the sounds and rights that the adapter counts on", async () => {
  const { phone, notifier, notice } = await setUp('ios');
  const [, { sounds }] = config.plugins.find(([name]) => name === 'expo-notifications');
  await notifier.schedule(notice('beep'));
  if (deviceServices.clip('adhan_notification')) await notifier.schedule(notice('adhan'));
  const used = [...phone.requests.values()].map(({ content }) => content.sound);
  expect(sounds.map((path) => basename(path)).sort()).toEqual(used.sort());
  expect(config.android.permissions.join()).toMatch(/SCHEDULE_EXACT_ALARM.*USE_EXACT_ALARM/);
  expect(config.ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(
    true,
  );
});

describe('iOS', () => {
  test('asks once, and a refusal is final', async () => {
    const { phone, notifier, permission } = await setUp('ios');
    expect(await permission()).toBe('askable');
    phone.answersPrompt = false;
    await notifier.requestAccess();
    expect(await permission()).toBe('denied');
  });

  test.each([
    { permission: 'provisional', allowsSound: true },
    { permission: 'granted', allowsSound: false },
  ])('reports quiet delivery: %j', async (settings) => {
    const { phone, notifier } = await setUp('ios');
    Object.assign(phone, settings);
    expect(await notifier.readAccess()).toEqual({
      permission: 'granted',
      hindered: ['adhan', 'beep'],
    });
  });
});

describe('Android', () => {
  test('13 and later can be asked twice, though the status says denied', async () => {
    const { phone, notifier, permission } = await setUp('android', 34);
    phone.answersPrompt = false;
    expect(await permission()).toBe('askable');
    expect((await notifier.requestAccess()).permission).toBe('askable');
    expect((await notifier.requestAccess()).permission).toBe('denied');
  });

  test.each([32, 34])('notifications switched off in settings are denied (API %i)', async (api) => {
    const { phone, permission } = await setUp('android', api);
    phone.permission = 'switchedOff';
    expect(await permission()).toBe('denied');
  });

  test('reports a blocked or muted channel', async () => {
    const { phone, notifier } = await setUp('android', 34);
    expect((await notifier.requestAccess()).hindered).toEqual([]);
    phone.channels.get('adhan-v1')!.file = null;
    phone.channels.get('silent-v1')!.importance = 2;
    expect((await notifier.readAccess()).hindered).toEqual(['adhan', 'silent']);
  });

  test('a build without the adhan does not spoil the channel for a later one', async () => {
    const phone = newPhone('android', 34);
    const { soundFiles } = phone;
    phone.soundFiles = ['beep.wav'];
    await createSystemNotifier().registerSounds({ beep: 'Beep', silent: 'Silent' });
    phone.soundFiles = soundFiles;
    await createSystemNotifier().registerSounds({ ...NAMES, beep: 'Bip' });
    expect(phone.channels.get('adhan-v1')?.file).toBe('adhan_notification.wav');
    expect(phone.channels.get('beep-v1')?.name).toBe('Bip');
  });

  test.each([
    [30, false],
    [31, true],
    [32, true],
    [33, false],
  ])('API %i offers the exact-alarm page: %s', async (api, offered) => {
    const { notifier } = await setUp('android', api);
    expect(notifier.systemPages).toContain('battery');
    expect(notifier.systemPages.includes('exactAlarms')).toBe(offered);
  });

  test("opens the app's settings where the exact-alarm page is missing", async () => {
    const { notifier } = await setUp('android', 31);
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockRejectedValue(new Error('No screen'));
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await notifier.openSystemPage('exactAlarms');
    expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
    expect(openSettings).toHaveBeenCalled();
  });
});
