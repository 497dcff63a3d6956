import { screen } from '@testing-library/react-native';

import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import { saveMeal } from '@/testing/editorSteps';
import { buildFood, buildMeal, NOW } from '@/testing/factories';
import { fillTextBox } from '@/testing/fillTextBox';
import { pressByRole, renderApp } from '@/testing/renderApp';

const { dairy, soy } = BUILT_IN_TRIGGER_BY_CODE;
const YESTERDAY = '2027-01-11T12:00:00.000Z';

describe('suggestions', () => {
  const ravioli = buildFood({ name: 'Ravioli', brand: 'Rana', triggerIds: [soy.id] });
  const foods = [ravioli, buildFood({ name: 'Tea' })];
  const dinner = buildMeal({ name: 'Dinner', eatenAt: YESTERDAY, foods });
  const latte = buildMeal({ name: 'Latte', eatenAt: YESTERDAY, triggerIds: [dairy.id] });
  const records = { meals: [dinner, latte] };

  it('logs a recent meal again in three taps from Today', async () => {
    const app = await renderApp({ records });
    await pressByRole('button', 'Meal');
    await pressByRole('radio', 'Recent meal: Dinner');

    expect(await saveMeal(app)).toMatchObject({ name: 'Dinner', eatenAt: NOW, foods });
  });

  it('replaces a selected meal with another', async () => {
    const app = await renderApp({ route: '/meal', records });
    await pressByRole('radio', 'Recent meal: Dinner');
    await pressByRole('radio', 'Recent meal: Latte');

    expect(await saveMeal(app)).toMatchObject({ name: 'Latte', eatenAt: NOW, foods: latte.foods });
  });

  it('hides recent meals once a food is typed', async () => {
    await renderApp({ route: '/meal', records });

    await fillTextBox('Food name', 'Soup');

    expect(screen.queryByRole('radio', { name: /Recent meal/ })).toBeNull();
  });

  it('copies the brand and tags of a food logged before', async () => {
    const app = await renderApp({ route: '/meal', records });
    await fillTextBox('Food name', 'rav');
    await pressByRole('button', 'Logged before: Ravioli, Rana · Soy');

    expect(await saveMeal(app)).toMatchObject({ eatenAt: NOW, foods: [ravioli] });
  });

  it('offers a food logged before for a typed meal name', async () => {
    const app = await renderApp({ route: '/meal', records });
    await fillTextBox('Meal name', 'rav');
    await pressByRole('radio', 'Recent meal: Ravioli');

    expect(await saveMeal(app)).toMatchObject({ name: 'Ravioli', foods: [ravioli] });
  });
});
