import { buildPastMeal, buildPastSymptom } from '@/testing/signalFactories';

import { expect, test } from './harness/fixtures';

test('dairy is insufficient after 4 exposures and has a level after the 5th', async ({
  page,
  phone,
}) => {
  const dairyDays = [4, 8, 12, 16];
  const dairyFreeDays = [2, 6, 10, 14, 18];
  await phone.openApp({
    route: '/insights',
    now: '2027-01-11T08:00:00Z',
    records: {
      meals: [
        ...dairyDays.map((day) => buildPastMeal(day, 8)),
        ...dairyFreeDays.map((day) => buildPastMeal(day, 8, [])),
      ],
      symptoms: dairyDays.map((day) => buildPastSymptom(day, 14)),
    },
  });
  const dairyRow = page.getByRole('button', { name: /^Dairy \d+ exposures/ });
  await expect(dairyRow).toContainText(/4 exposures.*Not enough data.*1 more to go/);

  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('button', { name: /^Meal/ }).click();
  await page.getByRole('textbox', { name: 'Meal name' }).fill('Breakfast');
  await page.getByRole('checkbox', { name: 'Dairy' }).click();
  await page.getByRole('button', { name: 'Save meal' }).click();
  await expect(page.getByRole('button', { name: /^Breakfast/ })).toBeVisible();

  await phone.setClock('2027-01-11T14:00:00Z');
  await page.getByRole('button', { name: /^Symptom/ }).click();
  await page.getByRole('radio', { name: 'Fussiness' }).click();
  await page.getByRole('radio', { name: '3, Medium' }).click();
  await page.getByRole('button', { name: 'Save for Nora' }).click();
  await page.getByRole('tab', { name: 'Insights' }).click();

  await expect(dairyRow).toContainText(
    /5 exposures · 5\slinked.*High.*Clear pattern.*5 of 5.*0 of 5/,
  );
});
