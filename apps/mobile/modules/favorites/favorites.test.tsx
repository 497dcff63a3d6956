import { fireEvent, screen } from '@testing-library/react-native';

import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import { buildFavorite, buildFood, buildMeal, NOW } from '@/testing/factories';
import { fillTextBox } from '@/testing/fillTextBox';
import { pressByRole, renderApp } from '@/testing/renderApp';

const { dairy, gluten } = BUILT_IN_TRIGGER_BY_CODE;
const favorite = buildFavorite({ foods: [buildFood({ triggerIds: [gluten.id] })] });
const records = { favorites: [favorite] };

describe('the favorites row', () => {
  it('logs a favorite now with one tap', async () => {
    const app = await renderApp({ records });

    await pressByRole('button', 'Log Pasta now');

    expect(app.getDiary().meals).toMatchObject([
      { name: 'Pasta', eatenAt: NOW, favoriteId: favorite.id, foods: favorite.foods },
    ]);
  });

  it('removes the meal on Undo', async () => {
    const app = await renderApp({ records });
    await pressByRole('button', 'Log Pasta now');

    await pressByRole('button', 'Undo');

    expect(app.getDiary().meals).toEqual([]);
  });

  it('logs one meal for a double tap', async () => {
    const app = await renderApp({ records });

    await pressByRole('button', 'Log Pasta now');
    await pressByRole('button', 'Log Pasta now');

    expect(app.api.diary.getRecords('meals')).toHaveLength(1);
  });

  it('logs a second meal for a later tap', async () => {
    const app = await renderApp({ records });
    await pressByRole('button', 'Log Pasta now');
    await app.setClock('2027-01-12T15:00:05Z');

    await pressByRole('button', 'Log Pasta now');

    expect(app.getDiary().meals).toHaveLength(2);
  });

  it('accepts an immediate retry after a failed write', async () => {
    const app = await renderApp({ records });
    jest.spyOn(app.device.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
    await pressByRole('button', 'Log Pasta now');

    await pressByRole('button', 'Log Pasta now');

    expect(app.getDiary().meals).toHaveLength(1);
  });
});

describe('Save as favorite', () => {
  it('saves one favorite for a double tap', async () => {
    const app = await renderApp({ route: '/meal' });
    await fillTextBox('Meal name', 'Pasta');

    fireEvent.press(screen.getByRole('button', { name: 'Save as favorite' }));
    await pressByRole('button', /favorite/);

    expect(app.getDiary().favorites).toMatchObject([{ name: 'Pasta', foods: favorite.foods }]);
  });

  it('says when the meal is already a favorite', async () => {
    await renderApp({ route: '/meal', records });

    await fillTextBox('Meal name', 'PASTA ');

    expect(screen.getByRole('button', { name: 'In favorites' })).toBeDisabled();
  });

  it('updates the favorite of the same name', async () => {
    const app = await renderApp({ route: '/meal', records });
    await fillTextBox('Meal name', 'pasta');
    await pressByRole('checkbox', 'Dairy');

    await pressByRole('button', 'Update favorite');

    expect(app.getDiary().favorites).toMatchObject([
      { id: favorite.id, foods: [{ triggerIds: [gluten.id, dairy.id] }] },
    ]);
  });
});

describe('managing favorites', () => {
  const meal = buildMeal({ favoriteId: favorite.id, foods: favorite.foods });

  async function openFavorite(otherFavorites = []) {
    const app = await renderApp({
      route: '/favorites',
      records: { favorites: [favorite, ...otherFavorites], meals: [meal] },
    });
    await pressByRole('button', /^Pasta/);
    return app;
  }

  it('creates the first favorite from the empty list', async () => {
    await renderApp({ route: '/favorites' });
    await pressByRole('button', 'New favorite');
    await fillTextBox('Favorite name', 'Latte');

    await pressByRole('button', 'Save favorite');

    expect(screen.getByRole('button', { name: /^Latte/ })).toHaveTextContent(/Dairy/);
  });

  it('renames a favorite together with the food that shares its name', async () => {
    const app = await openFavorite();
    await fillTextBox('Favorite name', 'Penne');

    await pressByRole('button', 'Save favorite');

    expect(app.getDiary().favorites).toMatchObject([{ name: 'Penne', foods: [{ name: 'Penne' }] }]);
  });

  it('changes no past meal when a favorite is edited', async () => {
    const app = await openFavorite();
    await pressByRole('checkbox', 'Dairy');

    await pressByRole('button', 'Save favorite');

    expect(app.getDiary().favorites[0].foods[0].triggerIds).toContain(dairy.id);
    expect(app.getDiary().meals).toEqual([meal]);
  });

  it('refuses the name of another favorite', async () => {
    await openFavorite([buildFavorite({ name: 'Crème', foods: [buildFood({ name: 'Crème' })] })]);
    await fillTextBox('Favorite name', 'creme');

    await pressByRole('button', 'Save favorite');

    expect(screen.getByText('You already have a favorite with this name.')).toBeOnTheScreen();
  });

  it('deletes a favorite and keeps its meals', async () => {
    const app = await openFavorite();

    await pressByRole('button', 'Delete favorite');

    expect(app.getDiary()).toMatchObject({ favorites: [], meals: [meal] });
  });
});
