import { buildMeal } from '@/testing/factories';
import { buildOatPorridgeRecords, buildTriggers } from '@/testing/triggerFactories';

import { expect, test } from './harness/fixtures';

async function startTrigger(page, name) {
  await page.getByRole('button', { name: 'New trigger' }).click();
  await page.getByRole('textbox', { name: 'Trigger name' }).fill(name);
}

async function fetchMealTags(account) {
  const meals = await account.fetchRecords('meals');
  return meals.flatMap(({ foods }) => foods[0].triggerIds);
}

test('a fourth custom trigger on the free plan opens the upgrade sheet', async ({
  page,
  phone,
}) => {
  const records = { triggers: buildTriggers(['Oats', 'Rice']) };
  await phone.openApp({ route: '/settings', plan: 'free', records });
  await page.getByRole('button', { name: /^Custom triggers/ }).click();
  await startTrigger(page, 'Kiwi');
  await page.getByRole('button', { name: 'Save trigger' }).click();
  await expect(page.getByText('3 of 3 on the free plan')).toBeVisible();

  await page.getByRole('button', { name: 'New trigger' }).click();

  await expect(page.getByRole('heading', { name: 'Track more triggers with Pro' })).toBeVisible();
});

test('creating Oats offline shows the signal of past porridges, then syncs', async ({
  page,
  phone,
}) => {
  const account = await phone.openApp({ route: '/insights', records: buildOatPorridgeRecords() });
  const newTriggerButton = page.getByRole('button', { name: /^Suspect another food/ });
  await expect(newTriggerButton).toBeVisible();
  await phone.goOffline();
  await newTriggerButton.click();
  await page.getByRole('textbox', { name: 'Trigger name' }).fill('Oats');
  await expect(page.getByRole('checkbox', { name: /Oat porridge 30/ })).toBeChecked();

  await page.getByRole('button', { name: 'Save and tag 30 foods' }).click();

  await expect(page.getByRole('button', { name: /Oats.*High/ })).toContainText('Clear pattern');
  await phone.goOnline();
  await expect.poll(() => fetchMealTags(account)).toHaveLength(30);
});

test('two offline phones that create the same name end with one trigger and every tag', async ({
  page,
  phone,
  secondPhone,
}) => {
  const meals = [buildMeal({ name: 'Oat bar' }), buildMeal({ name: 'Granola' })];
  const account = await phone.openApp({ route: '/triggers', records: { meals } });
  await secondPhone.openApp({ route: '/triggers', account });
  const secondPage = secondPhone.page;
  await startTrigger(page, 'Oats');
  await startTrigger(secondPage, 'OATS ');
  await phone.goOffline();
  await secondPhone.goOffline();
  await page.getByRole('button', { name: 'Save and tag 1 food' }).click();
  await secondPage.getByRole('checkbox', { name: /Oat bar/ }).click();
  await secondPage.getByRole('button', { name: 'Add keywords' }).click();
  await secondPage.getByRole('textbox', { name: 'New keywords' }).fill('granola,');
  await secondPage.getByRole('button', { name: 'Save and tag 1 food' }).click();

  await phone.goOnline();
  await secondPhone.goOnline();

  for (const phonePage of [page, secondPage]) {
    const rows = phonePage.getByRole('button', { name: /^oats/i });
    await expect(rows).toHaveText([/2 foods tagged/], { timeout: 20_000 });
  }
  const triggers = await account.fetchRecords('triggers');
  expect(triggers).toMatchObject([{ keywords: ['granola'] }]);
  expect(await fetchMealTags(account)).toEqual([triggers[0].id, triggers[0].id]);
});
