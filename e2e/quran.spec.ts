import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { manyBookmarks } from '../tests/support/manyBookmarks';
import { expectAtTop, framesPass, searchField, verse } from './quranSupport';
import { button, openApp, openTab, stored } from './support';

const surahRows = (page) => page.getByTestId(/^surah-/);
const actionsOf = (page, reference) => button(page, `Actions for verse ${reference}`).first();

test('no Quran text is read until a surah is opened, and then two files', async ({ page }) => {
  const files = [];
  page.on('request', (request) => /quran\/.*\.txt/.test(request.url()) && files.push(request));
  await openApp(page);
  await openTab(page, 'Quran');
  await expect(page.getByTestId('surah-1')).toHaveText('1Al-Fatihah7 versesالفاتحة');
  expect(files).toHaveLength(0);

  await page.getByTestId('surah-1').click();
  await expect(verse(page, '1:2')).toContainText('Lord of the worlds');
  await expect(verse(page, '1:2').locator('[lang="ar"]')).toHaveCSS('direction', 'rtl');
  expect(files).toHaveLength(2);
});

test('search finds a surah, a verse, or says what is wrong', async ({ page }) => {
  await openApp(page, '/quran');
  for (const [query, name] of [
    ['ya sin', 'Ya-Sin'],
    ['البقرة', 'Al-Baqarah'],
    ['114', 'An-Nas'],
  ]) {
    await searchField(page).fill(query);
    await expect(surahRows(page)).toHaveText([new RegExp(name)]);
  }
  for (const [query, message] of [
    ['2:300', 'The verses of Al-Baqarah are numbered from 1 to 286.'],
    ['115', 'The surahs are numbered from 1 to 114.'],
    ['pineapple', 'No surah has that name'],
  ]) {
    await searchField(page).fill(query);
    await expect(page.getByText(message)).toBeVisible();
  }
  await searchField(page).fill('2:255');
  await button(page, 'Open the verse').click();
  await expectAtTop(page, '2:255');
});

test('the list waits unchanged behind the reader', async ({ page }) => {
  await openApp(page, '/quran');
  await page.getByTestId('surah-3').hover();
  await page.mouse.wheel(0, 82 * 50);
  await page.getByTestId('surah-55').click();
  await expect(verse(page, '55:1')).toBeVisible();
  await framesPass(page, 20);
  expect(await surahRows(page).count()).toBeLessThan(30);
  await button(page, 'Back').click();
  await expect(page.getByTestId('surah-55')).toBeInViewport();
});

test('the basmala stands above every surah but the first and the ninth', async ({ page }) => {
  for (const [surah, count] of [
    [1, 0],
    [9, 0],
    [112, 1],
  ]) {
    await openApp(page, `/surah/${surah}`);
    await expect(verse(page, `${surah}:1`)).toBeVisible();
    await expect(page.getByTestId('basmala')).toHaveCount(count);
  }
});

test('"Continue reading" returns to the verse last on screen after a restart', async ({ page }) => {
  await openApp(page, '/surah/18?ayah=10');
  await expectAtTop(page, '18:10');
  await verse(page, '18:12').evaluate((element) => element.scrollIntoView());
  await framesPass(page, 3);
  await verse(page, '18:13').evaluate((element) => element.scrollIntoView());
  await framesPass(page, 3);

  await page.goto('/quran');
  await expect(button(page, 'Continue reading')).toContainText('Al-Kahf 18:13');
  await button(page, 'Continue reading').click();
  await expectAtTop(page, '18:13');
});

test('a reload stays at the verse last on screen, and a link goes to its own', async ({ page }) => {
  await openApp(page, '/surah/18?ayah=10');
  await expectAtTop(page, '18:10');
  await verse(page, '18:12').evaluate((element) => element.scrollIntoView());
  await expect.poll(async () => (await stored(page, 'readingPosition')).ayah).toBe(12);

  await page.reload();
  await expectAtTop(page, '18:12');
  await page.goto('/surah/18?ayah=3');
  await expectAtTop(page, '18:3');
});

test('a link to a surah or verse that does not exist leads back', async ({ page }) => {
  await openApp(page, '/surah/999');
  await expect(page.getByText('There is no such surah')).toBeVisible();
  await button(page, 'See all surahs').click();
  await expect(page.getByTestId('surah-1')).toBeVisible();

  for (const ayah of ['287', '0', 'abc', '1.5']) {
    await page.goto(`/surah/2?ayah=${ayah}`);
    await expect(page.getByText('There is no such verse')).toBeVisible();
  }
  expect(await stored(page, 'readingPosition')).toBeUndefined();
  await button(page, 'Open Al-Baqarah').click();
  await expect(verse(page, '2:1')).toBeVisible();
});

test('text that cannot be read keeps the position, and can be tried again', async ({ page }) => {
  const readingPosition = { surah: 2, ayah: 9, updatedAt: 1 };
  await page.route(/arabic_/, (route) => route.abort(), { times: 1 });
  await openApp(page, '/surah/36', { readingPosition });
  await expect(button(page, 'Try again')).toBeVisible();
  expect(await stored(page, 'readingPosition')).toEqual(readingPosition);
  await button(page, 'Try again').click();
  await expect(verse(page, '36:1')).toBeVisible();
  await expect.poll(() => stored(page, 'readingPosition')).toMatchObject({ surah: 36, ayah: 1 });
});

for (const [language, translation, words] of [
  ['ru', null, 'Аллах Самодостаточный'],
  ['pt', null, 'Allah, the Eternal Refuge'],
  ['ru', 'en-saheeh', 'Allah, the Eternal Refuge'],
]) {
  test(`in ${language} with the choice ${translation}, 112:2 is translated`, async ({ page }) => {
    await openApp(page, '/surah/112', { preferences: { language }, translation });
    await expect(verse(page, '112:2')).toContainText(words);
  });
}

test('a verse is shared with its reference, or copied', async ({ page, context }) => {
  const message = /^ٱ.+\n\nAllah, the Eternal Refuge\.\n\nAl-Ikhlas 112:2 \(.+ International\)$/;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, '/surah/112');
  await actionsOf(page, '112:2').click();
  await button(page, 'Share').click();
  await expect(page.getByText('Verse copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(message);

  await page.evaluate(() => {
    navigator.share = async ({ text }) => void (window.shared = text);
  });
  await actionsOf(page, '112:2').click();
  await button(page, 'Share').click();
  await expect.poll(() => page.evaluate(() => window.shared ?? '')).toMatch(message);
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious in the ${colorScheme} theme`, async ({ page }) => {
    async function expectAccessible() {
      await framesPass(page, 30);
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations.filter(({ impact }) => /serious|critical/.test(impact))).toEqual([]);
    }
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await openApp(page, '/quran', manyBookmarks(3));
    // In an empty field axe reads the field's own colour, which is not the placeholder's.
    await searchField(page).fill('al');
    for (const name of ['Bookmarks', 'Al-Fatihah 1:2', 'Actions for verse 1:2', 'Edit the']) {
      await button(page, name).waitFor();
      await expectAccessible();
      await button(page, name).click();
    }
    await page.getByLabel('Note (optional)').waitFor();
    await expectAccessible();
  });
}
