// Every screen, sheet and dialog, and the states that change what one shows.
import { expect } from '@playwright/test';

import { TOPICS } from '../../src/core/domain/learn/article';
import { choosing } from '../../tests/support/reminderChoices';
import { button, openTab, PLACES } from '../support';

/** Presses the buttons of those names in turn, in the top sheet if one is open. */
const press =
  (...names) =>
  async (page) => {
    for (const name of names) {
      const dialog = page.getByRole('dialog').last();
      const scope = (await dialog.count()) ? dialog : page;
      await button(scope, name).last().click();
    }
  };
const sees = (text) => (page) => expect(page.getByText(text).last()).toBeVisible();
const choose = (name) => (page) => page.getByRole('radio', { name }).click();
const type = (text) => (page) => page.locator('input, textarea').last().fill(text);
const tab = (name) => (page) => openTab(page, name);
const visit = (path) => (page) => page.goto(path);
const sheetGoes = (page) => expect(page.locator('[aria-modal]')).toHaveCount(0);
const closeSheet = (page) => press('Close')(page).then(() => sheetGoes(page));

const typeTimes =
  (...texts) =>
  async (page) => {
    for (const [index, text] of texts.entries()) {
      await page.getByRole('textbox').nth(index).fill(text);
    }
    await press('Find the settings')(page);
  };

async function removeDate(page, { mosque }) {
  await page.getByRole('textbox').first().fill('6:30');
  await press(mosque.form.removeDate)(page);
  await sees(mosque.form.removed)(page);
}

const nextUntil = (text) => (page) =>
  page.evaluate(async (text) => {
    const shows = (selector, words) =>
      [...document.querySelectorAll(selector)].find((one) => one.textContent === words);
    while (!shows('[dir]', text)) {
      shows('[role=button]', 'Next').click();
      await new Promise((resolve) => setTimeout(resolve));
    }
  }, text);

const faceNorth = (page) =>
  page.evaluate(() => {
    const heading = { alpha: 0, absolute: true };
    dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', heading));
  });

/** The browser's rules put London an hour ahead of the app's. */
function staleZoneRules() {
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct: (Format, [locale, options]) =>
      new Format(
        locale,
        options?.timeZone === 'Europe/London' ? { ...options, timeZone: 'Europe/Paris' } : options,
      ),
  });
}

/** So that a short surah outlasts the checks. */
function slowSound() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call(Object.assign(this, { playbackRate: 0.1 }));
  };
}

const BOOKMARK = { id: 'a', surah: 2, ayah: 255, note: '١٢٣', createdAt: 1 };
// One that streams where there is a host, and else a bundled one.
const RECITED = process.env.E2E_RECITATION_HOST ? 94 : 1;

/**
 * A tour opens `path` with `records` stored, and goes through its scenes on one page. A scene lists
 * the steps from the scene before, in English. A step `{ again }` is for what a change of language
 * ends or leaves as it was: it runs in each language, and gets that language's strings.
 */
export const TOURS = {
  onboarding: {
    path: '/',
    records: { place: null, preferences: { disclaimerAcceptedAt: null } },
    scenes: {
      language: [sees('Welcome')],
      place: [press('Continue'), sees('Not now')],
      'city search': [press('Search city'), sees('Type at least 2 letters')],
      'bad coordinates': [type('95, 10'), sees('The latitude comes first')],
      'no city': [type('qqqq'), sees('No match')],
      cities: [type('Casablanca Morocco'), sees('Settat')],
      method: [press(/Casablanca.*Morocco/), sees('Not sure?')],
      disclaimer: [press('Continue'), sees('Before you begin')],
    },
  },
  'without a place': {
    path: '/',
    records: { place: null },
    scenes: {
      today: [sees('Where do you pray?')],
      qibla: [visit('/qibla'), sees('No location yet')],
      mosque: [visit('/mosque'), sees('Set your location')],
      'location refused': [visit('/place?reason=denied'), sees('is not allowed')],
    },
  },
  today: {
    path: '/',
    records: {
      now: '2027-05-23T10:30Z',
      calculation: { adjustments: { fajr: 2, sunrise: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 } },
      'other-rows': ['imsak', 'duha', 'otherAsr', 'middleOfNight', 'lastThird'],
    },
    scenes: {
      'all rows': [sees('than the day before')],
      'why this time': [press(/^Fajr.*why/), sees('This is an estimate')],
      calendar: [closeSheet, press('May 23'), sees('Choose a date')],
      'another date': [closeSheet, { again: (page, { common }) => press(common.nextDay)(page) }],
      month: [press('Month'), sees('Estimated')],
      'Hijri month': [choose('Hijri')],
    },
  },
  'banners on a 12-hour clock': {
    path: '/',
    locale: 'en-US',
    script: staleZoneRules,
    records: {
      now: '2027-05-21T10:30Z',
      place: { ...PLACES.london, country: 'SA' },
      offers: { methodCountry: 'GB', shortNightsPlace: '' },
      reminders: choosing({ fajr: {} }),
    },
    scenes: {
      today: [
        sees('Which is the local time'),
        sees('Switch method'),
        sees('Keep the true times'),
        sees('Notifications are off'),
      ],
    },
  },
  qibla: {
    path: '/qibla',
    scenes: {
      'no compass': [sees('No compass found')],
      turning: [faceNorth, sees('Turn right')],
    },
  },
  'at the Kaaba': {
    path: '/',
    records: { place: PLACES.makkah, calculation: { method: 'UmmAlQura' } },
    scenes: {
      'today in another zone': [sees('Asia/Riyadh')],
      qibla: [press('Qibla'), sees('You are at the Kaaba')],
    },
  },
  mosque: {
    path: '/mosque',
    scenes: {
      'bad times': [typeTimes('6:3', '8:75'), sees('Correct the marked times')],
      'no match': [typeTimes('7:03', '9:05', '1:08'), sees('an hour off')],
      review: [press('Edit the times'), typeTimes('6:30', '', '12:30', '2:15', '4:13', '6:30')],
      applied: [press('Apply anyway'), sees('are in use')],
      'toast with an action': [press('Back'), { again: removeDate }],
    },
  },
  prayer: {
    path: '/pray',
    scenes: {
      hub: [choose(/Witr.*3/), choose('Practice'), sees('Separated')],
      surahs: [press('Surah after'), sees('Al-Falaq')],
      intention: [closeSheet, press(/Start$/), sees('Intention')],
      recitation: [nextUntil('Verse 2')],
      menu: [press('Menu'), sees('Add sujood sahw')],
      tashahhud: [closeSheet, nextUntil('Tashahhud')],
      summary: [nextUntil('Prayer complete')],
    },
  },
  wudu: {
    path: '/wudu',
    scenes: {
      step: [press('7. ')],
      end: [nextUntil('Wudu complete')],
    },
  },
  learn: {
    path: '/learn',
    scenes: {
      topics: [sees('Common questions')],
      'practice library': [press('Practice library'), sees('Not practised yet')],
      ...Object.fromEntries(
        TOPICS.map((topic) => [topic, [visit(`/article/${topic}`), sees('No scholar')]]),
      ),
    },
  },
  Quran: {
    path: '/quran',
    records: { 'bookmarks/2': [BOOKMARK], readingPosition: { surah: 2, ayah: 9, updatedAt: 1 } },
    scenes: {
      surahs: [sees('Continue reading')],
      'no surah': [type('pineapple'), sees('No surah has that name')],
      bookmarks: [press('Bookmarks'), sees(BOOKMARK.note)],
    },
  },
  reader: {
    path: `/surah/${RECITED}`,
    script: slowSound,
    scenes: {
      verses: [sees(`${RECITED}:1`)],
      'verse menu': [press(`Actions for verse ${RECITED}:1`), sees('Play from here')],
      note: [press('Bookmark'), sees('Note (optional)'), type('1'.repeat(501)), sees('Shorten')],
      'discard the note': [press('Close'), sees('Discard what you typed?')],
      playing: [press('Discard'), sheetGoes, press('Play recitation'), sees(/^Verse \d of/)],
      reciters: [press('Reciter'), sees('Reciter')],
    },
  },
  settings: {
    path: '/',
    scenes: {
      home: [tab('Settings'), sees('Privacy')],
      languages: [press('Language'), sees('Italiano')],
      translations: [closeSheet, press('Translation'), sees('Hamidullah')],
      'delete dialog': [closeSheet, press('Delete my data'), sees('cannot be undone')],
      about: [press('Cancel'), sheetGoes, press('About'), sees('GeoNames')],
    },
  },
  'prayer times': {
    path: '/settings/times',
    records: { calculation: { method: 'Indonesia' } },
    scenes: {
      settings: [sees('Elevation')],
      'high-latitude rules': [press('High-latitude rule'), sees('a sixtieth')],
      'polar rules': [closeSheet, press('Polar day'), sees('Nearest day')],
      methods: [closeSheet, press('Indonesia'), sees('Widely used')],
      'custom angles': [choose('Custom angles'), sheetGoes, sees('Fajr angle')],
    },
  },
  reminders: {
    path: '/settings/reminders',
    permissions: ['notifications'],
    records: { reminders: choosing({ fajr: {}, maghrib: { offsetMin: 10 } }) },
    scenes: { settings: [sees('Show all')] },
  },
  'empty pages': {
    path: '/settings/downloads',
    scenes: {
      downloads: [sees('No downloads')],
      'no bookmarks': [visit('/bookmarks'), sees('No bookmarks yet')],
      'no such page': [visit('/nowhere'), sees('Nothing here')],
      'no such surah': [visit('/surah/999'), sees('no such surah')],
    },
  },
};
