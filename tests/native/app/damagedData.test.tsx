import { screen } from 'expo-router/testing-library';

import { OUT_OF_RANGE, RELEASED, RELEASED_TEXTS, textWith } from '@/tests/support/damagedData';
import { launchApp, press } from '@/tests/support/launchApp';
import { memoryStorage } from '@/tests/support/memoryStorage';

import { newPhone } from '../reminders/phone';

jest.mock('expo-file-system', () => jest.requireActual('../recitation/fakeFileSystem'));
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

const SET_ASIDE = /has been set aside/;
const IN_ENGLISH = { 'prayer-guide/preferences': textWith('preferences', 'language', 'en') };
const quranText = {
  read: async (surah) => ({
    basmala: '',
    verses: [{ surah, ayah: 1, arabic: 'ا', translation: 'First verse' }],
  }),
};

/** For each record, a screen that reads it, what that still shows, and the presses that reach it. */
const SCREENS = {
  place: ['/', 'Set location'],
  preferences: ['/settings', 'Delete my data'],
  calculation: ['/', /Morocco.*Hanafi/],
  reminders: ['/settings/reminders', 'Fajr'],
  reciter: ['/settings', 'Ibrahim Al-Akhdar'],
  translation: ['/settings', /Saheeh International/],
  'other-rows': ['/', 'Duha'],
  offers: ['/', 'London'],
  'clock-answer': ['/month', 'London'],
  mosque: ['/mosque', 'Fajr'],
  prayerOptions: ['/pray', 'Start'],
  practiceSessions: ['/practice', /Fajr/],
  'bookmarks/2': ['/bookmarks', 'Long-press a verse to bookmark it.'],
  readingPosition: ['/quran', 'Quran'],
  noteDrafts: ['/surah/1', 'First verse', /^Actions/, 'Bookmark'],
};

beforeEach(() => {
  jest.useFakeTimers({ now: newPhone('android').now });
});

test.each(Object.keys(RELEASED))('the app opens with %s out of range', async (key) => {
  const [path, bad] = OUT_OF_RANGE[key][0];
  const [link, shown, ...buttons] = SCREENS[key];
  const before = {
    ...RELEASED_TEXTS,
    ...IN_ENGLISH,
    [`prayer-guide/${key}`]: textWith(key, path, bad),
  };
  const storage = await launchApp(link, {
    storage: memoryStorage(before),
    services: { quranText },
  });
  expect(screen.getAllByText(shown)[0]).toBeVisible();
  for (const button of buttons) await press(button);

  expect(screen.getByText(SET_ASIDE)).toBeVisible();
  const damaged = before[`prayer-guide/${key}`];
  expect(Object.fromEntries(storage.entries)).toEqual({
    ...before,
    // Opening the reader moves it.
    ...(key === 'noteDrafts' && { 'prayer-guide/readingPosition': expect.any(String) }),
    [`prayer-guide/${key}`]: expect.any(String),
    [`prayer-guide/set-aside/${key}/1`]: damaged,
  });
});

test('with every value cut short the app starts afresh, and sets aside what it replaces', async () => {
  const before = Object.entries(RELEASED_TEXTS).map(([key, text]) => [key, text.slice(0, -5)]);
  const storage = await launchApp('/', { storage: memoryStorage(Object.fromEntries(before)) });
  expect(screen.getByText(SET_ASIDE)).toBeVisible();
  for (const step of ['Continue', 'Not now', 'Continue', /understand/]) await press(step);
  expect(screen.getByText('Set location')).toBeVisible();
  expect([...storage.entries.values()]).toEqual(
    expect.arrayContaining(before.map(([, text]) => text)),
  );
});
