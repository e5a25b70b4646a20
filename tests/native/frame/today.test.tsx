import { act, fireEvent, screen } from '@testing-library/react-native';

import { TodayScreen } from '@/components/today/TodayScreen';
import { fakeAppState } from '@/tests/support/fakeAppState';
import { renderInApp } from '@/tests/support/renderInApp';
import { PLACES } from '@/tests/support/returningUser';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const next = () => screen.getByTestId('next-prayer');
let phone, appBecomes;

async function openAt(instant, records) {
  jest.useFakeTimers({ now: Date.parse(instant) });
  appBecomes = fakeAppState();
  phone = { languageCodes: ['en'], uses24Hours: true, zoneName: 'Europe/London' };
  const region = { read: () => ({ ...phone }), offsetsOf: () => undefined };
  await renderInApp(<TodayScreen />, { records, services: { region } });
}

test('at midnight the date turns, and tomorrow’s Fajr becomes today’s', async () => {
  await openAt('2027-03-27T23:59:59Z');
  expect(screen.getByText(/March 27/)).toBeVisible();
  expect(next()).toHaveTextContent(/Fajr.*Tomorrow at 04:50/i);
  expect(screen.getByTestId('time-dhuhr')).toHaveTextContent('12:07');
  await pass(1000);
  expect(screen.getByText(/March 28/)).toBeVisible();
  expect(next()).not.toHaveTextContent(/Tomorrow/i);
  expect(screen.getByTestId('row-fajr')).toHaveTextContent(/next04:50/);
  // Clocks go forward on that night, so the countdown is an hour less than the clock suggests.
  expect(screen.getByTestId('time-dhuhr')).toHaveTextContent('13:07');
  expect(next()).toHaveTextContent(/3:50:00/);
});

test("the midnight that counts is the place's, not the phone's", async () => {
  await openAt('2027-01-06T20:59:59Z', { place: PLACES.makkah });
  expect(screen.getByText(/January 6/)).toBeVisible();
  await pass(1000);
  expect(screen.getByText(/January 7/)).toBeVisible();
});

test('the next prayer moves on at the very second of the last', async () => {
  await openAt('2027-01-06T12:07:59Z');
  expect(next()).toHaveTextContent(/Dhuhr\D*0:00:01/);
  await pass(1000);
  expect(next()).toHaveTextContent(/Asr/);
});

test.each([
  ['on a return', () => appBecomes('active')],
  ['within a minute', () => pass(60_000)],
])("a change of the phone's zone and clock format shows %s, and moves no time", async (_, wait) => {
  await openAt('2027-01-06T16:30:00Z');
  expect(screen.queryByText(/Europe\/London/)).toBeNull();
  Object.assign(phone, { zoneName: 'Asia/Tokyo', uses24Hours: false });
  await wait();
  expect(screen.getByText(/Europe\/London/)).toBeVisible();
  expect(screen.getByText(/January 6/)).toBeVisible();
  expect(screen.getByTestId('time-dhuhr')).toHaveTextContent('12:08 PM');
});

test('a return after days shows the new day at once, whatever date was left open', async () => {
  await openAt('2027-01-06T10:00:00Z');
  fireEvent.press(screen.getByLabelText('Next day'));
  await appBecomes('background');
  // No timer runs in the background.
  jest.setSystemTime(Date.parse('2027-01-09T15:00:00Z'));
  await appBecomes('active');
  expect(screen.getByText(/January 9/)).toBeVisible();
  expect(next()).toHaveTextContent(/Maghrib/);
});

test('a phone whose date is far off says so, and recovers when it is set', async () => {
  await openAt('1970-01-02T10:00:00Z');
  expect(screen.queryByTestId('next-prayer')).toBeNull();
  expect(screen.getAllByText(/date/)[0]).toBeVisible();
  jest.setSystemTime(Date.parse('2027-01-06T10:00:00Z'));
  await pass(1000);
  expect(next()).toHaveTextContent(/Dhuhr/);
});
