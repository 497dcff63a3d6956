/**
 * @jest-environment ./testing/timeZoneEnvironment.js
 * @time-zone America/Chicago
 */
import { buildNursingFeed } from '@/testing/factories';
import { pressByRole, renderApp } from '@/testing/renderApp';

// On 2027-11-07 the clocks in Chicago show 01:06 twice.
const FIRST_OCCURRENCE = '2027-11-07T06:06:00.000Z';
const SECOND_OCCURRENCE = '2027-11-07T07:06:00.000Z';

async function logFeed() {
  await pressByRole('button', 'Nurse');
  await pressByRole('button', 'Save for Nora');
}

it('saves a feed at each occurrence of a repeated clock time', async () => {
  const app = await renderApp({ now: FIRST_OCCURRENCE });
  await logFeed();
  await app.setClock(SECOND_OCCURRENCE);

  await logFeed();

  expect(app.getDiary().nursingFeeds).toMatchObject([
    { startedAt: FIRST_OCCURRENCE },
    { startedAt: SECOND_OCCURRENCE },
  ]);
});

it('does not move a feed in the repeated hour when its side is edited', async () => {
  const feed = buildNursingFeed({ startedAt: SECOND_OCCURRENCE });
  const app = await renderApp({
    route: `/nursing?id=${feed.id}`,
    records: { nursingFeeds: [feed] },
    now: '2027-11-07T15:00:00.000Z',
  });
  await pressByRole('radio', 'Right');

  await pressByRole('button', 'Save for Nora');

  expect(app.getDiary().nursingFeeds).toEqual([{ ...feed, side: 'right' }]);
});
