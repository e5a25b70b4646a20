import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { choosing } from '../tests/support/reminderChoices';
import { button, openApp, stored } from './support';

// In London by the Muslim World League's method, Fajr on 7 January 2027 is at FAJR.
const EVENING = '2027-01-06T20:00:00Z';
const FAJR = '06:03';
const FAJR_AT = Date.parse(`2027-01-07T${FAJR}:00Z`);
const OPEN_PAGE_ONLY = 'reminders ring only while this page is open';
const SETTINGS = '/settings/reminders';

const bell = (page) => page.getByRole('switch', { name: 'Fajr reminder' });
const pending = (page) => page.getByTestId('pending-reminder');
const shown = (page) => page.evaluate(() => window.shown.map(({ title }) => title));
const scheduledIds = async (page) => (await stored(page, 'reminders'))?.fajr.scheduledIds;
const secondsBeforeFajr = (seconds) => new Date(FAJR_AT - seconds * 1000).toISOString();

test.describe('with permission', () => {
  test.use({ permissions: ['notifications'] });

  // The browser's own notifications, kept where a test can see and click them.
  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      window.shown = [];
      window.Notification = class extends Notification {
        constructor(...details) {
          super(...details);
          window.shown.push(this);
        }
      };
    }),
  );

  test('acceptance 5: enabling Fajr leaves a reminder pending at the next Fajr', async ({
    page,
  }) => {
    await openApp(page, '/', { now: EVENING });
    await expect(bell(page)).not.toBeChecked();
    await bell(page).click();
    await expect(bell(page)).toBeChecked();
    await expect(page.getByText(OPEN_PAGE_ONLY)).toBeVisible();
    await expect.poll(() => scheduledIds(page)).toHaveLength(7);

    await page.goto(SETTINGS);
    await expect(pending(page).first()).toContainText(new RegExp(`Fajr.*Jan 7.*${FAJR}`));
    await page.clock.pauseAt(FAJR_AT - 1000);
    expect(await shown(page)).toEqual([]);
    await page.clock.runFor(1000);
    expect(await shown(page)).toEqual(['Time for Fajr']);
  });

  test('a click on the reminder leads to Today and the whole adhan', async ({ page }) => {
    await openApp(page, SETTINGS, {
      now: secondsBeforeFajr(90),
      reminders: choosing({ fajr: {} }),
    });
    await expect(pending(page)).toHaveCount(5);
    const hasAdhan = await button(page, 'Play: Adhan').isVisible();
    await page.clock.fastForward(90_000);
    await expect(page.getByRole('alert').filter({ hasText: 'Time for Fajr' })).toBeVisible();
    await page.evaluate(() => window.shown[0].dispatchEvent(new Event('click')));
    await expect(bell(page)).toBeVisible();
    await expect(button(page, 'Play the whole adhan')).toHaveCount(hasAdhan ? 1 : 0);
  });

  test('a reminder missed while the computer slept does not ring late', async ({ page }) => {
    await openApp(page, SETTINGS, {
      now: secondsBeforeFajr(600),
      reminders: choosing({ fajr: {} }),
    });
    await expect(pending(page).first()).toContainText('Jan 7');
    await page.clock.fastForward('01:00:00');
    await expect(pending(page).first()).toContainText('Jan 8');
    expect(await shown(page)).toEqual([]);
  });

  test('minutes before move the reminder and make it beep', async ({ page }) => {
    await openApp(page, SETTINGS, { now: EVENING });
    await expect(page.getByText('Nothing is pending')).toBeVisible();
    await expect(page.getByText(OPEN_PAGE_ONLY)).toBeVisible();
    await page.getByRole('switch', { name: 'Fajr' }).click();
    await button(page, 'Increase: Minutes before').click({ clickCount: 2 });
    await expect(pending(page).first()).toHaveText(/Fajr.*2 minutes before.*Beep.*06:01/);
    await button(page, 'Show all (7)').click();
    await expect(pending(page)).toHaveCount(7);
    await page.getByRole('switch', { name: 'Fajr' }).click();
    await expect(pending(page)).toHaveCount(0);
  });

  test('a preview plays, and axe finds nothing with every control shown', async ({ page }) => {
    await openApp(page, SETTINGS, { reminders: choosing({ fajr: {}, maghrib: { offsetMin: 5 } }) });
    await expect(pending(page)).toHaveCount(5);
    expect(
      (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
    ).toEqual([]);
    await Promise.all([page.waitForRequest(/beep/), button(page, 'Play: Beep').click()]);
    await expect(button(page, 'Play: Beep')).toBeVisible();
    await expect(page.getByText('Audio unavailable')).toHaveCount(0);
  });

  test('the test reminder rings, also after a change of settings', async ({ page }) => {
    await openApp(page, SETTINGS, { now: EVENING });
    await button(page, 'Send a test reminder').click();
    await page.getByRole('switch', { name: 'Asr' }).click();
    await expect(pending(page).last()).toContainText('Asr');
    await page.clock.fastForward(10_000);
    await expect.poll(() => shown(page)).toEqual(['Test reminder']);
    await expect(pending(page).first()).toContainText('Asr');
  });
});

test('acceptance 6: without permission a bell shows the banner and stays off', async ({ page }) => {
  await page.context().grantPermissions([]);
  await openApp(page, '/', { now: EVENING });
  const banner = page.getByRole('alert').filter({ hasText: 'Notifications are off' });
  await expect(bell(page)).toBeVisible();
  await expect(banner).toHaveCount(0);
  await bell(page).click();
  await expect(banner).toBeVisible();
  await expect(bell(page)).not.toBeChecked();
  expect(await stored(page, 'reminders')).toBeUndefined();
});

test('a browser without notifications still rings in the page', async ({ page }) => {
  await page.addInitScript(() => delete window.Notification);
  await openApp(page, SETTINGS, { now: secondsBeforeFajr(90) });
  await page.getByRole('switch', { name: 'Fajr' }).click();
  await expect(pending(page).first()).toContainText('Jan 7');
  await page.clock.fastForward(90_000);
  await expect(page.getByRole('alert').filter({ hasText: 'Time for Fajr' })).toBeVisible();
});
