import { screen } from '@testing-library/react-native';

import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import { BABY_ID, buildBaby, buildId, buildMeal, buildSolidFeed, NOW } from '@/testing/factories';
import { fillTextBox } from '@/testing/fillTextBox';
import { pressByRole, renderApp } from '@/testing/renderApp';

const { dairy, egg } = BUILT_IN_TRIGGER_BY_CODE;

it('saves the food, its matched tags and the amount', async () => {
  const app = await renderApp({ route: '/solids' });
  await fillTextBox('Food name', 'Yogurt');
  await pressByRole('radio', 'A taste');

  await pressByRole('button', 'Save for Nora');

  expect(app.getDiary().solidFeeds).toMatchObject([
    {
      babyId: BABY_ID,
      fedAt: NOW,
      amount: 'A taste',
      foods: [{ name: 'Yogurt', triggerIds: [dairy.id] }],
    },
  ]);
});

it('saves the entry for the chosen twin', async () => {
  const twin = buildBaby({ id: buildId(), name: 'Theo' });
  const app = await renderApp({
    route: '/solids',
    records: { babies: [buildBaby(), twin] },
    preferences: { selectedBabyId: BABY_ID },
  });
  await fillTextBox('Food name', 'Pear');
  await pressByRole('radio', 'Theo');

  await pressByRole('button', 'Save for Theo');

  expect(app.getDiary().solidFeeds[0].babyId).toBe(twin.id);
});

it('refuses an entry with no food', async () => {
  const app = await renderApp({ route: '/solids' });

  await pressByRole('button', 'Save for Nora');

  expect(screen.getByText('Name this food.')).toBeOnTheScreen();
  expect(app.getDiary().solidFeeds).toEqual([]);
});

it('suggests past solids and not the parent’s foods', async () => {
  const records = { solidFeeds: [buildSolidFeed()], meals: [buildMeal({ name: 'Pudding' })] };
  await renderApp({ route: '/solids', records });

  await fillTextBox('Food name', 'pu');

  expect(screen.getByRole('button', { name: /^Logged before/ })).toHaveTextContent(/^Puree/);
});

it('keeps the foods of an entry whose amount is edited', async () => {
  const feed = buildSolidFeed({ triggerIds: [egg.id] });
  const app = await renderApp({ route: `/solids?id=${feed.id}`, records: { solidFeeds: [feed] } });
  await fillTextBox('Amount', ' 2 spoons ');

  await pressByRole('button', 'Save for Nora');

  expect(app.getDiary().solidFeeds).toEqual([{ ...feed, amount: '2 spoons' }]);
});
