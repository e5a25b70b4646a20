import { expect, test } from '@playwright/test';

import { button, openApp, PLACES } from './support';

const figure = async (page, id) => parseFloat(await page.getByTestId(id).innerText());

async function openQibla(page, records) {
  await openApp(page, '/', records);
  await button(page, 'Qibla').click();
}

/** The angle by which the dial is drawn turned. */
const dialAngle = (page) =>
  page.getByTestId('qibla-rose').evaluate((rose) => {
    const { a, b } = new DOMMatrix(getComputedStyle(rose).transform);
    return Math.round((Math.atan2(b, a) * 180) / Math.PI);
  });

const turnTo = (page, heading) =>
  page.evaluate((alpha) => {
    dispatchEvent(
      new DeviceOrientationEvent('deviceorientationabsolute', { alpha, absolute: true }),
    );
  }, 360 - heading);

test('acceptance 2: in Makkah the distance reads 0 to 1 km', async ({ page }) => {
  await openQibla(page, { place: PLACES.makkah, calculation: { method: 'Makkah' } });
  await expect(page.getByTestId('qibla-distance')).toHaveText('0 km');
  await expect(page.getByText('You are at the Kaaba')).toBeVisible();
});

test('acceptance 3: in London the bearing is 119° ±1', async ({ page }) => {
  await openQibla(page, { place: PLACES.london });
  expect(Math.abs((await figure(page, 'qibla-bearing')) - 119)).toBeLessThanOrEqual(1);
});

test('with no sensor it gives the number, and the dial turns once headings come', async ({
  page,
}) => {
  await openApp(page, '/qibla');
  await expect(page.getByText('face true north and turn 119° clockwise')).toBeVisible();

  await turnTo(page, 30);
  await expect(page.getByText('Turn right')).toBeVisible();
  await expect(page.getByText('Using magnetic north')).toBeVisible();
  await expect.poll(() => dialAngle(page)).toBe(-30);

  await turnTo(page, 120);
  await expect(page.getByText('Facing the Qibla')).toBeVisible();
  await expect.poll(() => dialAngle(page)).toBe(-120);
});

test('with no location it leads to the search, and then shows the bearing', async ({ page }) => {
  await openApp(page, '/qibla', { place: null });
  await button(page, 'Set location').click();
  await page.getByRole('textbox').fill('New York');
  await page.getByTestId('place-results').getByRole('button').first().click();
  await expect(page.getByTestId('qibla-bearing')).toHaveText('58°');
});
