import { fireEvent, screen } from '@testing-library/react-native';

import { buildBaby, buildId, buildMilkBatch, buildNursingFeed, NOW } from '@/testing/factories';
import { fillPicker, pressByRole, renderApp } from '@/testing/renderApp';
import { getPastTime } from '@/testing/signalFactories';

const EARLIER_TODAY = getPastTime(0, 12);

function renderWithTwins() {
  const twin = buildBaby({ id: buildId(), name: 'Theo', birthDate: '2026-10-02' });
  const nursingFeeds = [
    buildNursingFeed({ startedAt: EARLIER_TODAY, side: 'left', minutes: 10 }),
    buildNursingFeed({ startedAt: EARLIER_TODAY, side: 'right', minutes: 25, babyId: twin.id }),
  ];
  return renderApp({ route: '/nursing', records: { babies: [buildBaby(), twin], nursingFeeds } });
}

it.each([
  ['left', 'right'],
  ['right', 'left'],
  ['both', 'both'],
])('after side %s, two taps log side %s with the last duration', async (lastSide, side) => {
  const lastFeed = buildNursingFeed({ startedAt: EARLIER_TODAY, side: lastSide, minutes: 14 });
  const app = await renderApp({ records: { nursingFeeds: [lastFeed] } });

  await pressByRole('button', 'Nurse');
  await pressByRole('button', 'Save for Nora');

  expect(app.getDiary().nursingFeeds[1]).toMatchObject({ side, minutes: 14, startedAt: NOW });
});

it('shows the time since the last nursing feed', async () => {
  const nursingFeeds = [buildNursingFeed({ startedAt: EARLIER_TODAY })];

  await renderApp({ route: '/nursing', records: { nursingFeeds } });

  expect(screen.getByText('Last nursed 3 h ago')).toBeOnTheScreen();
});

it('suggests from the chosen twin’s last feed', async () => {
  const app = await renderWithTwins();
  await pressByRole('radio', 'Theo');

  await pressByRole('button', 'Save for Theo');

  expect(app.getDiary().nursingFeeds.at(-1)).toMatchObject({ side: 'left', minutes: 25 });
});

it('keeps a changed duration when the baby changes', async () => {
  await renderWithTwins();
  await pressByRole('button', '1 min more');

  await pressByRole('radio', 'Theo');

  expect(screen.getByLabelText('Duration in min')).toHaveDisplayValue('11');
});

it.each([
  ['', 'Enter how many minutes.'],
  ['0', 'Enter a number of minutes from 1 to 240.'],
  ['241', 'Enter a number of minutes from 1 to 240.'],
])('refuses the duration "%s"', async (text, message) => {
  const app = await renderApp({ route: '/nursing' });
  fireEvent.changeText(screen.getByLabelText('Duration in min'), text);

  await pressByRole('button', 'Save for Nora');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(app.getDiary().nursingFeeds).toEqual([]);
});

it('backdates a feed to the minute of a pump entry on the previous night', async () => {
  const startedAt = getPastTime(1, 2);
  const milkBatches = [buildMilkBatch({ expressedAt: startedAt })];
  const app = await renderApp({
    route: '/nursing',
    records: { milkBatches },
    now: getPastTime(0, 9),
  });
  await pressByRole('button', 'Pick a time');
  await fillPicker(getPastTime(0, 2));
  await pressByRole('button', 'Date: Today');
  await fillPicker(getPastTime(1, 0));

  await pressByRole('button', 'Save for Nora');

  expect(app.api.diary.getRecords('nursingFeeds')).toMatchObject([{ startedAt }]);
});
