import { expect } from '@playwright/test';

export const verse = (page, reference) => page.getByTestId(`verse-${reference}`);
export const searchField = (page) => page.getByLabel('Search by name or number');

/** How far the verse's top is below the top of the list. */
export const topOf = (page, reference) =>
  verse(page, reference).evaluate((element) => {
    const list = element.closest('[data-testid="verses"]');
    return Math.round(element.getBoundingClientRect().top - list.getBoundingClientRect().top);
  });

export const expectAtTop = (page, reference) =>
  expect.poll(async () => Math.abs(await topOf(page, reference))).toBeLessThanOrEqual(1);

export const framesPass = (page, count) =>
  page.evaluate(async (count) => {
    while (count--) await new Promise(requestAnimationFrame);
  }, count);

export async function longPress(page, reference) {
  await verse(page, reference).hover({ position: { x: 150, y: 80 } });
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}
