import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import {
  buildBaby,
  buildFavorite,
  buildFood,
  buildId,
  buildMeal,
  buildTrigger,
} from '@/testing/factories';

import { expect, scene } from '../../../e2e/harness/screenshots';
import { ALL_SIZES } from '../sceneHelpers';

const { dairy, gluten, sesame, soy, tree_nuts: treeNuts } = BUILT_IN_TRIGGER_BY_CODE;
const LONG_NAME = 'Grandma’s slow-roasted vegetable lasagna with walnut pesto and ricotta';

const oats = buildTrigger();
const stirFryFoods = [
  buildFood({ name: 'Tofu', brand: 'Nasoya', triggerIds: [soy.id, sesame.id] }),
  buildFood({ name: 'Rice' }),
];
const meals = [
  buildMeal({ name: 'Oat porridge', triggerIds: [oats.id], eatenAt: '2027-01-12T07:30:00.000Z' }),
  buildMeal({ name: 'Tofu stir-fry', foods: stirFryFoods, eatenAt: '2027-01-11T19:00:00.000Z' }),
  buildMeal({ name: 'Toast', triggerIds: [gluten.id], eatenAt: '2027-01-11T08:00:00.000Z' }),
];
const favorites = [
  buildFavorite({ name: 'Oat porridge', foods: meals[0].foods }),
  buildFavorite({ name: 'Latte', foods: [buildFood({ name: 'Latte', triggerIds: [dairy.id] })] }),
  buildFavorite({ name: 'Tofu stir-fry', foods: stirFryFoods }),
  buildFavorite({
    name: LONG_NAME,
    foods: [buildFood({ name: LONG_NAME, triggerIds: [dairy.id, gluten.id, treeNuts.id] })],
  }),
];
const records = { triggers: [oats], meals, favorites };

scene('first meal', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/meal' });
  await expect(page.getByLabel('Meal name')).toBeVisible();
  await capture('meal-first-use');

  await page.getByRole('button', { name: 'Save meal' }).click();
  await expect(page.getByText('Name the meal or its first food.')).toBeVisible();
  await capture('meal-invalid');
});

scene('new meal', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/meal', records });
  await page.getByRole('radio', { name: 'Recent meal: Oat porridge' }).click();
  await capture('meal-recent');

  await page.getByLabel('Meal name').fill('Pasta');
  await page.getByLabel('Food name').fill('To');
  await expect(page.getByRole('button', { name: /Logged before: Tofu/ })).toBeVisible();
  await capture('meal-food-suggestions', { variants: ['small'] });

  await page.getByLabel('Food name').fill('Cheese ravioli');
  await expect(page.getByText('Tagged from “cheese” and “ravioli”')).toBeVisible();
  await capture('meal-tagged', { ...ALL_SIZES, isFullLength: true });

  await page.getByRole('button', { name: 'Save as favorite' }).click();
  await expect(page.getByText('Added to favorites')).toBeVisible();
  await capture('meal-favorite-saved');
});

scene('saved meal', async ({ page, phone, capture }) => {
  const tomato = buildTrigger({ name: 'Tomato', icon: 'cherry', tone: 'rose', isArchived: true });
  const foods = [
    buildFood({ name: LONG_NAME, triggerIds: [dairy.id, tomato.id] }),
    stirFryFoods[0],
  ];
  const meal = buildMeal({ name: LONG_NAME, foods, eatenAt: '2027-01-12T12:30:00.000Z' });
  await phone.openApp({
    route: `/meal?id=${meal.id}`,
    records: { triggers: [oats, tomato], meals: [meal] },
  });
  await page.getByLabel('Food name').last().fill('Tofu and egg');
  await expect(page.getByText('Add Egg?')).toBeVisible();
  await capture('meal-edit', { variants: ['small'], isFullLength: true });
});

scene('solids', async ({ page, phone, capture }) => {
  const babies = [buildBaby(), buildBaby({ id: buildId(), name: 'Theo' })];
  await phone.openApp({ route: '/solids', records: { babies } });
  await page.getByLabel('Food name').fill('Yogurt');
  await page.getByRole('radio', { name: 'A few spoons' }).click();
  await capture('solids-editor', { variants: ['small'], isFullLength: true });
});

scene('favorites row', async ({ page, phone, capture }) => {
  await phone.openApp({ records });
  await page.getByRole('button', { name: 'Log Latte now' }).click();
  await expect(page.getByText('Latte logged')).toBeVisible();
  await capture('favorites-row', { variants: ['small'] });
});

scene('favorites', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/favorites', records });
  await expect(page.getByRole('button', { name: /^Latte/ })).toBeVisible();
  await capture('favorites-list', ALL_SIZES);

  await page.getByRole('button', { name: /^Latte/ }).click();
  await expect(page.getByLabel('Favorite name')).toBeVisible();
  await capture('favorites-editor');
});

scene('no favorites', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/favorites' });
  await expect(page.getByText('No favorites yet')).toBeVisible();
  await capture('favorites-empty');
});
