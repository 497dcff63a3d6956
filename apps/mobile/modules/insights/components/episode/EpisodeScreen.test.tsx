import { screen } from '@testing-library/react-native';

import {
  buildBottleEpisodeRecords,
  buildNursingEpisodeRecords,
  buildSolidsEpisodeRecords,
} from '@/testing/episodeFactories';
import { pressByRole, renderApp } from '@/testing/renderApp';
import { SOY_ID } from '@/testing/signalFactories';

async function openEpisode(records) {
  await renderApp({ route: `/report?triggerId=${SOY_ID}`, records });
  await pressByRole('button', /(h|min) after/);
}

/** The chain's clock times and the durations between them, from top to bottom. */
function listChainTimes() {
  return screen
    .getAllByText(/^\d+:\d\d\s[AP]M$|^\d.* later$/)
    .map((text) => text.props.children.replace(/\s/g, ' '));
}

describe('Episode', () => {
  it('shows meal, pump, bottle and symptom with the time between them', async () => {
    await openEpisode(buildBottleEpisodeRecords());

    expect(listChainTimes().join(', ')).toBe(
      '8:00 AM, 4 h later, 12:00 PM, 8 h later, 8:00 PM, 3 h later, 11:00 PM',
    );
  });

  it('shows meal, nursing feed and symptom', async () => {
    await openEpisode(buildNursingEpisodeRecords());

    expect(listChainTimes().join(', ')).toBe(
      '8:00 AM, 3 h 30 min later, 11:30 AM, 4 h 30 min later, 4:00 PM',
    );
  });

  it('uses the solids window for a solids episode', async () => {
    await openEpisode(buildSolidsEpisodeRecords());

    expect(screen.getByText(/0–24 hours after solids. This one began after 45 min/)).toBeVisible();
  });

  it('names only the foods that have the trigger', async () => {
    await openEpisode(buildBottleEpisodeRecords());

    expect(screen.getByText('Soy in Tofu')).toBeVisible();
  });

  it('lists the other triggers that link the same symptom', async () => {
    await openEpisode(buildBottleEpisodeRecords());

    expect(screen.getByText('Egg')).toBeVisible();
  });

  it('reports the lost link after the symptom is deleted', async () => {
    await openEpisode(buildBottleEpisodeRecords());

    await pressByRole('button', /You noticed/);
    await pressByRole('button', /Delete/);

    expect(screen.getByText('This episode is no longer linked')).toBeVisible();
  });
});
