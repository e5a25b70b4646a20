import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import common from '../locales/en/common.json';
import { topics } from '../locales/en/learn.json';
import { button, openApp } from './support';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('each topic opens its article, with Arabic and the disclaimer, and leads back', async ({
  page,
}) => {
  await openApp(page, '/learn');
  for (const { title } of Object.values(topics)) {
    await button(page, title).click();
    await expect(heading(page, title)).toBeVisible();
    await expect(page.locator('[lang=ar][dir=rtl]').first()).toHaveCSS('opacity', '1');
    await expect(page.getByText(common.disclaimer.text)).toBeVisible();
    await button(page, 'Back').click();
  }
  await expect(heading(page, 'Common questions')).toBeVisible();
});

test('the practice card opens the library', async ({ page }) => {
  await openApp(page, '/learn');
  await button(page, 'Practice library').click();
  await expect(page).toHaveURL(/\/practice$/);
});

for (const [language, theme, question, answer] of [
  ['en', 'light', 'For how long may I shorten?', 'Hanafi: 15 days or more.'],
  ['ru', 'dark', 'Как долго можно сокращать?', 'Ханафитский: 15 дней или больше.'],
]) {
  test(`the travel article reads in ${language} on a small screen`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, '/article/travel', { preferences: { language, theme } });
    await expect(heading(page, question)).toBeVisible();
    const item = page.getByRole('listitem').filter({ hasText: answer });
    await item.scrollIntoViewIfNeeded();
    await expect(item).toBeInViewport({ ratio: 1 });

    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
  });
}

test('an unknown topic gets a message and a way back', async ({ page }) => {
  await openApp(page, '/article/constructor');
  await expect(page.getByText('There is no article on this topic.')).toBeVisible();
  await button(page, 'Go back').click();
  await expect(page.getByRole('tab', { name: 'Learn' })).toBeVisible();
});

test('an article that cannot be read says so, and opens on another try', async ({ page }) => {
  await page.route('**/en_sahw*.txt', (route) => route.abort(), { times: 1 });
  await openApp(page, '/article/sahw');
  await expect(page.getByText('The article could not be opened')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(heading(page, 'What if I lose count?')).toBeVisible();
});
