import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { button, openApp, openTab, stored } from './support';

const radio = (page, name) => page.getByRole('radio', { name });
const stepName = (page) => page.getByTestId('step-name');
const sessions = (page) => stored(page, 'practiceSessions');

/** Taps Next until the step of that name, and returns the counter and name of each step passed. */
async function nextUntil(page, name, next = 'Next') {
  const passed = [];
  for (let taps = 0; taps < 150; taps++) {
    const [current] = await stepName(page).allInnerTexts();
    if (current === name) return passed;
    passed.push(`${await page.getByTestId('counter').innerText()}: ${current}`);
    await button(page, next).click();
  }
  throw new Error(`Never reached ${name}`);
}

/** Runs sound and waits 16 times faster, and counts the clips that play to their end. */
const speedUp = (page) =>
  page.addInitScript(() => {
    const { play, pause } = HTMLMediaElement.prototype;
    const { setTimeout } = window;
    window.heard = new Set();
    HTMLMediaElement.prototype.play = function () {
      this.playbackRate = 16;
      return play.call(this);
    };
    HTMLMediaElement.prototype.pause = function () {
      if (this.ended) window.heard.add(this);
      pause.call(this);
    };
    window.setTimeout = (run, ms = 0, ...args) => setTimeout(run, ms / 16, ...args);
  });

const countWarnings = (page) =>
  page.addInitScript(() => {
    const toasts = new Set();
    window.warnings = () => toasts.size;
    new MutationObserver(() => {
      for (const toast of document.querySelectorAll('[role=alert]')) {
        if (toast.textContent === 'Audio unavailable') toasts.add(toast);
      }
    }).observe(document, { childList: true, subtree: true });
  });

test('acceptance 7: Maghrib in Practice mode runs to its summary and is saved once', async ({
  page,
}) => {
  await openApp(page, '/pray');
  await radio(page, 'Maghrib').click();
  await radio(page, 'Practice').click();
  await button(page, /Start$/).click();
  await expect(stepName(page)).toHaveText('Intention');

  const passed = await nextUntil(page, 'Tasleem to the left');
  expect(passed.filter((step) => step.endsWith('Tashahhud'))).toEqual([
    'Rakʿah 2 / 3: Tashahhud',
    'Rakʿah 3 / 3: Tashahhud',
  ]);
  await button(page, 'Next').click();

  await expect(page.getByText('Prayer complete')).toBeVisible();
  await button(page, 'Done').click();
  await expect(radio(page, 'Maghrib')).toBeChecked();
  expect(await sessions(page)).toEqual([
    {
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      templateId: 'maghrib',
      mode: 'practice',
      startedAt: expect.any(Number),
      completedAt: expect.any(Number),
      stepsDone: passed.length + 1,
    },
  ]);
});

test('acceptance 10: in Russian the labels and meanings change, and the Arabic does not', async ({
  page,
}) => {
  await openApp(page, '/pray');
  await radio(page, 'Practice').click();
  await button(page, /Start$/).click();
  await button(page, 'Next').click();
  await expect(page.getByText('Allah is the Greatest.')).toBeVisible();
  const arabic = await page.getByTestId('arabic').innerText();
  expect(arabic).toBe('اللَّهُ أَكْبَرُ');
  await button(page, 'Close').click();

  await openTab(page, 'Settings');
  await button(page, 'Language').click();
  await radio(page, 'Русский').click();
  await openTab(page, 'Намаз');
  await expect(radio(page, 'Тренировка')).toBeChecked();
  await button(page, /Начать$/).click();
  await button(page, 'Далее').click();

  await expect(stepName(page)).toHaveText('Вступительный такбир');
  await expect(page.getByText('Аллах превелик.')).toBeVisible();
  await expect(page.getByText('Аллаху акбар')).toBeVisible();
  await expect(page.getByTestId('arabic')).toHaveText(arabic);
  await expect(page.getByTestId('arabic')).toHaveCSS('direction', 'rtl');
});

for (const { title, failing, heard, warnings } of [
  // Each rakʿah has 28 recorded sayings; the opening, the rise and the last sitting add nine.
  { title: 'with its audio', failing: false, heard: 65, warnings: 0 },
  { title: 'when audio fails', failing: true, heard: 0, warnings: 1 },
]) {
  test(`a Guided Fajr runs to its end ${title}`, async ({ page }) => {
    test.slow();
    await speedUp(page);
    await countWarnings(page);
    if (failing) await page.route('**/*.mp3', (route) => route.abort());
    await openApp(page, '/pray?prayer=fajr');
    await button(page, /Start$/).click();

    await expect(page.getByText('Prayer complete')).toBeVisible({ timeout: 200_000 });
    expect(await page.evaluate(() => [window.heard.size, window.warnings()])).toEqual([
      heard,
      warnings,
    ]);
    expect(await sessions(page)).toMatchObject([
      { templateId: 'fajr', mode: 'guided', completedAt: expect.any(Number) },
    ]);
  });
}

test('a prayer left early is saved unfinished, and the library shows its date', async ({
  page,
}) => {
  await openApp(page, '/practice', { now: '2027-06-01T23:30:00Z' });
  await button(page, 'Asr').click();
  await expect(stepName(page)).toHaveText('Intention');
  await nextUntil(page, 'Seeking refuge');
  await page.goBack();

  await expect(button(page, 'Asr')).toContainText('Last practised: June 2, 2027');
  await expect(button(page, 'Fajr')).toContainText('Not practised yet');
  const saved = await sessions(page);
  expect(saved).toMatchObject([{ templateId: 'asr', mode: 'practice', stepsDone: 3 }]);
  expect(saved[0]).not.toHaveProperty('completedAt');
});

test('the menu shows the disclaimer and adds sujood sahw once', async ({ page }) => {
  await openApp(page, '/player?prayer=witr1&mode=practice');
  await button(page, 'Menu').click();
  await expect(page.getByText('check with a local scholar')).toBeVisible();
  await button(page, 'Add sujood sahw').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Menu').click();
  await expect(page.getByText('already added')).toBeVisible();
  await expect(button(page, 'Add sujood sahw')).toBeDisabled();
  await page.keyboard.press('Escape');

  const passed = await nextUntil(page, 'Tasleem to the right');
  expect(passed.slice(-8).map((step) => step.replace('Rakʿah 1 / 1: ', ''))).toEqual([
    'Salawat',
    'Takbir: prostrate',
    'First sujood sahw',
    'Takbir: sit up',
    'Sitting between prostrations',
    'Takbir: prostrate',
    'Second sujood sahw',
    'Takbir: sit up',
  ]);
});

test('a row of Today presets the hub, each time', async ({ page }) => {
  await openApp(page, '/pray');
  for (let visit = 0; visit < 2; visit++) {
    await radio(page, 'Shafʿ').click();
    await radio(page, 'Practice').click();
    await openTab(page, 'Today');
    await page.getByTestId('row-asr').getByRole('button').first().click();
    await expect(radio(page, 'Asr')).toBeChecked();
    await expect(radio(page, 'Guided')).toBeChecked();
  }
});

test('the preparations come first, and the current ayah is marked', async ({ page }) => {
  await openApp(page, '/pray?prayer=isha');
  await radio(page, 'Practice').click();
  for (const toggle of await page.getByRole('switch').all()) await toggle.click();
  await button(page, /Start$/).click();
  await expect(stepName(page)).toHaveText('Intention for wudu');
  await nextUntil(page, 'Face the Qibla');
  await expect(page.getByText(/119°/).first()).toBeVisible();
  await button(page, 'Next').click();
  await expect(stepName(page)).toHaveText('Iqama');

  await nextUntil(page, 'Al-Fatihah');
  await button(page, 'Next').click();
  await expect(page.getByText('Aloud', { exact: true })).toBeVisible();
  await expect(page.getByText('Lord of the worlds')).toBeVisible();
  const ayah = await page.getByTestId('arabic').innerText();
  await expect(page.locator('[aria-current=true]')).toContainText(ayah);
  await expect(page.locator('[dir=rtl]:visible')).toHaveCount(7);
});

test('the wudu tutorial goes through its steps and saves no prayer', async ({ page }) => {
  await openApp(page, '/pray');
  await button(page, 'Wudu tutorial').click();
  await expect(stepName(page)).toHaveText('Intention for wudu');
  expect(await nextUntil(page, 'Shahada')).toHaveLength(12);
  await button(page, 'Wash the hands').click();
  await expect(page.getByTestId('counter')).toHaveText('Step 3 / 13');
  await expect(button(page, 'Wash the hands')).toContainText('3×');
  await button(page, 'Shahada').click();
  await button(page, 'Next').click();
  await expect(page.getByText('Wudu complete')).toBeVisible();
  expect(await sessions(page)).toBeUndefined();
});

test('a bad link to the player gets a message', async ({ page }) => {
  await openApp(page, '/player?prayer=fajr&surah=999');
  await expect(page.getByText('an option that the app does not have')).toBeVisible();
  expect(await sessions(page)).toBeUndefined();
});

test('a small phone shows the drawing, the Arabic and the controls together', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/player?prayer=witr1&mode=practice&surah=103&qunut=true', {
    preferences: { language: 'ru' },
  });
  await button(page, 'Далее').click();
  while (await stepName(page).count()) {
    for (const part of [
      page.getByRole('img', { name: 'Рисунок' }),
      page.getByTestId('arabic').first(),
      button(page, 'Далее'),
    ]) {
      await expect(part).toBeInViewport({ ratio: 0.99 });
    }
    await button(page, 'Далее').click();
  }
  await expect(page.getByText('Намаз завершён')).toBeVisible();
});

test('Guided scrolls through words that do not fit', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.route('**/*.mp3', (route) => route.abort());
  await openApp(page, '/player?prayer=fajr&iqama=true', { now: '2027-01-06T06:00:00Z' });
  const lastLine = page.getByText('Lā ilāha illallāh', { exact: true });
  await expect(page.getByText('Text only')).toBeVisible();
  await expect(lastLine).not.toBeInViewport();
  await page.clock.runFor(17_000);
  await expect(lastLine).toBeInViewport();
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on the prayer screens (${colorScheme})`, async ({ page }) => {
    const check = async () => {
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze();
      expect(violations).toEqual([]);
    };
    await page.emulateMedia({ colorScheme });
    await openApp(page, '/pray?prayer=witr3');
    await radio(page, 'Practice').click();
    await check();
    await button(page, /Start$/).click();
    await expect(stepName(page)).toHaveText('Intention');
    await nextUntil(page, 'Al-Fatihah');
    await check();
    await page.goto('/wudu');
    await expect(stepName(page)).toBeVisible();
    await check();
  });
}
