import { storedEntries } from '../tests/support/returningUser';

export { PLACES } from '../tests/support/returningUser';

/** Fills localStorage once, so that a reload sees what the app itself has stored. */
export const seedStorage = (page, entries) =>
  page.addInitScript((entries) => {
    if (sessionStorage.seeded) return;
    sessionStorage.seeded = true;
    for (const [key, text] of Object.entries(entries)) localStorage.setItem(key, text);
  }, entries);

/** Opens a path as a returning user. `now` starts a running clock at that ISO instant. */
export async function openApp(page, path = '/', { now, ...records } = {}) {
  if (now) await page.clock.install({ time: new Date(now) });
  await seedStorage(page, storedEntries(records));
  await page.goto(path);
}

export const stored = (page, key) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(`prayer-guide/${key}`))?.data, key);

export const button = (page, name) => page.getByRole('button', { name });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
