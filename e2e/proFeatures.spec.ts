import { buildMeal } from '@/testing/factories';
import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';

import { expect, test } from './harness/fixtures';
import { chooseLabelPhoto } from './harness/labelPhoto';

const AFTER_TRIAL = '2027-01-27T15:00:00Z';

test('check 8: soy lecithin on a label photo is highlighted and becomes a tag', async ({
  page,
  phone,
}) => {
  await phone.openApp({ route: '/meal' });
  await page.getByRole('button', { name: /Scan label/ }).click();

  await chooseLabelPhoto(page, 'INGREDIENTS: Sugar, cocoa butter,\nsoy lecithin, vanilla.');

  await expect(page.getByTestId('label-match').first()).toContainText('soy', { timeout: 60_000 });
  await page.getByRole('button', { name: 'Add 1 tag' }).click();
  await expect(page.getByRole('checkbox', { name: 'Soy', exact: true })).toBeChecked();
});

test.describe('check 9: after the trial', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.openApp();
    await expect(page.getByText('14 days left')).toBeVisible();
    await phone.setClock(AFTER_TRIAL);
  });

  test('Scan opens the upgrade sheet', async ({ page }) => {
    await page.getByRole('button', { name: 'Meal', exact: true }).click();

    await page.getByRole('button', { name: /Scan label/ }).click();

    await expect(page.getByText('Scan labels with Pro')).toBeVisible();
  });

  test('Export opens the upgrade sheet', async ({ page }) => {
    await page.getByRole('tab', { name: 'Settings' }).click();

    await page.getByRole('button', { name: /^Export/ }).click();

    await expect(page.getByText('Share reports with Pro')).toBeVisible();
  });

  test('logging still works', async ({ page }) => {
    await page.getByRole('button', { name: 'Meal', exact: true }).click();
    await page.getByLabel('Meal name').fill('Pasta');

    await page.getByRole('button', { name: 'Save meal' }).click();

    await expect(page.getByRole('button', { name: /^Pasta/ })).toBeVisible();
  });
});

test('check 10: a 30-day PDF has the trigger table and the disclaimer', async ({ page, phone }) => {
  const meals = [buildMeal({ triggerIds: [BUILT_IN_TRIGGER_BY_CODE.dairy.id] })];
  await phone.openApp({ route: '/export', plan: 'pro', records: { meals } });
  await page.getByRole('radio', { name: '30 days' }).click();

  await page.getByRole('button', { name: 'Share PDF' }).click();

  const { content } = await phone.waitForSharedDocument();
  await page.setContent(content);
  await expect(page.getByRole('row', { name: /^Dairy 1 0 Not enough data/ })).toBeVisible();
  await expect(page.getByText('Milktrail is not a diagnostic tool')).toBeVisible();
});
