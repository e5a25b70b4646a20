import { expect, test } from '@playwright/test';

import { expectAtTop, framesPass, searchField, topOf, verse } from './quranSupport';
import { openApp } from './support';

/** Notes what every frame shows, from the first in which the list is there. */
const watchFrames = (page, reference) =>
  page.addInitScript((reference) => {
    window.frameLog = [];
    const sample = () => {
      requestAnimationFrame(sample);
      const list = document.querySelector('[data-testid="verses"]');
      if (!list) return;
      const target = list.querySelector(`[data-testid="verse-${reference}"]`);
      if (!target?.checkVisibility({ opacityProperty: true })) return window.frameLog.push('blank');
      const { top, height } = target.getBoundingClientRect();
      const offset = Math.round(top - list.getBoundingClientRect().top);
      const arabic = target.querySelector('[lang="ar"]');
      const inked = arabic.checkVisibility({ opacityProperty: true });
      window.frameLog.push(`top ${offset}, height ${Math.round(height)}, Arabic ${inked}`);
    };
    sample();
  }, reference);

async function expectStillLanding(page, reference) {
  await expect(verse(page, reference)).toBeVisible();
  await framesPass(page, 45);
  const pictures = await page.evaluate(() => [...new Set(window.frameLog)]);
  expect(pictures).toEqual([expect.stringMatching(/^top -1, height \d+, Arabic true$/)]);
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test.describe(`${viewport.width} wide`, () => {
    test.use({ viewport });

    for (const reference of ['2:255', '2:282', '2:286', '2:2', '26:200', '114:6']) {
      test(`every frame has ${reference} at the top`, async ({ page }) => {
        await watchFrames(page, reference);
        await openApp(page, '/quran');
        await searchField(page).fill(reference);
        await searchField(page).press('Enter');
        await expectStillLanding(page, reference);
      });
    }

    test('a font that arrives late moves nothing', async ({ page }) => {
      await watchFrames(page, '2:255');
      const text = page.waitForResponse(/arabic_1\./);
      await page.route(/AmiriQuran/, async (route) => {
        await text;
        await framesPass(page, 30);
        await route.continue();
      });
      await openApp(page, '/surah/2?ayah=255');
      await expectStillLanding(page, '2:255');
    });

    test('the earlier verses come in order, moving only as far as the scroll', async ({ page }) => {
      await openApp(page, '/surah/2?ayah=286');
      await expectAtTop(page, '2:286');
      await framesPass(page, 30);
      for (let ayah = 286; ayah > 272;) {
        const before = await topOf(page, `2:${ayah}`);
        await page.getByTestId('verses').evaluate((list) => (list.scrollTop -= 150));
        await framesPass(page, 4);
        const after = await topOf(page, `2:${ayah}`);
        expect(Math.abs(after - before - 150), `2:${ayah}`).toBeLessThanOrEqual(1);
        if (after > 0) ayah--;
      }
    });
  });
}

test('a browser that does not anchor its scrolling lands as well', async ({ page }) => {
  await watchFrames(page, '2:283');
  await openApp(page, '/quran');
  await page.addStyleTag({ content: '* { overflow-anchor: none !important }' });
  await searchField(page).fill('2:283');
  await searchField(page).press('Enter');
  await expectStillLanding(page, '2:283');
  await expect(verse(page, '2:282')).toBeAttached();
});

test('the opening of the surah is reached from a late verse', async ({ page }) => {
  await openApp(page, '/surah/2?ayah=255');
  await expectAtTop(page, '2:255');
  await expect(async () => {
    await page.getByTestId('verses').evaluate((list) => (list.scrollTop = 0));
    await expect(page.getByTestId('basmala')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await expect(verse(page, '2:1')).toBeInViewport();
});
