import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBaby, buildId, buildOtherFactor } from '@/testing/factories';
import { fillPicker, pressByRole, renderApp } from '@/testing/renderApp';
import { buildPastFactor, getPastDate, getPastTime } from '@/testing/signalFactories';
import { flushPromises } from '@/testing/testDevice';

const ongoingFactor = buildOtherFactor({ startDate: getPastDate(2), endDate: null });

it.each([
  ['Just that day', getPastDate(3)],
  ['Until a date', getPastDate(0)],
  ['Still going', null],
])('saves "%s" with the end date %s', async (choice, endDate) => {
  const app = await renderApp({ route: '/factor' });
  await pressByRole('radio', 'Illness');
  await pressByRole('button', /^Start date/);
  await fillPicker(getPastTime(3, 0));
  await pressByRole('radio', choice);

  await pressByRole('button', 'Save for Nora');

  expect(app.getDiary().otherFactors).toMatchObject([
    { type: 'illness', startDate: getPastDate(3), endDate },
  ]);
});

it('defaults to "Just that day"', async () => {
  await renderApp({ route: '/factor' });

  expect(screen.getByRole('radio', { name: 'Just that day' })).toBeChecked();
});

it('requires a type', async () => {
  await renderApp({ route: '/factor' });

  await pressByRole('button', 'Save for Nora');

  expect(screen.getByText('Choose what was going on.')).toBeOnTheScreen();
});

it('refuses a start date after the end date', async () => {
  const factor = buildPastFactor(5, 3);
  const app = await renderApp({
    route: `/factor?id=${factor.id}`,
    records: { otherFactors: [factor] },
  });
  await pressByRole('button', /^Start date/);
  await fillPicker(getPastTime(1, 0));

  await pressByRole('button', 'Save for Nora');

  expect(screen.getByText(/That’s before it started/)).toBeOnTheScreen();
  expect(app.getDiary().otherFactors).toEqual([factor]);
});

it('ends an ongoing factor from Today', async () => {
  const app = await renderApp({ records: { otherFactors: [ongoingFactor] } });

  await pressByRole('button', 'End Teething');

  expect(app.getDiary().otherFactors).toEqual([{ ...ongoingFactor, endDate: getPastDate(0) }]);
  expect(screen.queryByRole('button', { name: 'End Teething' })).toBeNull();
});

it('names the twin whose factor is ongoing', async () => {
  const twin = buildBaby({ id: buildId(), name: 'Theo' });
  const otherFactors = [{ ...ongoingFactor, babyId: twin.id }];

  await renderApp({ records: { babies: [buildBaby(), twin], otherFactors } });

  expect(screen.getByText('Teething · Theo')).toBeOnTheScreen();
});

it('ends only one twin’s factor for a double tap', async () => {
  const twin = buildBaby({ id: buildId(), name: 'Theo' });
  const otherFactors = [ongoingFactor, { ...ongoingFactor, id: buildId(), babyId: twin.id }];
  const app = await renderApp({ records: { babies: [buildBaby(), twin], otherFactors } });
  const pressTopButton = () =>
    act(async () => {
      fireEvent.press(screen.getAllByRole('button', { name: /^End/ })[0]);
      await flushPromises();
    });

  await pressTopButton();
  await pressTopButton();

  expect(app.getDiary().otherFactors.filter(({ endDate }) => endDate === null)).toHaveLength(1);
});

it('drops the row of an ended factor when Today loses focus', async () => {
  await renderApp({ records: { otherFactors: [ongoingFactor] } });
  await pressByRole('button', 'End Teething');

  await pressByRole('button', 'Nurse');
  await pressByRole('button', 'Close');

  expect(screen.queryByText('Teething')).toBeNull();
});
