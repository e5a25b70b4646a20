import { expect, test } from '@playwright/test';

import { button, openApp, stored } from './support';

/** Taps `first`, and at once the middle of what has appeared, with the clock standing still. */
async function tapTwice(page, first, appeared) {
  await first.click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await first.click();
  const { x, y, width, height } = await appeared.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install({ time: new Date('2027-01-06T10:00Z') }));

test('a double tap on "Delete my data" only asks', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/settings');
  const confirm = page.getByRole('dialog').getByRole('button', { name: 'Delete' });
  await tapTwice(page, button(page, 'Delete my data'), page.getByText('Delete', { exact: true }));
  await confirm.click({ trial: true });
  expect((await stored(page, 'place')).name).toBe('London');
});

test('double taps skip no step of onboarding', async ({ page }) => {
  await page.goto('/');
  await tapTwice(page, button(page, 'Continue'), button(page, 'Not now'));
  await button(page, 'Not now').click();
  await tapTwice(page, button(page, 'Continue'), button(page, 'I understand'));
  await button(page, 'I understand').click({ trial: true });
  expect((await stored(page, 'preferences'))?.disclaimerAcceptedAt).toBeFalsy();
});

test('a double tap on a mosque match applies it and leaves Undo in view', async ({ page }) => {
  await openApp(page, '/mosque');
  await page.getByRole('textbox', { name: 'Fajr' }).fill('6:21');
  await button(page, 'Find the settings').click();
  await tapTwice(page, button(page, 'Apply these settings'), button(page, 'Done'));
  await button(page, 'Undo').click({ trial: true });
  await expect(button(page, 'Done')).toBeVisible();
});
