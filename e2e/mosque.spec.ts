import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { button, openApp, PLACES, stored } from './support';

const NOW = '2027-01-06T10:00:00Z';
const NAMES = ['Fajr', 'Sunrise', 'Dhuhr', 'Asr', 'Maghrib', 'Isha'];

const open = (page, records = {}) => openApp(page, '/mosque', { now: NOW, ...records });
const field = (scope, name) => scope.getByRole('textbox', { name });
const find = (page) => button(page, 'Find the settings').click();

async function type(scope, texts) {
  for (const [index, text] of texts.entries()) await field(scope, NAMES[index]).fill(text);
}

test('a match shows before and after, applies on confirmation and can be undone later', async ({
  page,
}) => {
  await open(page, { place: PLACES.casablanca });
  await type(page, ['٦:٠٢', '07.33', '1241', '3h18', '5:41 pm', '7:00']);
  await find(page);

  await expect(page.getByTestId('found-settings')).toContainText('Morocco (Habous)');
  await expect(page.getByRole('row', { name: 'Dhuhr' }).getByRole('cell')).toHaveText([
    '12:38',
    '12:41',
    '12:41',
  ]);
  expect((await stored(page, 'calculation')).method).toBe('MWL');

  await button(page, 'Apply these settings').click();
  await expect.poll(async () => (await stored(page, 'calculation')).method).toBe('Morocco');

  await page.reload();
  await expect(field(page, 'Asr')).toHaveValue('3h18');
  await button(page, 'Undo').click();
  await expect.poll(async () => (await stored(page, 'calculation')).method).toBe('MWL');
  await expect(button(page, 'Undo')).toBeHidden();
});

test('bad input is named beside its field and nothing is lost', async ({ page }) => {
  await open(page);
  await find(page);
  await expect(page.getByText('Type at least one time.')).toBeVisible();

  await type(page, ['6:3', '8:75', '12:08']);
  await find(page);
  await expect(page.getByText('Type hours and minutes, like 5:42.')).toBeVisible();
  await expect(page.getByText('No clock shows this time.')).toBeVisible();

  await button(page, 'Remove this date').click();
  await expect(field(page, 'Dhuhr')).toHaveValue('');
  await button(page, 'Undo').click();
  await expect(field(page, 'Dhuhr')).toHaveValue('12:08');
});

for (const [message, texts] of [
  ['These times are an hour off', ['7:03', '9:05', '1:08', '2:51', '5:09', '7:05']],
  ['These look like congregation times', ['7:00', '', '1:00', '2:45', '4:13', '7:30']],
  ['No settings give these times', ['6:03', '8:05', '12:08', '1:51', '5:31', '6:05']],
]) {
  test(`"${message}" offers nothing to apply`, async ({ page }) => {
    await open(page);
    await type(page, texts);
    await find(page);
    await expect(page.getByText(message)).toBeVisible();
    await expect(button(page, 'Apply')).toBeHidden();
    await button(page, 'Edit the times').click();
    await expect(field(page, 'Maghrib')).toHaveValue(texts[4]);
  });
}

test('congregation times within reach are applied only past a warning', async ({ page }) => {
  await open(page);
  await type(page, ['6:30', '', '12:30', '2:15', '4:13', '6:30']);
  await find(page);
  await expect(page.getByRole('alert')).toContainText('These look like congregation times');
  await expect(button(page, 'Apply anyway')).toBeVisible();
});

test('two dates that no formula joins show the error that remains, accessibly', async ({
  page,
}) => {
  const faults = async () =>
    (await new AxeBuilder({ page }).analyze()).violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
  await open(page);
  await type(page, ['', '', '12:08']);
  await button(page, 'Add another date').click();
  await type(page.getByRole('group', { name: 'April 7, 2027' }), ['', '', '13:10']);
  expect(await faults()).toEqual([]);
  await find(page);
  await expect(page.getByText('Still off by up to 3 min')).toBeVisible();
  await expect(page.getByRole('table')).toHaveCount(2);
  expect(await faults()).toEqual([]);
});

test('without a place it asks for one', async ({ page }) => {
  await open(page, { place: null });
  await button(page, 'Set location').click();
  await expect(page).toHaveURL(/\/place/);
});
