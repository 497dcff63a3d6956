import { fireEvent, screen, within } from '@testing-library/react-native';

import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import { saveMeal } from '@/testing/editorSteps';
import { buildFood, buildMeal, buildTrigger } from '@/testing/factories';
import { fillTextBox } from '@/testing/fillTextBox';
import { pressByRole, renderApp } from '@/testing/renderApp';

const { dairy, gluten, soy } = BUILT_IN_TRIGGER_BY_CODE;
const YESTERDAY = '2027-01-11T12:00:00.000Z';

function renderSavedMeal(meal, { triggers = [], ...options } = {}) {
  return renderApp({
    route: `/meal?id=${meal.id}`,
    records: { meals: [meal], triggers },
    ...options,
  });
}

describe('a saved meal', () => {
  it('is unchanged by opening and saving it', async () => {
    const meal = buildMeal({ name: 'Cheese pizza', eatenAt: YESTERDAY, triggerIds: [soy.id] });

    expect(await saveMeal(await renderSavedMeal(meal))).toEqual(meal);
  });

  it('renames the food that shares its name, and keeps its tags', async () => {
    const app = await renderSavedMeal(buildMeal({ triggerIds: [gluten.id] }));
    await fillTextBox('Meal name', 'Omelet');

    expect((await saveMeal(app)).foods).toEqual([
      buildFood({ name: 'Omelet', triggerIds: [gluten.id] }),
    ]);
  });

  it('gains the tag of a new word when the user accepts it', async () => {
    const app = await renderSavedMeal(buildMeal({ triggerIds: [gluten.id] }));
    await fillTextBox('Meal name', 'Pasta with cheese');
    await pressByRole('button', /Add Dairy\?/);

    expect((await saveMeal(app)).foods[0].triggerIds).toEqual([gluten.id, dairy.id]);
  });

  it('keeps the tags of archived and locked triggers', async () => {
    const triggers = ['Oats', 'Rice', 'Beef', 'Citrus'].map((name) => buildTrigger({ name }));
    triggers.push(buildTrigger({ name: 'Tomato', isArchived: true }));
    const triggerIds = triggers.map(({ id }) => id);
    const app = await renderSavedMeal(buildMeal({ triggerIds }), { triggers, plan: 'free' });
    await fillTextBox('Brand', 'Rana');

    expect((await saveMeal(app)).foods[0]).toMatchObject({ brand: 'Rana', triggerIds });
  });
});

describe('a trigger created from the chips', () => {
  async function createOatsTrigger() {
    fireEvent.press(within(screen.getByLabelText('Food 1')).getByLabelText('New trigger'));
    await fillTextBox('Trigger name', 'Oats');
    await pressByRole('button', /^Save (trigger|and tag)/);
  }

  function getTaggedFoodNames(app) {
    const { meals, triggers } = app.getDiary();
    const foods = meals[0].foods.filter(({ triggerIds }) => triggerIds.includes(triggers[0].id));
    return foods.map(({ name }) => name);
  }

  it('is switched on in the meal being written', async () => {
    const app = await renderApp({ route: '/meal' });
    await fillTextBox('Meal name', 'Smoothie');
    await createOatsTrigger();
    await saveMeal(app);

    expect(getTaggedFoodNames(app)).toEqual(['Smoothie']);
  });

  it('keeps its back-tag on another food of the edited meal', async () => {
    const foods = [buildFood({ name: 'Smoothie' }), buildFood({ name: 'Oat bar' })];
    const app = await renderSavedMeal(buildMeal({ name: 'Snack', foods }));
    await createOatsTrigger();
    await saveMeal(app);

    expect(getTaggedFoodNames(app)).toEqual(['Smoothie', 'Oat bar']);
  });

  it('keeps the food that back-tagging added for the meal name', async () => {
    const foods = [buildFood({ name: 'Banana' })];
    const app = await renderSavedMeal(buildMeal({ name: 'Oat bowl', foods }));
    await createOatsTrigger();
    await saveMeal(app);

    expect(getTaggedFoodNames(app)).toEqual(['Banana', 'Oat bowl']);
  });

  it('stays on when back-tagging tags the same food', async () => {
    const app = await renderSavedMeal(buildMeal({ name: 'Oat bar' }));
    await createOatsTrigger();
    await saveMeal(app);

    expect(getTaggedFoodNames(app)).toEqual(['Oat bar']);
  });
});
