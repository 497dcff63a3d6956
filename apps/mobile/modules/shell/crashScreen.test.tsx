import { screen } from '@testing-library/react-native';

import * as insightsModule from '@/domain/signals/insights';
import { buildMeal } from '@/testing/factories';
import { pressByRole, renderApp } from '@/testing/renderApp';

async function crashInsights() {
  await renderApp({ records: { meals: [buildMeal()] } });
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(insightsModule, 'computeInsights').mockImplementation(() => {
    throw new Error('computeInsights failed');
  });
  await pressByRole('tab', 'Insights');
}

it('replaces a screen that throws while it renders', async () => {
  await crashInsights();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('returns to Today with the diary when the other screen would throw again', async () => {
  await crashInsights();

  await pressByRole('button', 'Try again');

  expect(await screen.findByRole('button', { name: /Pasta/ })).toBeOnTheScreen();
});
