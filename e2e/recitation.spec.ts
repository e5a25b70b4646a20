import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { button, openApp } from './support';

const HOST = process.env.E2E_RECITATION_HOST;
const SURAH_94 = `${HOST}/ibrahim-al-akhdar/094`;

test.skip(!HOST, 'Needs the host that `npm run e2e` starts.');

let errors;
test.beforeEach(({ page }) => {
  errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
});
test.afterEach(() => expect(errors).toEqual([]));

/** Opens a surah. The page keeps its latest sound, and the verses that it has marked in turn. */
async function openSurah(page, number, speed = 1) {
  await page.addInitScript((speed) => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.sound = Object.assign(this, { playbackRate: speed });
      return play.call(this);
    };
    window.marked = [];
    new MutationObserver(() => {
      const mark = document.querySelector('[aria-label="Being recited"]');
      const verse = mark?.closest('[data-testid]').dataset.testid;
      if (verse && verse !== window.marked.at(-1)) window.marked.push(verse);
    }).observe(document, { childList: true, subtree: true });
  }, speed);
  await openApp(page, `/surah/${number}`);
  await expect(page.getByTestId(`verse-${number}:1`)).toBeVisible();
}

const mark = (page, verse) => page.getByTestId(`verse-${verse}`).getByLabel('Being recited');
const heardSeconds = (page) => page.evaluate(() => window.sound?.currentTime ?? 0);
const isSilent = (page) => page.evaluate(() => window.sound.paused);

test('a surah streams from the host, and the highlight follows it to the end', async ({ page }) => {
  await openSurah(page, 94, 2);
  const audio = page.waitForResponse(`${SURAH_94}.mp3`);
  await button(page, 'Play recitation').click();
  expect((await audio).status()).toBe(206);

  await expect(mark(page, '94:8')).toBeInViewport({ timeout: 60_000 });
  await expect(button(page, 'Play recitation')).toBeVisible();
  await expect(page.getByLabel('Being recited')).toHaveCount(0);
  expect(await page.evaluate(() => window.marked)).toEqual(
    [1, 2, 3, 4, 5, 6, 7, 8].map((ayah) => `verse-94:${ayah}`),
  );
  await expect(page.getByText('Audio unavailable')).toBeHidden();
});

test('play from a verse, pause, step and seek land on the timings', async ({ page, request }) => {
  const { starts, seconds } = await (await request.get(`${SURAH_94}.json`)).json();
  await openSurah(page, 94, 0.25);
  await page.getByTestId('verse-94:2').getByRole('button').click();
  await button(page, 'Play from here').click();
  await expect(page.getByText('Verse 2 of 8')).toBeVisible();
  expect(await heardSeconds(page)).toBeGreaterThan(starts[1]);

  await button(page, 'Pause recitation').click();
  await button(page, 'Next verse').click();
  await button(page, 'Next verse').click();
  await button(page, 'Previous verse').click();
  await expect(mark(page, '94:3')).toBeInViewport();
  expect(await heardSeconds(page)).toBeCloseTo(starts[2], 2);
  expect(await isSilent(page)).toBe(true);

  const slider = page.getByRole('slider', { name: 'Position in the surah' });
  const { width, height } = await slider.boundingBox();
  expect(height).toBeGreaterThanOrEqual(44);
  const share = (starts[6] + starts[7]) / 2 / seconds;
  await slider.click({ position: { x: 10 + (width - 20) * share, y: height / 2 } });
  await expect(mark(page, '94:7')).toBeInViewport();
  const { violations } = await new AxeBuilder({ page }).include('[role=group]').analyze();
  expect(violations.filter(({ impact }) => /serious|critical/.test(impact))).toEqual([]);

  await button(page, 'Play recitation').click();
  expect(await isSilent(page)).toBe(false);
  await button(page, 'Back').click();
  await expect.poll(() => isSilent(page)).toBe(true);
});

test('a bundled surah plays without the host, and seeks on a server without ranges', async ({
  page,
}) => {
  await page.route(`${HOST}/**`, (route) => route.abort());
  await page.route('**/assets/**/*.mp3', async (route) =>
    route.fulfill({ body: await (await route.fetch({ headers: {} })).body() }),
  );
  await openSurah(page, 112);
  await page.getByTestId('verse-112:3').getByRole('button').click();
  await button(page, 'Play from here').click();
  await expect(mark(page, '112:4')).toBeVisible();
  expect(await page.evaluate(() => window.marked)).toEqual(['verse-112:3', 'verse-112:4']);
});

for (const [fault, surah, pattern, answer] of [
  ['no host', 94, '**', (route) => route.abort()],
  ['a surah that the host lacks', 95, '**', (route) => route.continue()],
  ['a login page for the audio', 94, '**/*.mp3', (route) => route.fulfill({ body: '<html>' })],
]) {
  test(`with ${fault} the toast shows and reading goes on`, async ({ page }) => {
    await page.route(`${HOST}/${pattern}`, answer);
    await openSurah(page, surah);
    await button(page, 'Play recitation').click();
    await expect(page.getByRole('alert')).toHaveText('Audio unavailable');
    await expect(page.getByTestId(`verse-${surah}:1`)).toBeVisible();
    await expect(page.getByLabel('Being recited')).toHaveCount(0);
    await expect(button(page, 'Play recitation')).toBeEnabled();
  });
}
