import { expect, test } from '@playwright/test';

import { button, openApp, stored } from './support';

test('two tabs keep each other’s bookmarks, and an erase in one reaches the other', async ({
  page,
  context,
}) => {
  await openApp(page, '/surah/112');
  const other = await context.newPage();
  await other.goto('/surah/112');
  await expect(button(other, 'Actions for verse 112:2')).toBeVisible();
  for (const [tab, verse] of [
    [page, '112:1'],
    [other, '112:2'],
  ]) {
    await tab.bringToFront();
    await button(tab, `Actions for verse ${verse}`).click();
    await button(tab, /Bookmark$/).click();
    await button(tab, 'Save bookmark').click();
    await expect(tab.getByText('Bookmark saved')).toBeVisible();
  }
  expect(await stored(page, 'bookmarks/62')).toHaveLength(2);

  await page.bringToFront();
  await page.goto('/settings');
  await button(page, 'Delete my data').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(other.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await expect.poll(() => other.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
