import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBottleFeed, buildMilkBatch, NOW } from '@/testing/factories';
import { fillPicker, pressByRole, renderApp } from '@/testing/renderApp';
import { buildPastMeal, getPastTime } from '@/testing/signalFactories';

const OUNCES = { volumeUnit: 'oz' };

const batch = buildMilkBatch({ expressedAt: getPastTime(0, 8), volumeMl: 100 });
const bottle = buildBottleFeed({ batchId: batch.id, fedAt: getPastTime(0, 10), volumeMl: 60 });

function renderStoredBatch(options = {}) {
  const records = { milkBatches: [batch], bottleFeeds: [bottle] };
  return renderApp({ route: `/pump?id=${batch.id}`, records, ...options });
}

function typeVolume(text) {
  fireEvent.changeText(screen.getByLabelText(/^Amount in/), text);
}

it('creates a batch from a preset', async () => {
  const app = await renderApp({ route: '/pump' });
  await pressByRole('radio', '120 ml');

  await pressByRole('button', 'Save to stash');

  expect(app.api.diary.getRecords('milkBatches')).toMatchObject([
    { volumeMl: 120, expressedAt: NOW, discardedAt: null, deletedBabiesVolumeMl: 0 },
  ]);
});

it('stores "3,5" oz as 104 ml and shows it as 3.5 oz', async () => {
  const app = await renderApp({ route: '/pump', preferences: OUNCES });
  typeVolume('3,5');

  await pressByRole('button', 'Save to stash');

  expect(app.getDiary().milkBatches).toMatchObject([{ volumeMl: 104 }]);
  expect(screen.getByText('Pumped · 3.5 oz')).toBeOnTheScreen();
});

it.each([
  ['more', '3.5'],
  ['less', '3'],
])('steps %s to the next half ounce', async (direction, expectedText) => {
  await renderStoredBatch({ preferences: OUNCES });

  await pressByRole('button', `0.5 oz ${direction}`);

  expect(screen.getByLabelText('Amount in oz')).toHaveDisplayValue(expectedText);
});

it('keeps the stored millilitres when an edit in ounces does not touch the volume', async () => {
  const app = await renderStoredBatch({ preferences: OUNCES });
  await pressByRole('button', /^Time/);
  await fillPicker(getPastTime(0, 7));

  await pressByRole('button', 'Save changes');

  expect(app.getDiary().milkBatches).toEqual([{ ...batch, expressedAt: getPastTime(0, 7) }]);
});

it.each([
  ['', 'Enter how much milk.'],
  ['lots', 'Enter a number, like 90.'],
  ['0', 'Enter an amount above 0.'],
  ['2001', 'Enter 2000 ml or less.'],
  ['50', '60 ml from this bag was already fed. Enter at least that much.'],
])('refuses the volume "%s"', async (text, message) => {
  const app = await renderStoredBatch();
  typeVolume(text);

  await pressByRole('button', 'Save changes');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(app.getDiary().milkBatches).toEqual([batch]);
});

it('refuses a time after the first bottle', async () => {
  const app = await renderStoredBatch();
  await pressByRole('radio', 'Now');

  await pressByRole('button', 'Save changes');

  expect(screen.getByText(/A bottle from this bag was fed today, 10:00/)).toBeOnTheScreen();
  expect(app.getDiary().milkBatches).toEqual([batch]);
});

it('keeps a discard that another phone made while the editor was open', async () => {
  const app = await renderStoredBatch();
  await act(async () => app.api.diary.saveRecord('milkBatches', { ...batch, discardedAt: NOW }));
  await screen.findByText('40 ml discarded');
  typeVolume('110');

  await pressByRole('button', 'Save changes');

  expect(app.getDiary().milkBatches).toMatchObject([{ volumeMl: 110, discardedAt: NOW }]);
});

it('previews the triggers for the chosen time', async () => {
  await renderApp({ route: '/pump', records: { meals: [buildPastMeal(0, 12.5)] } });
  expect(screen.getByText('Dairy')).toBeOnTheScreen();

  await pressByRole('radio', '1 h ago');

  expect(screen.getByText('Diet not logged')).toBeOnTheScreen();
});

it('leaves the bottles of a deleted batch as unknown source', async () => {
  await renderStoredBatch();

  await pressByRole('button', 'Delete pumped milk');

  expect(screen.getByRole('button', { name: /Bottle · 60 ml/ })).toHaveTextContent(
    /Unknown source/,
  );
});
