import { expect, test } from '@playwright/test';

import { button, openApp, PLACES, stored } from './support';

const field = (page) => page.getByRole('textbox');
const results = (page) => page.getByTestId('place-results').getByRole('button');
const savedPlace = (page) => expect.poll(() => stored(page, 'place'));

function cityRequests(page) {
  const urls = [];
  page.on('request', (request) => request.url().includes('/cities/') && urls.push(request.url()));
  return urls;
}

test('acceptance 1: with location denied, searching Casablanca leads to its times', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.clock.install({ time: new Date('2027-01-06T09:00Z') });
  await page.goto('/');
  await button(page, 'Continue').click();
  await button(page, 'Use my location').click();
  await expect(page.getByRole('alert')).toContainText('Location access is not allowed');

  await field(page).fill('Casablanca');
  await expect(results(page).first()).toContainText('Morocco');
  await results(page).first().click();
  await expect(page.getByRole('heading', { name: 'Your prayer times' })).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'I understand').click();

  for (const name of ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha']) {
    await expect(page.getByTestId(`time-${name}`)).toHaveText(/\d\d:\d\d/);
  }
  await expect(page.getByTestId('time-dhuhr')).toHaveText('12:41');
  await expect(page.getByText('Casablanca').first()).toBeVisible();
});

test('results and the saved name are in the user’s language', async ({ page }) => {
  await openApp(page, '/place', { preferences: { language: 'fr' } });
  await field(page).fill('London');
  await expect(results(page).first()).toHaveText('LondresAngleterre, Royaume-Uni');
  await results(page).first().click();
  await savedPlace(page).toMatchObject({ name: 'Londres', source: 'search' });
});

test('coordinates far from any city get their zone from the map', async ({ page }) => {
  await openApp(page, '/place');
  await field(page).fill('23,5 N 10,2 E');
  await results(page).click();
  await savedPlace(page).toMatchObject({ lat: 23.5, lon: 10.2, timezone: 'Africa/Algiers' });
});

test('a list that fails to load gets the offline message, then a second try', async ({ page }) => {
  await page.route('**/cities/**', (route) => route.abort());
  await openApp(page, '/place');
  await field(page).fill('Rabat');
  await expect(page.getByText('Search needs internet; use GPS or try later.')).toBeVisible();
  await page.unroute('**/cities/**');
  await button(page, 'Try again').click();
  await expect(results(page).first()).toContainText('Rabat');
});

test.describe('with GPS in Rabat', () => {
  const [latitude, longitude] = [34.0209, -6.8416];
  test.use({ permissions: ['geolocation'], geolocation: { latitude, longitude } });
  const stale = (place) => ({ now: '2027-01-06T09:00Z', place: { ...place, source: 'gps' } });

  test('"Use my location" names the fix', async ({ page }) => {
    await openApp(page, '/place');
    await button(page, 'Use my location').click();
    await savedPlace(page).toMatchObject({
      source: 'gps',
      name: 'Rabat',
      country: 'MA',
      lat: latitude,
      timezone: 'Africa/Casablanca',
    });
  });

  test('an old fix from elsewhere is refreshed on opening', async ({ page }) => {
    await openApp(page, '/', stale(PLACES.london));
    await savedPlace(page).toMatchObject({ name: 'Rabat' });
  });

  test('an old fix from here loads no city list', async ({ page }) => {
    const requests = cityRequests(page);
    await openApp(page, '/', stale({ ...PLACES.casablanca, lat: latitude, lon: longitude }));
    await expect(page.getByTestId('time-fajr')).toBeVisible();
    await page.waitForLoadState('networkidle');
    expect(requests).toEqual([]);
  });
});
