import { expect, test } from '@playwright/test';

import { button, openApp, stored } from './support';

const NOW = '2027-01-06T10:00Z';

/** Each message, and the links that lead to it. */
const DEAD_ENDS = {
  'There is no such surah': ['/surah/999', '/surah/0', '/surah/abc', '/surah/-2'],
  'There is no such verse': ['/surah/2?ayah=999', '/surah/2?ayah=1&ayah=2', '/surah/2?ayah=%'],
  'There is no article on this topic.': ['/article/x', '/article/__proto__'],
  'This link names a prayer or an option': [
    '/player',
    '/player?prayer=x',
    '/player?prayer=fajr&prayer=isha',
    '/player?prayer=fajr&mode=x',
    '/player?prayer=witr3&witr=x',
    '/player?prayer=fajr&wudu=maybe',
  ],
  'This link does not lead to a page': [
    '/nowhere',
    '/surah',
    '/settings/x',
    '/_sitemap',
    '/month?date=x',
    '/month?date=2027-02-30',
    '/month?date=1999-12-31',
  ],
};

for (const [message, links] of Object.entries(DEAD_ENDS)) {
  test(`"${message}" answers ${links[0]} and its like, and leads to Today`, async ({ page }) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    for (const link of links) {
      await openApp(page, link);
      await expect(page.getByText(message), link).toBeVisible();
    }
    expect(await stored(page, 'readingPosition')).toBeUndefined();
    expect(await stored(page, 'practiceSessions')).toBeUndefined();
    expect(errors).toEqual([]);
    await button(page, /^Back$/).click();
    await expect(page.getByRole('heading', { name: 'London' })).toBeVisible();
  });
}

test('the Pray tab opens on an unknown prayer, and keeps its choices', async ({ page }) => {
  await openApp(page, '/pray?prayer=x');
  await expect(page.getByText('This link names a prayer')).toBeVisible();
  await expect(button(page, 'Start')).toBeVisible();
  expect(await stored(page, 'prayerOptions')).toBeUndefined();
});

test('/month without a date opens this month', async ({ page }) => {
  await openApp(page, '/month', { now: NOW });
  await expect(page.getByText('January 2027').first()).toBeVisible();
});

test('the place search gives no reason that it does not know', async ({ page }) => {
  await openApp(page, '/place?reason=x');
  await page.locator('input').fill('Casablanca');
  await expect(page.getByText(/Morocco/).first()).toBeVisible();
  await expect(page.getByText(/places\.|permission/)).toHaveCount(0);
});

test('a link does not lead past the disclaimer', async ({ page }) => {
  await openApp(page, '/surah/999', { preferences: { disclaimerAcceptedAt: null } });
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});
