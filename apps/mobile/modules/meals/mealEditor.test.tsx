import { fireEvent, screen, within } from '@testing-library/react-native';

import { BRAND_MAX_LENGTH } from '@/domain/limits';
import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import * as chipModule from '@/shared/components/Chip';
import { saveMeal } from '@/testing/editorSteps';
import { buildFood, NOW } from '@/testing/factories';
import { fillTextBox } from '@/testing/fillTextBox';
import { fillPicker, pressByRole, renderApp } from '@/testing/renderApp';

const { dairy, egg, gluten, soy } = BUILT_IN_TRIGGER_BY_CODE;

describe('a new meal', () => {
  it('is complete with a meal name and two tags', async () => {
    const app = await renderApp({ route: '/meal' });
    await fillTextBox('Meal name', 'Pasta');
    await pressByRole('checkbox', 'Dairy');

    expect(await saveMeal(app)).toMatchObject({
      name: 'Pasta',
      eatenAt: NOW,
      foods: [{ name: 'Pasta', brand: '', triggerIds: [gluten.id, dairy.id] }],
    });
  });

  it('takes its name from its foods', async () => {
    const app = await renderApp({ route: '/meal' });
    await fillTextBox('Food name', 'Toast');
    await pressByRole('button', 'Add food');
    await fillTextBox('Food name', 'Tea', 1);

    expect((await saveMeal(app)).name).toBe('Toast, Tea');
  });

  it('says which words switched chips on', async () => {
    await renderApp({ route: '/meal' });

    await fillTextBox('Food name', 'Cheese ravioli');

    expect(screen.getByText('Tagged from “cheese” and “ravioli”')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Dairy' })).toBeChecked();
  });

  it('switches a chip off when its word is gone', async () => {
    await renderApp({ route: '/meal' });
    await fillTextBox('Meal name', 'Egg');

    await fillTextBox('Meal name', 'Eggplant');

    expect(screen.getByRole('checkbox', { name: 'Egg' })).not.toBeChecked();
  });

  it('keeps a chip off after more typing once the user switched it off', async () => {
    const app = await renderApp({ route: '/meal' });
    await fillTextBox('Meal name', 'Latte');
    await pressByRole('checkbox', 'Dairy');
    await fillTextBox('Meal name', 'Latte with cream');

    expect((await saveMeal(app)).foods[0].triggerIds).toEqual([]);
  });

  it('offers the triggers of the meal name that no food has', async () => {
    const app = await renderApp({ route: '/meal' });
    await fillTextBox('Meal name', 'Omelet');
    await fillTextBox('Food name', 'Toast');
    await pressByRole('button', /Add Egg\?/);

    expect((await saveMeal(app)).foods).toMatchObject([
      { name: 'Toast', triggerIds: [gluten.id] },
      { name: 'Omelet', triggerIds: [egg.id] },
    ]);
  });

  it('keeps the tags of the remaining food when one is removed', async () => {
    const app = await renderApp({ route: '/meal' });
    await fillTextBox('Food name', 'Toast');
    await pressByRole('checkbox', 'Egg');
    await pressByRole('button', 'Add food');
    await fillTextBox('Food name', 'Tea', 1);
    await pressByRole('button', 'Remove food 1');
    await pressByRole('checkbox', 'Soy');

    expect((await saveMeal(app)).foods).toEqual([buildFood({ name: 'Tea', triggerIds: [soy.id] })]);
  });

  it('is saved once after a double tap', async () => {
    const app = await renderApp({ route: '/meal' });
    await fillTextBox('Meal name', 'Pasta');
    fireEvent.press(screen.getByRole('button', { name: 'Save meal' }));
    await pressByRole('button', 'Save meal');

    expect(app.getDiary().meals).toHaveLength(1);
  });

  it('renders no chip for a keystroke that changes no tag', async () => {
    const chipSpy = jest.spyOn(chipModule, 'Chip');
    await renderApp({ route: '/meal' });
    await fillTextBox('Meal name', 'Pasta b');
    chipSpy.mockClear();

    await fillTextBox('Meal name', 'Pasta bo');

    expect(chipSpy).not.toHaveBeenCalled();
  });

  it('asks before discarding a chosen tag', async () => {
    await renderApp();
    await pressByRole('button', 'Meal');
    await pressByRole('checkbox', 'Dairy');

    await pressByRole('button', 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  const NAME_ERROR = 'Name the meal or its first food.';

  it('refuses a meal with no name', async () => {
    const app = await renderApp({ route: '/meal' });

    expect(await saveMeal(app)).toBeUndefined();
    expect(screen.getByText(NAME_ERROR)).toBeOnTheScreen();
  });

  it('clears the name error when the food is named', async () => {
    await saveMeal(await renderApp({ route: '/meal' }));

    await fillTextBox('Food name', 'Toast');

    expect(screen.queryByText(NAME_ERROR)).toBeNull();
  });

  it('refuses a second food that has a tag and no name', async () => {
    const app = await renderApp({ route: '/meal' });
    await fillTextBox('Meal name', 'Pasta');
    await pressByRole('button', 'Add food');
    fireEvent.press(within(screen.getByLabelText('Food 2')).getByLabelText('Egg'));

    expect(await saveMeal(app)).toBeUndefined();
    expect(screen.getByText('Name this food.')).toBeOnTheScreen();
  });

  it('states the limit of a brand that is too long', async () => {
    const app = await renderApp({ route: '/meal' });
    await fillTextBox('Meal name', 'Pasta');
    await fillTextBox('Brand', 'x'.repeat(BRAND_MAX_LENGTH + 1));

    expect(await saveMeal(app)).toBeUndefined();
    expect(screen.getByText(/80 characters or fewer/)).toBeOnTheScreen();
  });

  it('refuses a future time', async () => {
    const app = await renderApp({ route: '/meal' });
    await fillTextBox('Meal name', 'Pasta');
    await pressByRole('button', 'Pick a time');
    await fillPicker('2027-01-12T17:00:00Z');

    expect(await saveMeal(app)).toBeUndefined();
    expect(screen.getByText(/in the future/)).toBeOnTheScreen();
  });
});
