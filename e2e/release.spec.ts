import { expect, test } from '@playwright/test';

import { ALL_FIVE } from '../tests/support/reminderChoices';
import { storedEntries } from '../tests/support/returningUser';
import { button, openApp, openTab, seedStorage } from './support';

test.describe('after one visit', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 9: Today, the player, the Quran and city search work offline', async ({
    page,
    context,
  }) => {
    await openApp(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();
    await expect(page.getByTestId(/^time-(fajr|isha)/)).toHaveCount(2);
    await openTab(page, 'Pray');
    await button(page, 'Start').first().click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await page.goto('/surah/2?ayah=255');
    await expect(page.getByText(/there is no deity except Him/).first()).toBeVisible();
    await page.goto('/place');
    await page.locator('input').fill('Casablanca');
    await expect(page.getByText(/Morocco/).first()).toBeVisible();
  });
});

test('acceptance 12: deleting leaves no data and no reminder, and returns to onboarding', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.rung = 0;
    window.Notification = class extends Notification {
      constructor(...words) {
        super(...words);
        window.rung++;
      }
    };
  });
  await openApp(page, '/bookmarks', {
    now: '2027-01-06T11:00Z',
    reminders: ALL_FIVE,
    'bookmarks/2': [{ id: 'a', surah: 2, ayah: 255, note: 'my note', createdAt: 1 }],
  });
  await expect(page.getByText('my note')).toBeVisible();
  await page.goto('/settings');
  await button(page, 'Reminders').click();
  await expect(page.getByTestId('pending-reminder').first()).toContainText('Dhuhr');
  await button(page, 'Back').click();
  await button(page, 'Delete my data').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();

  await page.clock.pauseAt(new Date('2027-01-06T12:07:58Z'));
  await page.clock.runFor(60_000);
  expect(await page.evaluate(() => [window.rung, Object.keys(localStorage)])).toEqual([0, []]);
});

test('a damaged value is set aside and told, and the rest opens', async ({ page }) => {
  await seedStorage(page, { ...storedEntries(), 'prayer-guide/calculation': '{"version":1,"da' });
  await page.goto('/');
  await expect(page.getByText(/has been set aside/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'London' })).toBeVisible();
  expect(await page.evaluate(() => localStorage['prayer-guide/set-aside/calculation/1'])).toBe(
    '{"version":1,"da',
  );
});

test.describe('on a Russian device', () => {
  test.use({ locale: 'ru-RU' });

  test('a language file that fails to load gets a message and another try', async ({ page }) => {
    const languageFiles = '**/js/web/index-*.js';
    await page.route(languageFiles, (route) => route.abort());
    await openApp(page, '/qibla', { preferences: { language: 'ru' } });
    await button(page, 'Повторить').click();
    await expect(page.getByText('Не удалось открыть приложение')).toBeVisible();
    await page.unroute(languageFiles);
    await button(page, 'Повторить').click();
    await expect(page.getByText('119°')).toBeVisible();
  });
});

test('a language that fails to load when it is chosen can be tried again', async ({ page }) => {
  await openApp(page, '/settings');
  await button(page, 'Language').click();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.getByText('The app could not open')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Try again').click();
  await expect(page.getByRole('tab', { name: 'Coran' })).toBeVisible();
});
