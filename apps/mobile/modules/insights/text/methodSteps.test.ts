import { buildBaby } from '@/testing/factories';
import {
  buildComparedDays,
  buildPastMeal,
  buildPastSymptom,
  computeTestInsights,
} from '@/testing/signalFactories';

import { listMethodSteps } from './methodSteps';

function getMethodText(records) {
  const insights = computeTestInsights(records);
  const report = { insights, stat: insights.stats[0], baby: buildBaby(), symptomType: null };
  return JSON.stringify(listMethodSteps(report));
}

it('discloses that a later lag interval is the best of three', () => {
  const dairyDays = [8, 12, 16, 20, 24, 28];
  const records = {
    meals: dairyDays.flatMap((day) => [buildPastMeal(day, 8), buildPastMeal(day - 2, 8, [])]),
    symptoms: dairyDays.map((day) => buildPastSymptom(day, 38)),
  };

  expect(getMethodText(records)).toMatch(/26–50 hours.*We tried each of the three days/);
});

it('explains the substitute for a baseline without symptoms', () => {
  const records = buildComparedDays({ exposed: [3, 6], unexposed: [0, 10] });

  expect(getMethodText(records)).toContain('divide by zero');
});

it('names no substitute when no day has a symptom, since the rate is then 0', () => {
  const records = buildComparedDays({ exposed: [0, 6], unexposed: [0, 10] });

  expect(getMethodText(records)).not.toContain('divide by zero');
});
