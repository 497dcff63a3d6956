import { screen } from '@testing-library/react-native';

import { fillSymptom } from '@/testing/editorSteps';
import { buildMeal, buildSymptom } from '@/testing/factories';
import { pressByRole, renderApp } from '@/testing/renderApp';

async function logFirstSymptom(typeLabel = 'Gas') {
  const app = await renderApp({ route: '/symptom' });
  await fillSymptom(typeLabel);
  await pressByRole('button', 'Save for Nora');
  return app;
}

it('awards the first-log badge once', async () => {
  const app = await logFirstSymptom();

  expect(app.getDiary().badges).toMatchObject([{ code: 'first_log' }]);
});

it('celebrates a new badge without hiding Undo', async () => {
  await logFirstSymptom();

  expect(screen.getByText('Badge earned: First log')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('does not celebrate over the advice for blood in stool', async () => {
  await logFirstSymptom('Blood in stool');

  expect(screen.queryByText(/Badge earned/)).toBeNull();
});

it('keeps a badge after its entry is deleted', async () => {
  const app = await renderApp({ records: { symptoms: [buildSymptom()] } });
  await pressByRole('button', /Fussiness/);

  await pressByRole('button', 'Delete symptom');

  expect(app.getDiary().badges).toMatchObject([{ code: 'first_log' }]);
});

it('shows the progress toward a badge', async () => {
  await renderApp({ route: '/badges', records: { meals: [buildMeal(), buildMeal()] } });

  expect(screen.getByText('2 of 50')).toBeOnTheScreen();
});
