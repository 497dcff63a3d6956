import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import { buildMeal, buildTrigger } from '@/testing/factories';
import { buildOatPorridgeRecords, buildTriggers } from '@/testing/triggerFactories';

import { expect, scene } from '../../../e2e/harness/screenshots';
import { ALL_SIZES, pressButton } from '../sceneHelpers';

const LONG_NAME = 'Cruciferous vegetables, cooked';

/** Four active triggers and an archived one, of which Oats has a high signal. */
function buildFilledRecords() {
  const [oats, caffeine, longNamed, citrus] = buildTriggers([
    'Oats',
    'Caffeine',
    LONG_NAME,
    'Citrus',
  ]);
  const { meals, symptoms } = buildOatPorridgeRecords();
  meals.forEach(({ name, foods: [food] }, index) => {
    if (name === 'Oat porridge') food.triggerIds.push(oats.id);
    if (index % 3 === 0) food.triggerIds.push(BUILT_IN_TRIGGER_BY_CODE.gluten.id);
    if (index % 5 === 0) food.triggerIds.push(caffeine.id);
    if (index % 20 === 1) food.triggerIds.push(longNamed.id, citrus.id);
  });
  const triggers = [
    { ...oats, keywords: ['oatmeal', 'porridge', 'granola', 'muesli'] },
    { ...caffeine, icon: 'coffee', tone: 'amber' },
    { ...longNamed, icon: 'leaf', tone: 'green' },
    { ...citrus, icon: 'citrus', tone: 'rose' },
    buildTrigger({ name: 'Beef', icon: 'beef', tone: 'rose', isArchived: true }),
  ];
  return { triggers, meals, symptoms };
}

scene('trigger editor', async ({ page, phone, capture }) => {
  const meals = Object.entries({ Latte: 17, 'Iced coffee': 5, 'Espresso cake': 1 }).flatMap(
    ([name, count]) => Array.from({ length: count }, () => buildMeal({ name })),
  );
  await phone.openApp({ route: '/triggers', records: { meals } });
  await expect(page.getByText('Wondering about a food?')).toBeVisible();
  await capture('trigger-list-empty');

  await pressButton(page, 'New trigger');
  await expect(page.getByText('Common ones')).toBeVisible();
  await capture('trigger-editor-empty', ALL_SIZES);

  const nameField = page.getByRole('textbox', { name: 'Trigger name' });
  await nameField.fill('dairy');
  await expect(page.getByText('No past foods to tag')).toBeVisible();
  await capture('trigger-editor-duplicate', { variants: ['small'] });

  await nameField.fill('Caffeine');
  await page.getByRole('radio', { name: 'coffee icon' }).click();
  await pressButton(page, 'Add keywords');
  const keywordField = page.getByRole('textbox', { name: 'New keywords' });
  await keywordField.fill('coffee, espresso, latte, black tea, cola, ???');
  await expect(page.getByText('Found in 23 past foods')).toBeVisible();
  await capture('trigger-editor-keyword-error', { isFullLength: true });

  await keywordField.clear();
  await page.getByRole('checkbox', { name: /Espresso cake/ }).click();
  await capture('trigger-editor-matches', { ...ALL_SIZES, isFullLength: true });

  await phone.goOffline();
  await pressButton(page, 'Save and tag 22 foods');
  await expect(page.getByText('Caffeine saved, 22 foods tagged')).toBeVisible();
  await capture('trigger-list-not-synced');
});

scene('trigger management', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/triggers', records: buildFilledRecords() });
  await expect(page.getByText('Yours')).toBeVisible();
  await capture('trigger-list', ALL_SIZES);

  await pressButton(page, /^Gluten/);
  await capture('trigger-details-built-in');
  await pressButton(page, 'Back');
  await pressButton(page, /^Beef/);
  await capture('trigger-details-archived');
  await pressButton(page, 'Back');
  await pressButton(page, /^Oats/);
  await capture('trigger-details', ALL_SIZES);

  await pressButton(page, /^Merge/);
  await page.getByRole('radio', { name: 'Gluten' }).click();
  await capture('trigger-merge', { variants: ['small'] });
  await page.reload();
  await pressButton(page, /^Delete/);
  await expect(page.getByText('Delete Oats?')).toBeVisible();
  await capture('trigger-delete');
});

scene('trigger limit', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/triggers', plan: 'free', records: buildFilledRecords() });
  await expect(page.getByText('3 of 3 on the free plan')).toBeVisible();
  await capture('trigger-list-locked', { variants: ['small'], isFullLength: true });

  await pressButton(page, /^Citrus/);
  await capture('trigger-details-locked');
  await pressButton(page, 'Choose my 3');
  await expect(page.getByText('Choose 3 to keep using')).toBeVisible();
  await capture('trigger-choose-usable', { variants: ['small'] });
});

scene('deleted trigger', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/trigger-details?id=deleted' });
  await expect(page.getByText('This trigger is gone')).toBeVisible();
  await capture('trigger-details-deleted');
});
