import { fireEvent, screen } from '@testing-library/react-native';

import { getBatchBalance } from '@/domain/milk';
import { computeInsights } from '@/domain/signals';
import { buildBaby, buildBottleFeed, buildId, buildMilkBatch, NOW } from '@/testing/factories';
import { fillPicker, pressByRole, renderApp } from '@/testing/renderApp';
import { buildPastMeal, getPastTime } from '@/testing/signalFactories';

const batch = buildMilkBatch({ expressedAt: getPastTime(0, 12), volumeMl: 100 });
const bottle = buildBottleFeed({ batchId: batch.id, volumeMl: 60 });

/** The oldest batch holds 101 ml, the next 102 ml, and so on. */
function buildBatches(count) {
  return Array.from({ length: count }, (_, index) =>
    buildMilkBatch({ expressedAt: getPastTime(count - index, 12), volumeMl: 101 + index }),
  );
}

function getFirstBalance(app) {
  return getBatchBalance(app.getDiary(), app.getDiary().milkBatches[0]);
}

function getListedVolumes() {
  return screen.getAllByText(/ml left$/).map((element) => parseInt(element.props.children, 10));
}

async function saveVolume(text, babyName = 'Nora') {
  fireEvent.changeText(screen.getByLabelText(/^Amount in/), text);
  await pressByRole('button', `Save for ${babyName}`);
}

describe('source', () => {
  it('is unknown, with an explanation, when there is no batch', async () => {
    const app = await renderApp({ route: '/bottle' });
    expect(screen.getByRole('radio', { name: /Unknown source/, checked: true })).toHaveTextContent(
      /Left out of Insights. Formula counts when you log it under Solids/,
    );

    await saveVolume('60');

    expect(app.getDiary().bottleFeeds).toMatchObject([{ batchId: null, volumeMl: 60 }]);
  });

  it('must be chosen when there are several batches', async () => {
    const app = await renderApp({ route: '/bottle', records: { milkBatches: buildBatches(2) } });

    await saveVolume('60');

    expect(screen.getByText('Choose a bag, or Unknown source.')).toBeOnTheScreen();
    expect(app.getDiary().bottleFeeds).toEqual([]);
  });

  it('lists unfinished batches only, oldest first', async () => {
    const milkBatches = buildBatches(4);
    milkBatches[1].discardedAt = NOW;
    const bottleFeeds = [buildBottleFeed({ batchId: milkBatches[2].id, volumeMl: 103 })];

    await renderApp({ route: '/bottle', records: { milkBatches, bottleFeeds } });

    expect(getListedVolumes()).toEqual([101, 104]);
  });

  it('renders only the first rows of 200 batches', async () => {
    await renderApp({ route: '/bottle', records: { milkBatches: buildBatches(200) } });

    await pressByRole('button', 'See all 200 bags');

    expect(screen.getByText('104 ml left')).toBeOnTheScreen();
    expect(getListedVolumes().length).toBeLessThan(40);
  });

  it('saves a batch that was chosen in the picker', async () => {
    const milkBatches = buildBatches(5);
    const app = await renderApp({ route: '/bottle', records: { milkBatches } });
    await pressByRole('button', 'See all 5 bags');
    await pressByRole('radio', 'Newest first');
    await pressByRole('radio', /105 ml left/);
    await pressByRole('radio', 'All 105 ml');

    await pressByRole('button', 'Save for Nora');

    expect(app.getDiary().bottleFeeds).toMatchObject([
      { batchId: milkBatches[4].id, volumeMl: 105 },
    ]);
  });

  it('is unknown when the batch of an edited bottle was deleted', async () => {
    await renderApp({ route: `/bottle?id=${bottle.id}`, records: { bottleFeeds: [bottle] } });

    expect(screen.getByRole('radio', { name: /Unknown source/ })).toBeChecked();
  });
});

describe('validation', () => {
  it('refuses more than remains', async () => {
    const app = await renderApp({
      route: '/bottle',
      records: { milkBatches: [batch], bottleFeeds: [bottle] },
    });

    await saveVolume('50');

    expect(screen.getByText(/That bag has 40 ml left/)).toBeOnTheScreen();
    expect(app.getDiary().bottleFeeds).toEqual([bottle]);
  });

  it('clears the volume error when the source changes', async () => {
    await renderApp({ route: '/bottle', records: { milkBatches: [batch] } });
    await saveVolume('150');

    await pressByRole('radio', /Unknown source/);

    expect(screen.queryByText(/That bag has/)).toBeNull();
  });

  it('refuses a time before the milk was expressed', async () => {
    const app = await renderApp({ route: '/bottle', records: { milkBatches: [batch] } });
    await pressByRole('button', 'Pick a time');
    await fillPicker(getPastTime(0, 11));

    await saveVolume('60');

    expect(screen.getByText(/That bag was pumped today, 12:00/)).toBeOnTheScreen();
    expect(app.getDiary().bottleFeeds).toEqual([]);
  });
});

describe('remainder', () => {
  it('reaches zero after four 1 oz bottles from 4 oz', async () => {
    const app = await renderApp({ route: '/pump', preferences: { volumeUnit: 'oz' } });
    await pressByRole('radio', '4 oz');
    await pressByRole('button', 'Save to stash');

    for (let bottleIndex = 0; bottleIndex < 4; bottleIndex += 1) {
      await pressByRole('button', 'Bottle');
      await saveVolume('1');
    }

    const { bottleFeeds, milkBatches } = app.getDiary();
    expect(bottleFeeds.map(({ batchId }) => batchId)).toEqual(Array(4).fill(milkBatches[0].id));
    expect(getFirstBalance(app)).toMatchObject({ remainingMl: 0, status: 'used' });
  });

  it('is shared by twins fed in the same minute, with one exposure each', async () => {
    const babies = [
      buildBaby({ mode: 'pumping' }),
      buildBaby({ id: buildId(), name: 'Theo', mode: 'pumping' }),
    ];
    const milkBatches = [{ ...batch, volumeMl: 120 }];
    const app = await renderApp({ records: { babies, milkBatches, meals: [buildPastMeal(0, 8)] } });

    for (const { name } of babies) {
      await pressByRole('button', 'Bottle');
      await pressByRole('radio', name);
      await saveVolume('60', name);
    }

    expect(getFirstBalance(app).status).toBe('used');
    for (const baby of babies) {
      expect(computeInsights(app.getDiary(), baby, new Date(NOW)).stats).toMatchObject([
        { exposureCountBySource: { bottle: 1, nursing: 0 } },
      ]);
    }
  });

  it.each([
    ['40', 60],
    ['100', 0],
  ])('follows a 60 ml bottle that is edited to %s ml', async (text, remainingMl) => {
    const records = { milkBatches: [batch], bottleFeeds: [bottle] };
    const app = await renderApp({ route: `/bottle?id=${bottle.id}`, records });

    await saveVolume(text);

    expect(getFirstBalance(app).remainingMl).toBe(remainingMl);
  });

  it('is whole again after the bottle is deleted', async () => {
    const records = { milkBatches: [batch], bottleFeeds: [bottle] };
    const app = await renderApp({ route: `/bottle?id=${bottle.id}`, records });

    await pressByRole('button', 'Delete bottle');

    expect(getFirstBalance(app).remainingMl).toBe(100);
  });
});
