import { fireEvent, screen } from '@testing-library/react-native';

import { buildMeal, buildSymptom } from '@/testing/factories';
import { fillPicker, pressByRole, renderApp } from '@/testing/renderApp';

function renderHistory() {
  const meals = [
    buildMeal({ name: 'Pasta' }),
    buildMeal({ name: 'Curry', eatenAt: '2027-01-05T12:00:00.000Z' }),
  ];
  return renderApp({ route: '/history', records: { meals, symptoms: [buildSymptom()] } });
}

it('offers to log a meal when the diary is empty', async () => {
  await renderApp({ route: '/history' });

  expect(screen.getByRole('button', { name: 'Log a meal' })).toBeOnTheScreen();
});

it('shows a heading for each day', async () => {
  await renderHistory();

  expect(screen.getByRole('heading', { name: 'Tue, Jan 5' })).toBeOnTheScreen();
});

it('says when no entry matches', async () => {
  await renderHistory();

  fireEvent.changeText(screen.getByLabelText('Search'), 'sushi');

  expect(await screen.findByText('No entries match')).toBeOnTheScreen();
});

it('hides other entry types when one is chosen', async () => {
  await renderHistory();

  await pressByRole('radio', 'Symptom');

  expect(screen.queryByText('Pasta')).toBeNull();
});

it('hides entries before the start date', async () => {
  await renderHistory();
  await pressByRole('checkbox', 'Dates');
  await pressByRole('button', /Start date/);

  await fillPicker('2027-01-10T12:00:00Z');

  expect(screen.queryByText('Curry')).toBeNull();
});

it('opens an entry for editing', async () => {
  await renderHistory();

  await pressByRole('button', /Fussiness/);

  expect(screen.getByText('Edit symptom')).toBeOnTheScreen();
});

it('shows an edit after returning from the editor', async () => {
  await renderHistory();
  await pressByRole('button', /Curry/);
  fireEvent.changeText(screen.getByLabelText('Meal name'), 'Ramen');

  await pressByRole('button', /^Save (meal|changes)/);

  expect(screen.getByRole('button', { name: /Ramen/ })).toBeOnTheScreen();
});
