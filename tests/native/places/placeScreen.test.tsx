import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Button } from 'react-native';

import { PlaceScreen } from '@/components/places/PlaceScreen';
import { goBack } from '@/lib/goBack';
import { useStore } from '@/providers/StoreProvider';
import { placeRecord } from '@/src/core/application/places/placeRecord';
import { preferencesRecord } from '@/src/core/application/preferences';
import { renderInApp } from '@/tests/support/renderInApp';
import { PLACES } from '@/tests/support/returningUser';

jest.mock('@/lib/goBack');
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useLocalSearchParams: () => ({}),
}));

const OFFLINE = 'Search needs internet; use GPS or try later.';
const { source, updatedAt, ...casablanca } = PLACES.casablanca;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const type = (text) => fireEvent.changeText(screen.getByLabelText('City or coordinates'), text);
const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const saved = (storage) => JSON.parse(storage.entries.get('prayer-guide/place')).data;
const after = (ms, value) => new Promise((resolve) => setTimeout(resolve, ms, value));

function open({ searchCities = async () => [casablanca], fix, records } = {}) {
  const cities = {
    searchCities,
    nearestCity: async () => casablanca,
    zoneAt: async () => casablanca.timezone,
  };
  return renderInApp(<PlaceScreen />, { services: { cities, position: { fix } }, records });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('searches 400 ms after the last key, from two characters, and saves the choice', async () => {
  const searchCities = jest.fn(async () => [casablanca]);
  const { storage } = await open({ searchCities });
  type(' c ');
  await pass(1000);
  type('ca');
  await pass(399);
  type('cas');
  await pass(399);
  expect(searchCities).not.toHaveBeenCalled();
  await pass(1);
  expect(searchCities.mock.calls).toEqual([['cas']]);

  await press(/Casablanca/);
  await press(/Casablanca/);
  expect(saved(storage)).toMatchObject({ ...casablanca, source: 'search' });
  expect(goBack).toHaveBeenCalledTimes(1);
});

test('iOS is told what each search found', async () => {
  await open({ searchCities: async (query) => (query === 'casa' ? [casablanca] : []) });
  for (const query of ['casa', 'xyzq', '']) {
    type(query);
    await pass(400);
  }
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Casablanca'],
    ['No match'],
  ]);
});

test('a source that rejects gets the offline message, and can be tried again', async () => {
  const searchCities = jest
    .fn()
    .mockRejectedValueOnce(new TypeError('Network request failed'))
    .mockResolvedValue([casablanca]);
  await open({ searchCities });
  type('casa');
  await pass(400);
  screen.getByText(OFFLINE);
  screen.getByRole('button', { name: 'Use my location' });

  await press('Try again');
  await pass(400);
  screen.getByText('Casablanca');
  expect(screen.queryByText(OFFLINE)).toBeNull();
});

test('a source that takes over 5 seconds counts as unreachable', async () => {
  await open({ searchCities: () => after(6000, [casablanca]) });
  type('casa');
  await pass(400 + 4999);
  expect(screen.queryByText(OFFLINE)).toBeNull();
  await pass(1);
  expect(screen.getByText(OFFLINE)).toBeTruthy();
});

test('a slow answer does not replace a newer one', async () => {
  await open({
    searchCities: (query) => (query === 'ca' ? after(3000, [casablanca]) : after(0, [])),
  });
  type('ca');
  await pass(500);
  type('caxx');
  await pass(4000);
  screen.getByText('No match');
  expect(screen.queryByText('Casablanca')).toBeNull();
});

test('coordinates are saved as typed, and bad ones are explained', async () => {
  const { storage } = await open();
  type('133,5 7,6');
  await pass(400);
  screen.getByText(/runs from −90 to 90/);
  type('33,5 N 7,6 W');
  await pass(400);
  await press(/33.5, -7.6/);
  expect(saved(storage)).toMatchObject({ lat: 33.5, lon: -7.6, name: 'Casablanca' });
});

test.each([
  ['denied', /access is not allowed/],
  ['off', /services are off/],
  ['timeout', /could not be found in time/],
])('a fix that ends as %s is explained and changes nothing', async (reason, message) => {
  const { storage } = await open({ fix: async () => reason });
  await press('Use my location');
  screen.getByText(message);
  expect(saved(storage)).toEqual(PLACES.london);
  expect(goBack).not.toHaveBeenCalled();
});

test('a late fix leaves the city that was chosen meanwhile', async () => {
  const { storage } = await open({ fix: () => after(9000, { lat: 33, lon: -7 }) });
  await press('Use my location');
  type('casa');
  await pass(400);
  await press(/Casablanca/);
  await pass(9000);
  expect(saved(storage)).toMatchObject({ source: 'search', lat: casablanca.lat });
  expect(goBack).toHaveBeenCalledTimes(1);
});

test('a fix is still saved when the old place is renamed while it is awaited', async () => {
  let store;
  function Probe() {
    store = useStore();
    return <PlaceScreen />;
  }
  const position = { fix: () => after(9000, casablanca) };
  const cities = { nearestCity: async () => casablanca, zoneAt: async () => casablanca.timezone };
  const { storage } = await renderInApp(<Probe />, { services: { cities, position } });
  await press('Use my location');
  await act(async () => store.update(placeRecord, (place) => ({ ...place, name: 'Londres' })));
  await pass(9000);
  expect(saved(storage)).toMatchObject({ source: 'gps', name: 'Casablanca' });
});

describe('the silent refresh', () => {
  const there = { ...casablanca, accuracyKm: 0.1 };
  const records = () => ({ place: { ...PLACES.london, source: 'gps', updatedAt: Date.now() } });
  const comeBack = () =>
    act(async () => AppState.addEventListener.mock.calls.forEach(([, listen]) => listen('active')));

  test('runs on a return to the foreground', async () => {
    const { storage } = await open({ fix: async () => there, records: records() });
    expect(saved(storage).name).toBe('London');
    jest.setSystemTime(Date.now() + 7 * 3_600_000);
    await comeBack();
    expect(saved(storage)).toMatchObject({
      name: 'Casablanca',
      source: 'gps',
      updatedAt: Date.now(),
    });
  });

  test('gives way to a city chosen while it waits', async () => {
    const stale = { place: { ...records().place, updatedAt: 0 } };
    const { storage } = await open({ fix: () => after(9000, there), records: stale });
    type('casa');
    await pass(400);
    await press(/Casablanca/);
    await pass(9000);
    expect(saved(storage).source).toBe('search');
  });
});

test('a change of language renames the saved place, and opening looks up nothing', async () => {
  const london = { name: 'London', region: '', localNames: { ru: 'Лондон' } };
  const nearestCity = jest.fn(async () => london);
  function Russian() {
    const store = useStore();
    const choose = () => store.update(preferencesRecord, (all) => ({ ...all, language: 'ru' }));
    return <Button title="ru" onPress={choose} />;
  }
  const { storage } = await renderInApp(<Russian />, { services: { cities: { nearestCity } } });
  expect(nearestCity).not.toHaveBeenCalled();
  await press('ru');
  await pass(0);
  expect(saved(storage)).toEqual({ ...PLACES.london, name: 'Лондон' });
});
