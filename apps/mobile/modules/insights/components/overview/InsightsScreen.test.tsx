import { screen } from '@testing-library/react-native';

import * as insightsModule from '@/domain/signals/insights';
import { fillSymptom } from '@/testing/editorSteps';
import { buildBaby, buildBottleFeed, buildId, buildTrigger } from '@/testing/factories';
import { pressByRole, renderApp } from '@/testing/renderApp';
import {
  buildClearPattern,
  buildComparedDays,
  buildPastFactor,
  buildPastMeal,
  buildPastSymptom,
} from '@/testing/signalFactories';

const renderInsights = (records) => renderApp({ route: '/insights', records });

async function logSymptomFromToday() {
  await pressByRole('tab', 'Today');
  await pressByRole('button', /^(Log )?Symptom/i);
  await fillSymptom('Gas', '3, Medium');
  await pressByRole('button', 'Save for Nora');
}

describe('Insights', () => {
  it('shows the empty state for an empty diary', async () => {
    await renderInsights();

    expect(screen.getByText('Log meals and symptoms for a week to see patterns')).toBeVisible();
  });

  it('explains why the meals of a pumping parent reach no baby', async () => {
    await renderInsights({
      babies: [buildBaby({ mode: 'pumping' })],
      meals: [buildPastMeal(1, 8)],
    });

    expect(screen.getByText(/a meal counts once you log a bottle/)).toBeVisible();
  });

  it('offers a custom trigger when no logged meal has a tag', async () => {
    await renderInsights({ meals: [buildPastMeal(1, 8, [])] });

    await pressByRole('button', /Suspect another food/);

    expect(screen.getByRole('heading', { name: 'New trigger' })).toBeVisible();
  });

  it('counts down the exposures that a custom trigger still needs', async () => {
    const trigger = buildTrigger();

    await renderInsights({ triggers: [trigger], meals: [buildPastMeal(1, 8, [trigger.id])] });

    expect(screen.getByRole('button', { name: /Oats/ })).toHaveTextContent(
      /1 exposure · 0.linked.*Not enough data.*4 more to go/,
    );
  });

  it('features a clear pattern with both shares', async () => {
    await renderInsights(buildClearPattern());

    expect(screen.getByRole('button', { name: /See the report/ })).toHaveTextContent(
      /High · 4.0×.*Clear pattern.*Days with dairy8 of 10.*Days without4 of 20/,
    );
  });

  it('does not feature a high signal that could be chance', async () => {
    await renderInsights(buildComparedDays({ exposed: [1, 5], unexposed: [0, 20] }));

    expect(screen.getByRole('button', { name: /Dairy/ })).toHaveTextContent(/HighCould be chance$/);
  });

  it('says why a daily food cannot be compared', async () => {
    await renderInsights(buildComparedDays({ exposed: [8, 10], unexposed: [0, 0] }));

    expect(screen.getByRole('button', { name: /Dairy/ })).toHaveTextContent(
      /Can’t compare yet.*Nearly every logged day had dairy/,
    );
  });

  it('counts the days that other factors leave out', async () => {
    await renderInsights({ ...buildClearPattern(), otherFactors: [buildPastFactor(12, 10)] });

    expect(screen.getByText('3 days left out for other factors')).toBeVisible();
  });

  it('says that other factors leave out every logged symptom', async () => {
    await renderInsights({
      meals: [buildPastMeal(2, 8)],
      symptoms: [buildPastSymptom(1, 14)],
      otherFactors: [buildPastFactor(1)],
    });

    expect(screen.getByText(/Every symptom you logged is on a day with/)).toBeVisible();
  });

  it('counts the bottles of unknown source', async () => {
    await renderInsights({ bottleFeeds: [buildBottleFeed(), buildBottleFeed()] });

    expect(screen.getByText('2 bottles of unknown source left out')).toBeVisible();
  });

  it('carries a custom symptom filter into the report', async () => {
    const type = 'Spit-up & 100% wet?';
    const { meals, symptoms } = buildClearPattern();
    await renderInsights({ meals, symptoms: [...symptoms, buildPastSymptom(4, 15, { type })] });

    await pressByRole('radio', type);
    await pressByRole('button', /Dairy/);

    expect(screen.getByLabelText('Linked symptoms: 1')).toBeVisible();
  });

  it('drops a filter that the other baby has no symptom for', async () => {
    const { meals, symptoms } = buildClearPattern();
    const twin = buildBaby({ id: buildId(), name: 'Theo', birthDate: '2026-10-02' });
    const twinSymptom = buildPastSymptom(4, 15, { type: 'rash', babyId: twin.id });
    await renderInsights({
      babies: [buildBaby(), twin],
      meals,
      symptoms: [...symptoms, twinSymptom],
    });
    await pressByRole('radio', 'Fussiness');

    await pressByRole('button', /Switch baby/);
    await pressByRole('radio', /Theo/);

    expect(screen.getByRole('radio', { name: 'All symptoms' })).toBeChecked();
  });

  it('does not recompute signals for a save while it is hidden', async () => {
    const app = await renderInsights({ meals: [buildPastMeal(1, 8)] });
    const computeInsights = jest.spyOn(insightsModule, 'computeInsights').mockClear();

    await logSymptomFromToday();

    expect(app.getDiary().symptoms).toHaveLength(1);
    expect(computeInsights).not.toHaveBeenCalled();
  });

  it('recomputes once when it is shown after a save', async () => {
    await renderInsights({ meals: [buildPastMeal(1, 8)] });
    await logSymptomFromToday();
    const computeInsights = jest.spyOn(insightsModule, 'computeInsights').mockClear();

    await pressByRole('tab', 'Insights');

    expect(screen.getByRole('button', { name: /Dairy/ })).toHaveTextContent(/1.linked/);
    expect(computeInsights).toHaveBeenCalledTimes(1);
  });

  it('drops an exposure that leaves the period while the app is open', async () => {
    const app = await renderInsights({ meals: [buildPastMeal(59, 8), buildPastMeal(1, 8)] });

    await app.setClock('2027-01-13T00:05:00Z');

    expect(screen.getByRole('button', { name: /Dairy/ })).toHaveTextContent(/1 exposure ·/);
  });
});
