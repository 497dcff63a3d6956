import { addDays } from '@/domain/calendar';
import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import { buildBaby, buildMeal, buildSymptom, buildTrigger } from '@/testing/factories';

import { expect, test } from './harness/fixtures';
import { chooseLabelPhoto } from './harness/labelPhoto';

const AFTER_TRIAL = '2027-01-27T15:00:00Z';

/** US Letter inside the report's margins, in CSS pixels. */
const PRINTABLE_AREA = { width: 720, height: 960 };

test('soy lecithin on a label photo is highlighted and becomes a tag', async ({ page, phone }) => {
  await phone.openApp({ route: '/meal' });
  await page.getByRole('button', { name: /Scan label/ }).click();

  await chooseLabelPhoto(page, 'INGREDIENTS: Sugar, cocoa butter,\nsoy lecithin, vanilla.');

  await expect(page.getByTestId('label-match').first()).toContainText('soy', { timeout: 60_000 });
  await page.getByRole('button', { name: 'Add 1 tag' }).click();
  await expect(page.getByRole('checkbox', { name: 'Soy', exact: true })).toBeChecked();
});

test.describe('after the trial', () => {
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

test('a 30-day PDF has the trigger table and the disclaimer', async ({ page, phone }) => {
  const meals = [buildMeal({ triggerIds: [BUILT_IN_TRIGGER_BY_CODE.dairy.id] })];
  await phone.openApp({ route: '/export', plan: 'pro', records: { meals } });
  await page.getByRole('radio', { name: '30 days' }).click();

  await page.getByRole('button', { name: 'Share PDF' }).click();

  const { content } = await phone.waitForSharedDocument();
  await page.setContent(content);
  await expect(page.getByRole('row', { name: /^Dairy 1 0 Not enough data/ })).toBeVisible();
  await expect(page.getByText('Milktrail is not a diagnostic tool')).toBeVisible();
});

test('the PDF’s summary fits one page with 25 confounded triggers of long names', async ({
  page,
  phone,
}) => {
  const triggers = Array.from({ length: 25 }, (_, index) =>
    buildTrigger({ name: `Cruciferous vegetables, raw ${index}` }),
  );
  const dates = Array.from({ length: 40 }, (_, index) => addDays('2027-01-11', -index));
  const isExposureDay = (index) => index % 4 === 0;
  const meals = dates.map((date, index) =>
    buildMeal({
      eatenAt: `${date}T08:00:00.000Z`,
      triggerIds: isExposureDay(index) ? triggers.map(({ id }) => id) : [],
    }),
  );
  const symptoms = dates
    .filter((_, index) => isExposureDay(index))
    .flatMap((date) =>
      ['blood_in_stool', 'vomiting'].map((type) =>
        buildSymptom({ type, severity: 5, startedAt: `${date}T14:00:00.000Z` }),
      ),
    );
  const babies = [buildBaby({ name: 'Zoë Alexandria Josephine Montgomery-Diaz' })];
  await phone.openApp({
    route: '/export',
    plan: 'pro',
    records: { babies, triggers, meals, symptoms },
  });

  await page.getByRole('button', { name: 'Share PDF' }).click();

  await page.setContent((await phone.waitForSharedDocument()).content);
  await page.setViewportSize(PRINTABLE_AREA);
  await expect(page.getByText('continues on the next page')).toBeInViewport({ ratio: 1 });
});
