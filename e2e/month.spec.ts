import { expect, test } from '@playwright/test';

import { button, openApp } from './support';

test('the month opens at today’s row, and another month at its first', async ({ page }) => {
  await openApp(page, '/month', { now: '2027-05-29T10:30Z' });
  const day = (date) => page.getByTestId(`day-${date}`);
  await expect(day('2027-05-29')).toBeInViewport();
  await button(page, 'Next month').click();
  await expect(day('2027-06-01')).toBeInViewport();
  await button(page, 'Previous month').click();
  await expect(day('2027-05-29')).toBeInViewport();
  await page.getByRole('radio', { name: 'Hijri' }).click();
  await expect(page.getByRole('heading', { name: /1448/ })).toBeVisible();
  await expect(day('2027-05-29')).toBeInViewport();
});
