import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { PALETTES } from '../../constants/palette';
import { LANGUAGES } from '../../src/core/domain/language';
import { openApp } from '../support';
import { englishLeft, stringsOf, wordsOn } from './english';
import { layoutFaults } from './layoutFaults';

/** The widest word that must stay whole at each text size. At 200%, a card's line holds no more. */
const WHOLE_WORDS = { '100%': Infinity, '200%': 240 };
const LOOKS = 3;
const TALLEST = 4000;

const ROBOTO = [
  require.resolve('@fontsource-variable/roboto/files/roboto-cyrillic-wght-normal.woff2'),
  require.resolve('@fontsource-variable/roboto/files/roboto-latin-ext-wght-normal.woff2'),
  require.resolve('@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2'),
].map((file) => readFileSync(file, 'base64'));

/** Android's typeface in place of the computer's, so that a label fits everywhere or nowhere. */
function setInRoboto(files) {
  for (const file of files) {
    const bytes = Uint8Array.from(atob(file), (character) => character.charCodeAt(0));
    document.fonts.add(new FontFace('Pinned', bytes, { weight: '100 900' }));
  }
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('[dir]:not([style*=font-family]) { font-family: Pinned, Arial !important }');
  document.adoptedStyleSheets = [sheet];
}

const runAxe = (page, options) =>
  page.evaluate(async (options) => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], ...options });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  }, options);

/** A theme changes only colours, so the other rules run once. */
async function axeFaults(page) {
  const faults = await runAxe(page, { rules: { 'color-contrast': { enabled: false } } });
  // Axe can't tell the contrast of what is scrolled out of view.
  const size = page.viewportSize();
  const unseen = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div')].map((it) => it.scrollHeight - it.clientHeight),
    ),
  );
  await page.setViewportSize({ ...size, height: Math.min(size.height + unseen, TALLEST) });
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // The installed clock's frames can pass before the browser has told the app.
    const [red, green, blue] = Buffer.from(PALETTES[colorScheme].page.slice(1), 'hex');
    await expect(page.locator('body')).toHaveCSS(
      'background-color',
      `rgb(${red}, ${green}, ${blue})`,
    );
    await framesPass(page);
    const found = await runAxe(page, { runOnly: ['color-contrast'] });
    faults.push(...found.map((fault) => `${colorScheme} ${fault}`));
  }
  await page.setViewportSize(size);
  return faults;
}

const framesPass = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });

/** The app follows the device's language, which it reads again on each return to the foreground. */
const switchTo = (page, language, textSize) =>
  page.evaluate(
    async ([language, textSize]) => {
      const { style } = document.documentElement;
      const [, region] = navigator.language.split('-');
      const value = [`${language}-${region}`];
      Object.defineProperty(navigator, 'languages', { value, configurable: true });
      style.fontSize = textSize;
      document.dispatchEvent(new Event('visibilitychange'));
      while (document.documentElement.lang !== language) await new Promise(requestAnimationFrame);
    },
    [language, textSize],
  );

const movingParts = () =>
  document
    .getAnimations()
    .filter(({ effect }) => !effect.target.closest('[role=progressbar]'))
    .map(({ effect }) => `moves: ${effect.target.textContent.slice(0, 60)}`);

/** Opens a tour, and gives the function that takes a scene's steps and lists the scene's faults. */
export async function openTour(page, { path, script, records = {} }, ownHosts) {
  const strangers = new Set();
  const loading = new Set();
  page.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    if (protocol !== 'data:' && !ownHosts.includes(origin)) strangers.add(`request: ${origin}`);
    if (request.resourceType() !== 'media') loading.add(request);
  });
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (it) => loading.delete(it));

  async function settle() {
    await framesPass(page);
    while (loading.size) {
      while (loading.size) await page.waitForTimeout(10);
      await framesPass(page);
    }
  }

  /** A fault counts once it stays, since a list places its rows a few frames after it draws them. */
  async function lasting(find) {
    for (let look = 1; ; look++) {
      await settle();
      const faults = await find();
      if (!faults.length || look === LOOKS) return faults;
      await page.waitForTimeout(100 * look);
    }
  }

  await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
  await page.addInitScript(setInRoboto, ROBOTO);
  if (script) await page.addInitScript(script);
  await openApp(page, path, {
    now: '2027-01-06T10:30Z',
    ...records,
    preferences: { language: null, ...records.preferences },
  });

  return async function faultsOf(steps) {
    const faults = [];
    const note = (where, found) => faults.push(...found.map((fault) => `${where}: ${fault}`));
    for (const step of steps) if (!step.again) await step(page);

    let english;
    for (const [textSize, widestWord] of Object.entries(WHOLE_WORDS)) {
      for (const language of LANGUAGES) {
        await switchTo(page, language, textSize);
        for (const step of steps) await step.again?.(page, stringsOf(language));
        const where = `${language} at ${textSize}`;
        note(where, await lasting(() => page.evaluate(layoutFaults, widestWord)));
        if (textSize !== '100%') continue;

        if (language === 'en') {
          english = await wordsOn(page);
          note('reduced motion', await page.evaluate(movingParts));
          note('axe', await axeFaults(page));
        } else {
          note(
            where,
            await lasting(async () => englishLeft(await wordsOn(page), english, language)),
          );
        }
      }
    }
    await switchTo(page, 'en', '100%');
    await settle();
    return [...faults, ...strangers];
  };
}
