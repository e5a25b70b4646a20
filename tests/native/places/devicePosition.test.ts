import { devicePosition } from '@/src/core/infrastructure/places/devicePosition';
import { phone } from '@/tests/support/fakeLocation';

jest.mock('expo-location', () => jest.requireActual('@/tests/support/fakeLocation').fakeLocation);

const rabat = { coords: { latitude: 34.02, longitude: -6.84, accuracy: 2000 } };
const rabatFix = { lat: 34.02, lon: -6.84, accuracyKm: 2 };

beforeEach(() => {
  jest.useFakeTimers();
  phone.reset();
});

async function fix(mode) {
  const result = devicePosition.fix(mode);
  await jest.advanceTimersByTimeAsync(15_000);
  return result;
}

test('asks for permission and gives the fix', async () => {
  phone.permission = { granted: false, canAskAgain: true };
  phone.current = async () => rabat;
  expect(await fix('asking')).toEqual(rabatFix);
  expect(phone.prompts).toBe(1);
});

test('tells a refusal from services that are off', async () => {
  phone.permission = { granted: false, canAskAgain: false };
  expect(await fix('asking')).toBe('denied');
  phone.servicesOn = false;
  expect(await fix('asking')).toBe('off');
});

test('a quiet fix shows no prompt and no dialog', async () => {
  phone.current = jest.fn(async () => rabat);
  await fix('quiet');
  expect(phone.current.mock.calls[0][0].mayShowUserSettingsDialog).toBe(false);

  phone.permission = { granted: false, canAskAgain: true };
  expect(await fix('quiet')).toBe('denied');
  expect(phone.prompts).toBe(0);
});

test.each([
  ['hangs', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new Error('No Play services'))],
])('a fix that %s falls back on a recent position, but not on an old one', async (_, current) => {
  phone.current = current;
  expect(await fix('asking')).toBe('timeout');
  phone.lastKnown = { ...rabat, age: 3_600_000 };
  expect(await fix('asking')).toBe('timeout');
  phone.lastKnown = { ...rabat, age: 60_000 };
  expect(await fix('asking')).toEqual(rabatFix);
});
