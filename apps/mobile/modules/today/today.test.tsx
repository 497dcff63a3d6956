import { screen } from '@testing-library/react-native';

import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import { fillSymptom } from '@/testing/editorSteps';
import {
  buildBaby,
  buildBottleFeed,
  buildId,
  buildMeal,
  buildOtherFactor,
  buildSymptom,
} from '@/testing/factories';
import { pressByRole, renderApp } from '@/testing/renderApp';

async function logSymptomOffline() {
  const app = await renderApp({ route: '/symptom', isOffline: true });
  await fillSymptom();
  await pressByRole('button', 'Save for Nora');
  return app;
}

it('says what to do on an empty day', async () => {
  await renderApp();

  expect(screen.getByText('Nothing logged yet today')).toBeOnTheScreen();
});

it('shows a meal with its tags', async () => {
  await renderApp({
    records: { meals: [buildMeal({ triggerIds: [BUILT_IN_TRIGGER_BY_CODE.dairy.id] })] },
  });

  expect(screen.getByRole('button', { name: /Pasta/ })).toHaveTextContent(/Dairy/);
});

it('shows the time since the last meal', async () => {
  await renderApp({ records: { meals: [buildMeal({ eatenAt: '2027-01-12T13:00:00.000Z' })] } });

  expect(screen.getByRole('button', { name: 'Meal' })).toHaveTextContent(/2 h ago/);
});

it('marks a symptom on a day that an other factor covers', async () => {
  await renderApp({ records: { symptoms: [buildSymptom()], otherFactors: [buildOtherFactor()] } });

  expect(screen.getByText('Possibly other cause')).toBeOnTheScreen();
});

it('shows a bottle of a deleted batch as unknown source', async () => {
  await renderApp({ records: { bottleFeeds: [buildBottleFeed({ batchId: buildId() })] } });

  expect(screen.getByText('Unknown source')).toBeOnTheScreen();
});

it('names the baby in a row when there are twins', async () => {
  const twin = buildBaby({ id: buildId(), name: 'Theo' });
  await renderApp({
    records: { babies: [buildBaby(), twin], symptoms: [buildSymptom({ babyId: twin.id })] },
  });

  expect(screen.getByRole('button', { name: /Fussiness/ })).toHaveTextContent(/Theo/);
});

it('marks an entry logged offline as not synced', async () => {
  await logSymptomOffline();

  expect(screen.getByText('Not synced')).toBeOnTheScreen();
});

it('clears the mark after reconnecting', async () => {
  const app = await logSymptomOffline();

  await app.goOnline();

  expect(screen.queryByText('Not synced')).toBeNull();
});

it('rolls over at midnight', async () => {
  const app = await renderApp({ records: { meals: [buildMeal()] } });

  await app.setClock('2027-01-13T00:01:00Z');

  expect(screen.getByText('Nothing logged yet today')).toBeOnTheScreen();
});

it('keeps last evening one tap away', async () => {
  await renderApp({ records: { meals: [buildMeal({ eatenAt: '2027-01-11T23:50:00.000Z' })] } });

  await pressByRole('button', 'Show yesterday');

  expect(screen.getByText('Pasta')).toBeOnTheScreen();
});

it('opens the quick-add sheet from the tab bar', async () => {
  await renderApp();

  await pressByRole('button', 'Add an entry');

  expect(screen.getByText('What would you like to log?')).toBeOnTheScreen();
});
