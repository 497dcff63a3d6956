import type { Page } from '@playwright/test';

import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import {
  buildFavorite,
  buildFood,
  buildMeal,
  buildMilkBatch,
  buildSymptom,
} from '@/testing/factories';

import { expect, test } from './harness/fixtures';

const { dairy, gluten } = BUILT_IN_TRIGGER_BY_CODE;
const pasta = buildFood({ name: 'Pasta', triggerIds: [gluten.id, dairy.id] });

async function fillPastaMeal(page: Page) {
  await page.getByRole('button', { name: 'Meal', exact: true }).click();
  await page.getByRole('textbox', { name: 'Meal name' }).pressSequentially('Pasta');
  await expect(page.getByRole('checkbox', { name: 'Gluten' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Dairy' }).click();
}

test('a tagged meal appears on Today and in a History search', async ({ page, phone }) => {
  const account = await phone.openApp({ records: { meals: [buildMeal({ name: 'Soup' })] } });
  await fillPastaMeal(page);

  await page.getByRole('button', { name: 'Save meal' }).click();

  await expect(page.getByRole('button', { name: /Pasta.*Gluten.*Dairy/ })).toBeVisible();
  await expect
    .poll(() => account.fetchRecords('meals'))
    .toMatchObject([{ name: 'Soup' }, { name: 'Pasta', foods: [pasta] }]);

  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByLabel('Search', { exact: true }).fill('pasta');

  await expect(page.getByRole('button', { name: /Soup/ })).toBeHidden();
  await expect(page.getByRole('button', { name: /Pasta.*Gluten.*Dairy/ })).toBeVisible();
});

test('a favorite logs the same foods at the current time', async ({ page, phone }) => {
  const account = await phone.openApp({ now: '2027-01-12T08:00:00Z' });
  await fillPastaMeal(page);
  await page.getByRole('button', { name: 'Save as favorite' }).click();
  await expect(page.getByRole('button', { name: 'In favorites' })).toBeVisible();
  await page.getByRole('button', { name: 'Save meal' }).click();
  await expect(page.getByText('Meal saved')).toBeVisible();
  await phone.setClock('2027-01-12T13:00:00Z');

  await page.getByRole('button', { name: 'Log Pasta now' }).dblclick();

  await expect(page.getByRole('button', { name: /Pasta.*1:00.*Gluten.*Dairy/ })).toBeVisible();
  await expect
    .poll(() => account.fetchRecords('meals'))
    .toMatchObject([
      { foods: [pasta] },
      { foods: [pasta], eatenAt: expect.stringContaining('2027-01-12T13:00') },
    ]);
});

test('moving a favorite from 22:00 to 13:00 updates signals and the 17:00 batch', async ({
  page,
  phone,
}) => {
  const latte = buildFood({ name: 'Latte', triggerIds: [dairy.id] });
  await phone.openApp({
    now: '2027-01-11T22:00:00Z',
    records: {
      favorites: [buildFavorite({ name: 'Latte', foods: [latte] })],
      milkBatches: [buildMilkBatch({ expressedAt: '2027-01-11T17:00:00.000Z' })],
      symptoms: [buildSymptom({ startedAt: '2027-01-11T19:00:00.000Z' })],
    },
  });
  await page.getByRole('button', { name: 'Log Latte now' }).click();
  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(page.getByRole('button', { name: /Dairy.*0\slinked/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Today' }).click();

  await page.getByRole('button', { name: /Latte.*Dairy/ }).click();
  await page.getByRole('button', { name: /^Time/ }).click();
  await phone.fillPicker('13:00');
  await page.getByRole('button', { name: 'Save meal' }).click();

  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(page.getByRole('button', { name: /Dairy.*1\slinked/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Milk stash/ }).click();
  await expect(page.getByRole('button', { name: /100 ml.*Dairy/ })).toBeVisible();
});
