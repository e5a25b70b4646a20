import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { launchApp, pass, press } from '@/tests/support/launchApp';

const FAILURE = 'Something went wrong';
let broken;

function Fragile() {
  if (broken) throw new Error('Broken on purpose');
  return <Text>Mended</Text>;
}

const launchBroken = (route, link) => launchApp(link, { routes: { [route]: Fragile } });

beforeEach(() => {
  broken = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

test('a stacked screen that throws leads back to where the user was', async () => {
  await launchBroken('wudu', '/learn');
  await act(async () => router.push('/wudu'));
  await pass();
  expect(screen.getByText(FAILURE)).toBeVisible();
  await press('Go back');
  expect(screen).toHavePathname('/learn');
  expect(screen.queryByText(FAILURE)).toBeNull();
});

test('one that was opened by a link leads to Today', async () => {
  await launchBroken('wudu', '/wudu');
  await press('Go back');
  expect(screen.getByText('London')).toBeVisible();
});

test('a tab that throws leads to Today, and is tried afresh on the next visit', async () => {
  await launchBroken('(tabs)/learn', '/');
  await press('Learn', 'tab');
  expect(screen.getByText(FAILURE)).toBeVisible();
  await press('Go back');
  expect(screen.getByText('London')).toBeVisible();
  broken = false;
  await press('Learn', 'tab');
  expect(screen.getByText('Mended')).toBeVisible();
});

test('when Today throws the other tabs work, and so does trying again', async () => {
  await launchBroken('(tabs)/index', '/');
  await press('Try again');
  expect(screen.getByText(FAILURE)).toBeVisible();
  // Nothing lies behind Today, so such a button would do nothing.
  expect(screen.queryByRole('button', { name: /back/i })).toBeNull();
  await press('Settings', 'tab');
  expect(screen.getByText('Delete my data')).toBeVisible();
  await press('Today', 'tab');
  broken = false;
  await press('Try again');
  expect(screen.getByText('Mended')).toBeVisible();
});
