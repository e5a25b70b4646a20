import { expect, test } from '@playwright/test';

import { button, openApp, openTab, PLACES, stored } from './support';

const MORNING = '2027-01-06T10:30Z';
const next = (page) => page.getByTestId('next-prayer');
const sixTimes = (page) => page.getByTestId(/^time-/);

test('acceptance 4: Hanafi moves Asr later, and no other time', async ({ page }) => {
  await openApp(page, '/', { now: MORNING });
  await expect(sixTimes(page)).toHaveText(['06:03', '08:05', '12:08', '13:51', '16:08', '18:04']);
  await button(page, 'Standard Asr').click();
  await page.getByRole('radio', { name: /^Hanafi/ }).click();
  await expect(page.getByTestId('strip-asr')).toHaveText('14:22');
  await expect(page.getByText('No effect here today').first()).toBeVisible();
  await button(page, 'Back').click();
  await expect(sixTimes(page)).toHaveText(['06:03', '08:05', '12:08', '14:22', '16:08', '18:04']);
});

test('acceptance 11: the system theme follows dark mode', async ({ page }) => {
  await openApp(page, '/settings', { preferences: { theme: 'light' } });
  const title = page.getByRole('heading', { name: 'Settings' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(55, 65, 81)');
  await page.getByRole('radio', { name: 'System' }).click();
  await expect(title).toHaveCSS('color', 'rgb(231, 229, 228)');
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(title).toHaveCSS('color', 'rgb(55, 65, 81)');
});

test('the next prayer skips sunrise, and passes Isha and midnight', async ({ page }) => {
  await openApp(page, '/', { now: '2027-01-06T07:00Z' });
  await expect(next(page)).toContainText('Dhuhr');
  await page.clock.fastForward('12:00:00');
  await expect(next(page)).toContainText(/Fajr.*tomorrow at 06:03/);
  await page.clock.fastForward('05:30:00');
  await expect(page.getByText('29 Rajab 1448')).toBeVisible();
  await expect(next(page)).not.toContainText('tomorrow');
});

test('an Isha after midnight is still next at 00:45', async ({ page }) => {
  await openApp(page, '/', { now: '2027-06-23T00:45Z', place: PLACES.reykjavik });
  await expect(next(page)).toContainText(/Isha.*at 00:5\d · estimated/);
  await expect(page.getByText('Atlantic/Reykjavik')).toBeVisible();
});

test('a time is explained in figures that add up, and adjusted there', async ({ page }) => {
  await openApp(page, '/', { now: '2027-05-23T10:30Z' });
  await expect(page.getByText(/Fajr is 1.h.*later than the day before/)).toBeVisible();
  await page.getByTestId('time-fajr').click();
  await button(page, 'Increase: Your adjustment').click();
  await expect(page.getByTestId('why-figure')).toHaveText([
    /^04:58:21$/,
    /^−2.h 24.min 49.s$/,
    /^\+28.s$/,
    /^\+1.min$/,
    /^02:35$/,
  ]);
});

test('a move offers the country’s method, and switches only when asked', async ({ page }) => {
  await openApp(page, '/', {
    now: MORNING,
    place: PLACES.casablanca,
    offers: { methodCountry: 'GB', shortNightsPlace: '' },
  });
  await expect(page.getByTestId('time-dhuhr')).toHaveText('12:38');
  await button(page, 'Switch method').click();
  await expect(page.getByTestId('time-dhuhr')).toHaveText('12:41');
  expect((await stored(page, 'calculation')).method).toBe('Morocco');
});

test('Ramadan brings Imsak and is one page; a clock change is marked', async ({ page }) => {
  await openApp(page, '/', { now: '2027-03-06T10:30Z' });
  await expect(page.getByTestId('time-imsak')).toHaveText('04:35');
  await button(page, 'Month').click();
  await expect(page.getByText(/Clocks go forward 1.h/)).toBeVisible();
  await page.getByRole('radio', { name: 'Hijri' }).click();
  await expect(page.getByRole('heading', { name: 'Ramadan 1448' })).toBeVisible();
  await expect(page.getByTestId(/^day-/).first()).toHaveAttribute('data-testid', 'day-2027-02-08');
});

test('without a place, Today offers to set one', async ({ page }) => {
  await openApp(page, '/learn', { place: null });
  await openTab(page, 'Today');
  await expect(button(page, 'Set location')).toBeVisible();
});
