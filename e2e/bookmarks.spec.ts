import { expect, test } from '@playwright/test';

import { manyBookmarks } from '../tests/support/manyBookmarks';
import { expectAtTop, framesPass, longPress, searchField, verse } from './quranSupport';
import { button, openApp, stored } from './support';

const rows = (page) => page.getByTestId(/^bookmark-/);
const noteField = (page) => page.getByLabel('Note (optional)');

/** As they stand on screen, which a recycling list does not keep in the page's own order. */
const fromTheTop = (page) =>
  rows(page).evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.dataset.testid.replace('bookmark-', '')),
  );

async function startNote(page, reference) {
  await longPress(page, reference);
  await button(page, /bookmark/i).click();
  await expect(noteField(page)).toBeVisible();
}

async function saveNote(page, reference, note) {
  await startNote(page, reference);
  await noteField(page).fill(note);
  await button(page, 'Save bookmark').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 8: 2:255 is bookmarked with a note, listed and deleted', async ({ page }) => {
  await openApp(page, '/quran');
  await searchField(page).fill('2:255');
  await searchField(page).press('Enter');
  await saveNote(page, '2:255', 'night');
  await expect(verse(page, '2:255').getByLabel('Bookmarked')).toBeVisible();
  await expectAtTop(page, '2:255');

  await button(page, 'Back').click();
  await button(page, 'Bookmarks').click();
  await expect(rows(page)).toHaveText([/Al-Baqarah 2:255night/]);
  await button(page, 'Delete bookmark 2:255').click();
  await expect(rows(page)).toHaveCount(0);
  await expect(page.getByText('Long-press a verse to bookmark it.')).toBeVisible();
});

test('the newest is first, and bookmarking a verse again edits its note', async ({ page }) => {
  await openApp(page, '/surah/112');
  await saveNote(page, '112:2', 'first');
  await saveNote(page, '112:1', '');
  await saveNote(page, '112:2', '<b>again</b>');

  await page.goto('/bookmarks');
  await expect.poll(() => fromTheTop(page)).toEqual(['112:1', '112:2']);
  await page.getByText('<b>again</b>').click();
  await expectAtTop(page, '112:2');
});

test('a note is counted as a reader counts, and nothing is cut from it', async ({ page }) => {
  const family = '👨‍👩‍👧‍👦';
  await openApp(page, '/surah/112');
  await startNote(page, '112:1');
  await noteField(page).fill(family.repeat(201));
  await expect(page.getByText('A note holds up to 200 characters')).toBeVisible();
  await expect(button(page, 'Save bookmark')).toBeDisabled();
  await expect(noteField(page)).toHaveValue(family.repeat(201));

  await noteField(page).fill(family.repeat(200));
  await expect(page.getByText('200 / 200')).toBeVisible();
  await expect(button(page, 'Save bookmark')).toBeEnabled();
});

test('a typed note is not lost without a question', async ({ page }) => {
  await openApp(page, '/quran');
  await page.getByTestId('surah-1').click();
  await startNote(page, '1:1');
  await noteField(page).fill('night');

  for (const leave of [
    () => button(page, 'Close').click(),
    () => page.keyboard.press('Escape'),
    () => page.mouse.click(200, 60),
  ]) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(button(page, 'Keep editing')).toBeHidden();
    await expect(noteField(page)).toHaveValue('night');
  }

  await page.goBack();
  await page.getByTestId('surah-1').click();
  await expect(noteField(page)).toHaveValue('night');
  await page.reload();
  await expect(noteField(page)).toHaveValue('night');

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(noteField(page)).toBeHidden();
  await expect(page.getByLabel('Bookmarked', { exact: true })).toHaveCount(0);
  expect(await stored(page, 'noteDrafts')).toEqual([]);
});

const SWIPES = {
  async mouse(page, y, distance) {
    await page.mouse.move(280, y);
    await page.mouse.down();
    await page.mouse.move(280 - distance, y, { steps: 8 });
    await page.mouse.up();
  },
  async finger(page, y, distance) {
    const devtools = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x: 280, y });
    for (let step = 1; step <= 8; step++) {
      await touch('touchMove', { x: 280 - (distance * step) / 8, y });
    }
    await touch('touchEnd');
  },
};

for (const [pointer, swipe] of Object.entries(SWIPES)) {
  test.describe(`with a ${pointer}`, () => {
    test.use({ hasTouch: pointer === 'finger' });

    test('a long swipe deletes, a short one does not, and undo restores', async ({ page }) => {
      await openApp(page, '/bookmarks', manyBookmarks(3, 'night'));
      const { y } = await page.getByTestId('bookmark-1:3').boundingBox();
      await swipe(page, y + 40, 60);
      await framesPass(page, 20);
      await expect(page).toHaveURL(/bookmarks$/);
      expect(await fromTheTop(page)).toEqual(['1:3', '1:2', '1:1']);

      await swipe(page, y + 40, 200);
      await expect.poll(() => fromTheTop(page)).toEqual(['1:2', '1:1']);
      await expect(page).toHaveURL(/bookmarks$/);
      await button(page, 'Undo').click();
      await expect.poll(() => fromTheTop(page)).toEqual(['1:3', '1:2', '1:1']);
    });
  });
}

test('of 5,000 bookmarks only those in view are drawn, also behind the reader', async ({
  page,
}) => {
  await openApp(page, '/bookmarks', manyBookmarks(5000));
  await expect(page.getByTestId('bookmark-56:21')).toBeInViewport();
  await expect(async () => {
    await page.getByTestId('bookmarks').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByTestId('bookmark-1:1')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await page.getByText('Al-Fatihah 1:2').click();
  await expectAtTop(page, '1:2');
  await framesPass(page, 20);
  expect(await rows(page).count()).toBeLessThan(40);
  await button(page, 'Back').click();
  await expect(page.getByTestId('bookmark-1:2')).toBeInViewport();
});
