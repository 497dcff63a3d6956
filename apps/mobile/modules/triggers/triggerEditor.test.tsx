import { act, fireEvent, screen } from '@testing-library/react-native';

import * as backTagging from '@/domain/backTagging';
import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import { buildMeal, buildTrigger } from '@/testing/factories';
import { pressByRole, renderApp, runAndFlush } from '@/testing/renderApp';
import { buildOatPorridgeRecords } from '@/testing/triggerFactories';

async function openNewTrigger(options) {
  const app = await renderApp({ route: '/triggers', ...options });
  await pressByRole('button', 'New trigger');
  return app;
}

function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function typeKeywords(text) {
  await pressByRole('button', 'Add keywords');
  await typeText('New keywords', text);
}

/** Unlike `pressByRole`, runs no query first, during which the search's debounce could elapse. */
function pressElement(element) {
  return runAndFlush(() => fireEvent.press(element));
}

function listTaggedMealNames(app) {
  const meals = app.getDiary().meals.filter(({ foods }) => foods[0].triggerIds.length > 0);
  return meals.map(({ name }) => name);
}

describe('name and appearance', () => {
  it('saves the trimmed name, the icon and the color', async () => {
    const app = await openNewTrigger();
    await typeText('Trigger name', ' Kiwi ');
    await pressByRole('radio', 'apple icon');
    await pressByRole('radio', 'green color');

    await pressByRole('button', 'Save trigger');

    expect(app.getDiary().triggers).toMatchObject([{ name: 'Kiwi', icon: 'apple', tone: 'green' }]);
  });

  it.each([
    ['  ', 'Give this trigger a name.'],
    ['a'.repeat(31), 'Keep this to 30 characters or fewer.'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await openNewTrigger();
    await typeText('Trigger name', name);

    await pressByRole('button', 'Save trigger');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('fills the name and editable keywords from a preset', async () => {
    const app = await openNewTrigger();
    await pressByRole('button', 'Oats');
    await pressByRole('button', 'Remove granola');

    await pressByRole('button', 'Save trigger');

    const [{ name, keywords }] = app.getDiary().triggers;
    expect(name).toBe('Oats');
    expect(keywords).toContain('porridge');
    expect(keywords).not.toContain('granola');
  });

  it('keeps the id, creation time and pin on rename', async () => {
    const trigger = buildTrigger({ isPinned: true, createdAt: '2027-01-01T00:00:00.000Z' });
    const app = await renderApp({
      route: `/trigger?id=${trigger.id}`,
      records: { triggers: [trigger] },
    });
    await typeText('Trigger name', 'OATS');

    await pressByRole('button', 'Save trigger');

    expect(app.getDiary().triggers).toEqual([{ ...trigger, name: 'OATS' }]);
  });
});

describe('duplicate name', () => {
  it.each(['oats', 'Oats ', 'OATS', 'Oäts'])('does not save "%s" beside Oats', async (name) => {
    const app = await openNewTrigger({ records: { triggers: [buildTrigger()] } });
    await typeText('Trigger name', name);

    await pressByRole('button', 'Save trigger');

    expect(screen.getByText('You already have Oats')).toBeOnTheScreen();
    expect(app.getDiary().triggers).toHaveLength(1);
  });

  it('opens the existing built-in trigger', async () => {
    await openNewTrigger();
    await typeText('Trigger name', 'dairy');

    await pressByRole('button', 'Open Dairy');

    expect(screen.getByText('Built-in trigger')).toBeOnTheScreen();
  });
});

describe('keywords', () => {
  it('splits a pasted list and drops repeats', async () => {
    await openNewTrigger();

    await typeKeywords('kiwi fruit, Zespri\n- pavlova\nzespri');

    expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(3);
  });

  it('saves a keyword that is still in the field', async () => {
    const app = await openNewTrigger();
    await typeText('Trigger name', 'Kiwi');
    await typeKeywords('pavlova');

    await pressByRole('button', 'Save trigger');

    expect(app.getDiary().triggers[0].keywords).toEqual(['pavlova']);
  });

  it('leaves an over-long keyword in the field with the cause', async () => {
    await openNewTrigger();

    await typeKeywords(`pavlova, ${'a'.repeat(61)}`);

    expect(screen.getByLabelText('New keywords')).toHaveDisplayValue('a'.repeat(61));
    expect(screen.getByText(/up to 60 characters/)).toBeOnTheScreen();
  });

  it('clears the error when the rejected text is edited', async () => {
    await openNewTrigger();
    await typeKeywords('???,');

    await typeText('New keywords', '');

    expect(screen.queryByText(/at least one letter/)).toBeNull();
  });

  it('blocks saving while the field holds an over-long keyword', async () => {
    const app = await openNewTrigger();
    await typeText('Trigger name', 'Kiwi');
    await typeKeywords('a'.repeat(61));

    await pressByRole('button', 'Save trigger');

    expect(app.getDiary().triggers).toEqual([]);
    expect(screen.getByText(/up to 60 characters/)).toBeOnTheScreen();
  });
});

describe('back-tagging', () => {
  const buildMeals = (...names) => names.map((name) => buildMeal({ name }));

  it('shows the signal right after saving, while offline', async () => {
    await openNewTrigger({ records: buildOatPorridgeRecords(), isOffline: true });
    await typeText('Trigger name', 'Oats');

    await pressByRole('button', 'Save and tag 30 foods');

    expect(screen.getByRole('button', { name: 'Oats' })).toHaveTextContent(/30 foods tagged.*High/);
  });

  it('tags the matches of a preset that is saved before its search starts', async () => {
    const app = await openNewTrigger({ records: { meals: buildMeals('Porridge', 'Toast') } });
    const saveButton = screen.getByRole('button', { name: 'Save trigger' });
    fireEvent.press(screen.getByRole('button', { name: 'Oats' }));

    await pressElement(saveButton);

    expect(screen.getByText('Oats saved, 1 food tagged')).toBeOnTheScreen();
    expect(listTaggedMealNames(app)).toEqual(['Porridge']);
  });

  it('keeps a cleared group untagged when saving right after a new keyword', async () => {
    const app = await openNewTrigger({ records: { meals: buildMeals('Oat bar', 'Granola') } });
    await typeText('Trigger name', 'Oats');
    await pressByRole('checkbox', /Oat bar once/);
    await pressByRole('button', 'Add keywords');
    const saveButton = screen.getByRole('button', { name: 'Save trigger' });
    fireEvent.changeText(screen.getByLabelText('New keywords'), 'granola');

    await pressElement(saveButton);

    expect(screen.getByText('Oats saved, 1 food tagged')).toBeOnTheScreen();
    expect(listTaggedMealNames(app)).toEqual(['Granola']);
  });

  it('tags only the selected groups', async () => {
    const meals = buildMeals('Latte', 'latte', 'Espresso', 'Toast');
    const app = await openNewTrigger({ records: { meals } });
    await pressByRole('button', 'Caffeine');
    await pressByRole('checkbox', /Espresso once/);

    await pressByRole('button', 'Save and tag 2 foods');

    expect(listTaggedMealNames(app).sort()).toEqual(['Latte', 'latte']);
  });

  it('removes the trigger and all its tags with one Undo', async () => {
    const app = await openNewTrigger({ records: { meals: buildMeals('Oat bar', 'Oat milk') } });
    await typeText('Trigger name', 'Oats');
    await pressByRole('button', 'Save and tag 2 foods');

    await pressByRole('button', 'Undo');

    expect(app.getDiary().triggers).toEqual([]);
    expect(listTaggedMealNames(app)).toEqual([]);
  });

  it('selects the matches of a new keyword but not foods that were left untagged', async () => {
    const trigger = buildTrigger();
    const records = { triggers: [trigger], meals: buildMeals('Oat bar', 'Granola') };
    const app = await renderApp({ route: `/trigger?id=${trigger.id}`, records });
    await typeKeywords('granola,');

    await pressByRole('button', 'Save and tag 1 food');

    expect(listTaggedMealNames(app)).toEqual(['Granola']);
  });

  it('does not search the diary during a keystroke', async () => {
    await openNewTrigger({ records: { meals: buildMeals('Oat bar') } });
    const searchSpy = jest.spyOn(backTagging, 'searchBackTagGroups');

    fireEvent.changeText(screen.getByLabelText('Trigger name'), 'Oats');

    expect(searchSpy).not.toHaveBeenCalled();
    expect(await screen.findByText('Found in 1 past food')).toBeOnTheScreen();
  });
});

describe('opened from the meal editor', () => {
  async function openFromMeal(name) {
    const app = await renderApp({ route: '/meal' });
    await typeText('Meal name', 'Fruit bowl');
    await pressByRole('button', 'New trigger');
    await typeText('Trigger name', name);
    return app;
  }

  it('keeps the meal and tags it with the new trigger', async () => {
    const app = await openFromMeal('Kiwi');
    await pressByRole('button', 'Save trigger');

    await pressByRole('button', 'Save meal');

    const { meals, triggers } = app.getDiary();
    expect(meals).toMatchObject([
      { name: 'Fruit bowl', foods: [{ triggerIds: [triggers[0].id] }] },
    ]);
  });

  it('tags the meal with the existing trigger of a duplicate name', async () => {
    const app = await openFromMeal('sesame');
    await pressByRole('button', 'Use Sesame');

    await pressByRole('button', 'Save meal');

    const [{ foods }] = app.getDiary().meals;
    expect(foods[0].triggerIds).toEqual([BUILT_IN_TRIGGER_BY_CODE.sesame.id]);
  });
});
