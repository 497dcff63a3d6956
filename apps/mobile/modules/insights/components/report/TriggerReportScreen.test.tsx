import { screen } from '@testing-library/react-native';

import { SHORT_DISCLAIMER_TEXT } from '@/shared/diary/labels';
import { buildBottleEpisodeRecords } from '@/testing/episodeFactories';
import { pressByRole, renderApp } from '@/testing/renderApp';
import {
  buildClearPattern,
  buildComparedDays,
  buildPastMeal,
  buildPastSymptom,
  DAIRY_ID,
  SOY_ID,
} from '@/testing/signalFactories';

const renderReport = (records, query = `triggerId=${DAIRY_ID}`) =>
  renderApp({ route: `/report?${query}`, records });

describe('Trigger report', () => {
  it('shows the finding with its counts and the disclaimer', async () => {
    await renderReport(buildClearPattern());

    expect(screen.getByText('Symptoms were 4.0× as common after dairy')).toBeVisible();
    expect(screen.getByText('8 of 10')).toBeVisible();
    expect(screen.getByText('4 of 20')).toBeVisible();
    expect(screen.getByLabelText('Median reaction time: 6 h')).toBeVisible();
    expect(screen.getByText(SHORT_DISCLAIMER_TEXT)).toBeVisible();
  });

  it('summarizes the severity chart and its gaps in text', async () => {
    await renderReport({
      meals: [buildPastMeal(15, 8), buildPastMeal(1, 8)],
      symptoms: [
        buildPastSymptom(15, 14, { severity: 4 }),
        buildPastSymptom(1, 14, { severity: 2 }),
      ],
    });

    expect(
      screen.getByText(
        /4.0 in the week to Dec 29, and 2.0 in the week to Jan 12. The chart skips 7 weeks/,
      ),
    ).toBeVisible();
  });

  it('counts exposures by source', async () => {
    await renderReport(buildBottleEpisodeRecords(), `triggerId=${SOY_ID}`);

    expect(screen.getByLabelText('Exposures by bottle: 1')).toBeVisible();
    expect(screen.getByLabelText('Exposures by nursing: 0')).toBeVisible();
  });

  it('names a trigger that is eaten on the same days', async () => {
    const { meals, symptoms } = buildClearPattern();
    const soyMeals = Array.from({ length: 10 }, (_, index) =>
      buildPastMeal(index + 4, 9, [SOY_ID]),
    );

    await renderReport({ meals: [...meals, ...soyMeals], symptoms });

    expect(screen.getByText('Hard to tell apart from soy')).toBeVisible();
  });

  it('returns to all symptoms when the filter chip is removed', async () => {
    await renderReport(buildClearPattern(), `triggerId=${DAIRY_ID}&symptomType=rash`);

    await pressByRole('button', /Rash only/);

    expect(screen.getByText('Symptoms were 4.0× as common after dairy')).toBeVisible();
  });

  it('renders only the visible rows of 300 episodes', async () => {
    const symptoms = Array.from({ length: 300 }, (_, index) =>
      buildPastSymptom(3, 11 + index / 10),
    );
    await renderReport({ meals: [buildPastMeal(3, 8)], symptoms });

    await pressByRole('button', 'See all 300');

    expect(screen.getByText(/300 episodes followed dairy/)).toBeVisible();
    expect(screen.getAllByText(/after Pasta/).length).toBeLessThan(50);
  });

  it('names the filtered type in the episode list', async () => {
    await renderReport(buildClearPattern(), `triggerId=${DAIRY_ID}&symptomType=fussiness`);

    await pressByRole('button', /See all/);

    expect(screen.getByText(/episodes of fussiness followed dairy/)).toBeVisible();
  });

  it('explains the method with the figures of this trigger', async () => {
    await renderReport(buildClearPattern());

    await pressByRole('button', /How this is calculated/);

    expect(screen.getByText(/80% against 20%, or 4.0× as common/)).toBeVisible();
    expect(screen.getByText('Less than 1 time in 100')).toBeVisible();
  });

  it('states no chance in the method below five exposures', async () => {
    await renderReport(buildComparedDays({ exposed: [4, 4], unexposed: [0, 20] }));

    await pressByRole('button', /How this is calculated/);

    expect(screen.getByText('Not yet: 1 more exposure needed')).toBeVisible();
    expect(screen.queryByText(/in 100/)).toBeNull();
  });

  it('has nothing to report for a trigger without exposures', async () => {
    await renderReport();

    expect(screen.getByText('There are no exposures in the last 60 days.')).toBeVisible();
  });
});
