import { screen } from '@testing-library/react-native';

import { buildBottleFeed, buildMilkBatch, NOW } from '@/testing/factories';
import { pressByRole, renderApp } from '@/testing/renderApp';
import { buildPastMeal, EGG_ID, getPastTime, SOY_ID } from '@/testing/signalFactories';

const batch = buildMilkBatch({ expressedAt: getPastTime(3, 12), volumeMl: 100 });

function renderInventory(records = {}) {
  return renderApp({ route: '/milk-stash', records: { milkBatches: [batch], ...records } });
}

const getBatchRow = () => screen.getByRole('button', { name: /ml left/ });

it('says what to do before the first batch', async () => {
  await renderInventory({ milkBatches: [] });

  expect(screen.getByText('No pumped milk yet')).toBeOnTheScreen();
});

it('shows the remainder and the age', async () => {
  await renderInventory({ bottleFeeds: [buildBottleFeed({ batchId: batch.id })] });

  expect(getBatchRow()).toHaveTextContent(/40 ml left.*3 days old/);
});

it('shows only the triggers eaten 2 to 24 hours before pumping', async () => {
  await renderInventory({ meals: [buildPastMeal(3, 8, [SOY_ID]), buildPastMeal(3, 11, [EGG_ID])] });

  expect(getBatchRow()).toHaveTextContent(/Soy/);
  expect(getBatchRow()).not.toHaveTextContent(/Egg/);
});

it.each([
  ['Diet not logged', []],
  ['No triggers tagged', [buildPastMeal(3, 8, [])]],
])('says "%s" and does not call the batch safe', async (expectedText, meals) => {
  await renderInventory({ meals });

  expect(getBatchRow()).toHaveTextContent(expectedText, { exact: false });
  expect(screen.queryByText(/safe/i)).toBeNull();
});

it('discards a batch and keeps its row in position', async () => {
  const app = await renderInventory();

  await pressByRole('button', /^Discard the bag/);

  expect(app.getDiary().milkBatches).toEqual([{ ...batch, discardedAt: NOW }]);
  expect(screen.getByText('100 ml discarded')).toBeOnTheScreen();
  expect(screen.getByText('in 0 bags')).toBeOnTheScreen();
});

it('undoes a discard', async () => {
  const app = await renderInventory();
  await pressByRole('button', /^Discard the bag/);

  await pressByRole('button', 'Undo');

  expect(app.api.diary.getRecords('milkBatches')).toEqual([batch]);
});

it('restores a batch that was discarded earlier', async () => {
  const app = await renderInventory({
    milkBatches: [{ ...batch, discardedAt: getPastTime(1, 9) }],
  });
  await pressByRole('radio', 'Used or discarded');
  await pressByRole('button', /100 ml discarded/);

  await pressByRole('button', 'Put back in stash');

  expect(app.getDiary().milkBatches).toEqual([batch]);
});

it('keeps a batch discarded after a double tap in its editor', async () => {
  const app = await renderInventory();
  await pressByRole('button', /100 ml left/);

  await pressByRole('button', 'Discard what’s left');
  await pressByRole('button', /^(Discarded|Put back in stash)$/);

  expect(app.getDiary().milkBatches).toEqual([{ ...batch, discardedAt: NOW }]);
});

it('renders only the first rows of 200 batches', async () => {
  await renderInventory({ milkBatches: Array.from({ length: 200 }, () => buildMilkBatch()) });

  expect(screen.getByText('in 200 bags')).toBeOnTheScreen();
  expect(screen.getAllByText('100 ml left').length).toBeLessThan(40);
});
