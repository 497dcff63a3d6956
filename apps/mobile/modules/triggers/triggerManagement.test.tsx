import { screen } from '@testing-library/react-native';

import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import {
  buildFavorite,
  buildFood,
  buildMeal,
  buildSolidFeed,
  buildTrigger,
} from '@/testing/factories';
import { pressByRole, renderApp } from '@/testing/renderApp';
import { buildTriggers } from '@/testing/triggerFactories';

const UPGRADE_TITLE = 'Track more triggers with Pro';

/** Opens the details of Oats, which tags one food each in a meal, a solids entry and a favorite. */
async function openTaggedTrigger(otherTriggers = []) {
  const trigger = buildTrigger({ keywords: ['porridge'] });
  const triggerIds = [trigger.id];
  const records = {
    triggers: [trigger, ...otherTriggers],
    meals: [buildMeal({ triggerIds })],
    solidFeeds: [buildSolidFeed({ triggerIds })],
    favorites: [buildFavorite({ foods: [buildFood({ triggerIds })] })],
  };
  const app = await renderApp({ route: '/triggers', records });
  await pressByRole('button', /^Oats/);
  return { app, trigger };
}

function listTags(app) {
  const { meals, solidFeeds, favorites } = app.getDiary();
  return [...meals, ...solidFeeds, ...favorites].flatMap(({ foods }) => foods[0].triggerIds);
}

describe('details', () => {
  it('shows the keywords of a built-in trigger with no way to change it', async () => {
    await renderApp({ route: `/trigger?id=${BUILT_IN_TRIGGER_BY_CODE.dairy.id}` });

    await pressByRole('button', /Show all \d+ ingredients/);

    expect(screen.getByText('whey')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Save|Archive|Merge|Delete/ })).toBeNull();
  });

  it('explains an unknown trigger id', async () => {
    await renderApp({ route: '/trigger-details?id=unknown' });

    expect(screen.getByText('This trigger is gone')).toBeOnTheScreen();
  });
});

describe('archive, merge and delete', () => {
  it('keeps the tags of an archived trigger', async () => {
    const { app } = await openTaggedTrigger();

    await pressByRole('button', /^Archive/);

    expect(app.getDiary().triggers[0].isArchived).toBe(true);
    expect(listTags(app)).toHaveLength(3);
  });

  it('moves every tag and keyword to the merge target', async () => {
    const target = buildTrigger({ name: 'Grains' });
    const { app } = await openTaggedTrigger([target]);
    await pressByRole('button', /^Merge/);
    await pressByRole('radio', 'Grains');

    await pressByRole('button', 'Merge into Grains');

    expect(app.getDiary().triggers).toEqual([{ ...target, keywords: ['Oats', 'porridge'] }]);
    expect(listTags(app)).toEqual([target.id, target.id, target.id]);
  });

  it('counts no foods when merging an unused trigger', async () => {
    const trigger = buildTrigger();
    await renderApp({
      route: `/trigger-details?id=${trigger.id}`,
      records: { triggers: [trigger] },
    });
    await pressByRole('button', /^Merge/);

    await pressByRole('radio', 'Gluten');

    expect(screen.getByText(/^Oats will be removed/)).toBeOnTheScreen();
  });

  it('says how many foods lose the tag before deleting', async () => {
    const { app } = await openTaggedTrigger();

    await pressByRole('button', /^Delete/);

    expect(screen.getByText(/3 foods will lose this tag/)).toBeOnTheScreen();
    expect(app.getDiary().triggers).toHaveLength(1);
  });

  it('removes the tags and returns to the list after confirmation', async () => {
    const { app } = await openTaggedTrigger();
    await pressByRole('button', /^Delete/);

    await pressByRole('button', 'Delete trigger');

    expect(listTags(app)).toEqual([]);
    expect(screen.getByText('Wondering about a food?')).toBeOnTheScreen();
  });

  it('restores a deleted trigger and its tags on Undo', async () => {
    const { app, trigger } = await openTaggedTrigger();
    await pressByRole('button', /^Delete/);
    await pressByRole('button', 'Delete trigger');

    await pressByRole('button', 'Undo');

    expect(app.getDiary().triggers).toEqual([trigger]);
    expect(listTags(app)).toHaveLength(3);
  });

  it('deletes an unused trigger without a question', async () => {
    const app = await renderApp({ route: '/triggers', records: { triggers: [buildTrigger()] } });
    await pressByRole('button', /^Oats/);

    await pressByRole('button', /^Delete/);

    expect(app.getDiary().triggers).toEqual([]);
  });
});

describe('free plan limit', () => {
  const triggers = buildTriggers(['Oats', 'Rice', 'Beef', 'Kiwi']);
  const lockedTrigger = triggers[3];
  const renderFreePlan = (route, records = { triggers }) =>
    renderApp({ route, plan: 'free', records });

  it('opens the upgrade sheet for a fourth trigger', async () => {
    await renderFreePlan('/triggers', { triggers: triggers.slice(0, 3) });

    await pressByRole('button', 'New trigger');

    expect(await screen.findByText(UPGRADE_TITLE)).toBeOnTheScreen();
  });

  it('continues to the editor after a purchase in the sheet', async () => {
    await renderFreePlan('/triggers');
    await pressByRole('button', 'New trigger');
    await pressByRole('button', /Get Pro/);

    await pressByRole('button', 'Continue');

    expect(screen.getByLabelText('Trigger name')).toBeOnTheScreen();
  });

  it('opens the upgrade sheet when restoring would make a fourth', async () => {
    const archivedTrigger = { ...lockedTrigger, isArchived: true };
    await renderFreePlan(`/trigger-details?id=${archivedTrigger.id}`, {
      triggers: [...triggers.slice(0, 3), archivedTrigger],
    });

    await pressByRole('button', /^Restore/);

    expect(await screen.findByText(UPGRADE_TITLE)).toBeOnTheScreen();
  });

  it('does not open the editor for a locked trigger', async () => {
    await renderFreePlan(`/trigger?id=${lockedTrigger.id}`);

    expect(await screen.findByText(/A locked trigger keeps its tags/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Trigger name')).toBeNull();
  });

  it('locks the trigger that the user swaps out', async () => {
    await renderFreePlan('/triggers');
    await pressByRole('button', 'Choose my 3');
    await pressByRole('checkbox', 'Oats');
    await pressByRole('checkbox', 'Kiwi');

    await pressByRole('button', 'Use these');

    expect(screen.getByRole('button', { name: /Locked/ })).toHaveTextContent(/^Oats/);
  });

  it('keeps an open editor when the trial ends', async () => {
    const app = await renderApp({ route: '/trigger', records: { triggers } });

    await app.setClock('2027-02-01T00:00:00Z');

    expect(screen.getByLabelText('Trigger name')).toBeOnTheScreen();
  });

  it('offers no chip for a locked or an archived trigger', async () => {
    const archivedTrigger = buildTrigger({ name: 'Pork', isArchived: true });
    await renderFreePlan('/meal', { triggers: [...triggers, archivedTrigger] });

    await pressByRole('button', 'More triggers');

    expect(screen.getByRole('checkbox', { name: 'Beef' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: /Kiwi|Pork/ })).toBeNull();
  });

  it('lets a locked tag that was switched off be switched on again', async () => {
    const meal = buildMeal({ name: 'Fruit', triggerIds: [lockedTrigger.id] });
    await renderFreePlan(`/meal?id=${meal.id}`, { triggers, meals: [meal] });
    await pressByRole('checkbox', 'Kiwi');

    await pressByRole('checkbox', 'Kiwi');

    expect(screen.getByRole('checkbox', { name: 'Kiwi' })).toBeChecked();
  });
});
