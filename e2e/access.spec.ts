import { expect, test } from '@playwright/test';

import { openTour } from './access/inspect';
import { TOURS } from './access/scenes';
import { button, openApp, openTab } from './support';

const originsOf = (...urls) => urls.filter(Boolean).map((url) => new URL(url).origin);

test.use({ viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });

for (const [name, { scenes, locale = 'en-GB', permissions, ...tour }] of Object.entries(TOURS)) {
  test.describe(() => {
    test.use({ locale, permissions });

    test(`${name}: usable in each language, theme and text size, and private`, async ({
      page,
      baseURL,
    }) => {
      test.slow();
      page.setDefaultTimeout(15_000);
      const ownHosts = originsOf(baseURL, process.env.E2E_RECITATION_HOST);
      const faultsOf = await openTour(page, tour, ownHosts);
      for (const [scene, steps] of Object.entries(scenes)) {
        expect.soft(await faultsOf(steps), scene).toEqual([]);
      }
    });
  });
}

test('the sweep finds a planted fault of each kind', async ({ page, baseURL }) => {
  // Told that the app's own origin is a stranger's, it must report the app's own requests.
  const faultsOf = await openTour(page, { path: '/settings/downloads' }, []);
  const plant = () =>
    button(page, 'Open the Quran').evaluate((control) => {
      const ONE_LINE = 'white-space: nowrap; overflow: hidden; text-overflow: ellipsis';
      control.insertAdjacentHTML(
        'afterend',
        `<div role="button" style="width: 44px; height: 43px">Small</div>
        <div role="button" style="width: 44px; height: 44px"></div>
        <div tabindex="0" style="cursor: pointer">Roleless</div>
        <div style="width: 40px; ${ONE_LINE}">Truncated</div>
        <div style="width: 60px; height: 20px; overflow: hidden">Two cut lines</div>
        <div style="height: 8px"><div>Spilling</div></div>
        <div style="width: 40px; overflow-wrap: anywhere">Unbroken</div>
        <div style="width: 100px; font-size: 1rem; overflow-wrap: anywhere">Enlarged</div>
        <div>Under</div><div style="margin-top: -30px">Over</div>
        <input aria-label="Labelled" placeholder="Placeholder" style="width: 44px; height: 44px">
        <div style="height: 20px; overflow: auto"><div style="height: 99px">Slit</div></div>
        <div role="switch" style="width: 99px; height: 99px; font-size: 9px">Stateless</div>
        <div id="dark" style="color: #333">Night</div><div id="light" style="color: #ccc">Day</div>`,
      );
      control.animate({ rotate: ['0deg', '0.01deg'] }, { duration: 999, iterations: Infinity });
    });
  const faults = (await faultsOf([plant])).join('\n');
  for (const fault of [
    'under 44 points: Small',
    'no name',
    'no role: Roleless',
    'too wide: Truncated',
    'cut: Two cut lines',
    'too tall: Spilling',
    'en at 100%: broken: Unbroken',
    'en at 200%: broken: Enlarged',
    'overlap: Under | Over',
    'cut: Placeholder',
    'no room to scroll: Slit',
    'aria-required-attr',
    'dark color-contrast: <div id="dark"',
    'light color-contrast: <div id="light"',
    'ru at 100%: English: labelled',
    'it at 100%: English: truncated',
    'reduced motion: moves',
    `request: ${baseURL}`,
  ]) {
    expect.soft(faults).toContain(fault);
  }
});

for (const [reducedMotion, rises] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`with motion set to ${reducedMotion}, a sheet ${rises ? 'rises' : 'appears'}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page, '/settings', { now: '2027-01-06T10:30Z' });
    await expect(button(page, 'Language')).toBeVisible();
    await page.clock.pauseAt('2027-01-06T10:35Z');
    await button(page, 'Language').click();
    const top = async (ms) => {
      await page.clock.runFor(ms);
      return (await page.getByRole('radio', { name: 'English' }).boundingBox()).y;
    };
    expect((await top(50)) > (await top(1000))).toBe(rises);
  });
}

test('the keyboard never reaches a covered tab or page', async ({ page }) => {
  async function expectNoCoveredStop() {
    for (let stop = 0; stop < 25; stop++) {
      await page.keyboard.press('Tab');
      await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
    }
  }
  await openApp(page);
  await openTab(page, 'Learn');
  await expectNoCoveredStop();
  await button(page, 'Practice library').click();
  await expectNoCoveredStop();
});
