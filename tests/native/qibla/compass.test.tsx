import { act, fireEvent, screen } from '@testing-library/react-native';
import { Animated, AppState, Linking } from 'react-native';

import { CompassRose } from '@/components/qibla/CompassRose';
import { QiblaCompass } from '@/components/qibla/QiblaCompass';
import { phone } from '@/tests/support/fakeLocation';
import { renderInApp } from '@/tests/support/renderInApp';
import { PLACES } from '@/tests/support/returningUser';

jest.mock('expo-location', () => jest.requireActual('@/tests/support/fakeLocation').fakeLocation);
jest.mock('@/components/qibla/CompassRose', () => ({ CompassRose: jest.fn(() => null) }));

const pulse = jest.fn();
const spring = jest.spyOn(Animated, 'spring').mockReturnValue({ start() {} });
const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const turnTo = (...heading) => act(() => void phone.turnTo(...heading));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function open(records, element = <QiblaCompass />) {
  const view = await renderInApp(element, { services: { pulse }, records });
  await pass();
  return view;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  phone.reset();
});

test('pulses once on entering ±3°, with a cue, and again only after leaving', async () => {
  await open();
  turnTo(115);
  screen.getByText('Turn right');
  expect(pulse).not.toHaveBeenCalled();

  [117, 119, 122.5, 121, 115.5, 118].forEach((degrees) => turnTo(degrees));
  screen.getByText('Facing the Qibla');
  expect(pulse).toHaveBeenCalledTimes(1);

  turnTo(130);
  screen.getByText('Turn left');
  turnTo(120);
  expect(pulse).toHaveBeenCalledTimes(2);
});

test('a new heading turns the dial the short way, and renders nothing', async () => {
  await open();
  turnTo(359);
  CompassRose.mockClear();
  [1, 20, 350].forEach((degrees) => turnTo(degrees));
  expect(spring.mock.calls.map(([, { toValue }]) => toValue)).toEqual([-1, 1, 20, -10]);
  expect(CompassRose).not.toHaveBeenCalled();
});

test('only -1 means magnetic north; Android’s other negative headings are true', async () => {
  await open();
  turnTo(-4, { magHeading: 6 });
  expect(spring.mock.lastCall[1].toValue).toBe(-4);
  expect(screen.queryByText(/magnetic north/)).toBeNull();

  turnTo(-1, { magHeading: 40 });
  expect(spring.mock.lastCall[1].toValue).toBe(40);
  screen.getByText(/magnetic north/);
});

test('low accuracy asks for a figure 8', async () => {
  await open();
  turnTo(10, { accuracy: 1 });
  screen.getByText(/figure 8/);
  turnTo(13, { accuracy: 2 });
  expect(screen.queryByText(/figure 8/)).toBeNull();
});

test('silence means no sensor, until a heading comes; a still phone is not that', async () => {
  await open();
  await pass(3000);
  screen.getByText(/No compass found/);
  screen.getByText(/face true north and turn 119° clockwise/);

  turnTo(10);
  await pass(60_000);
  expect(screen.queryByText(/No compass found/)).toBeNull();
});

test.each(['android', 'ios'])(
  'on %s a searched city shows the number and offers the permission',
  async (system) => {
    Object.assign(phone, { system, permission: { granted: false, canAskAgain: true } });
    await open();
    screen.getByText('119°');
    expect([phone.prompts, phone.watchesWithoutPermission]).toEqual([0, 0]);

    await press('Allow');
    await pass();
    turnTo(119);
    screen.getByText('Facing the Qibla');
  },
);

test('after a final refusal it leads to the settings, and starts on the return', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.permission = { granted: false, canAskAgain: false };
  await open();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  phone.permission = { granted: true };
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listen]) => listen('active')),
  );
  await pass();
  turnTo(119);
  screen.getByText('Facing the Qibla');
});

test('two compasses share one watch, which ends with the last', async () => {
  const { unmount } = await open({}, [<QiblaCompass key="a" />, <QiblaCompass key="b" />]);
  turnTo(10);
  expect(screen.getAllByText('Turn right')).toHaveLength(2);
  expect(phone.watches).toBe(1);
  unmount();
  await pass();
  expect(phone.listener).toBeUndefined();
});

test.each([
  ['without a place', null, 'Set location'],
  ['at the Kaaba', PLACES.makkah, 'You are at the Kaaba'],
])('%s there is no dial', async (_, place, text) => {
  await open({ place });
  screen.getByText(text);
  expect([CompassRose.mock.calls.length, phone.watches]).toEqual([0, 0]);
});

test('elsewhere in Makkah it warns that the exact spot matters', async () => {
  await open({ place: { ...PLACES.makkah, lat: 21.4266 } });
  expect(screen.getByText('0.5 km')).toBeTruthy();
  expect(screen.getByText(/exactly where you stand/)).toBeTruthy();
});
