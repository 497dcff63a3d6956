import type { Page } from '@playwright/test';

import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import {
  buildBottleEpisodeRecords,
  buildNursingEpisodeRecords,
  buildSolidsEpisodeRecords,
} from '@/testing/episodeFactories';
import { buildBaby, buildBottleFeed, buildMeal, buildTrigger } from '@/testing/factories';
import {
  buildPastFactor,
  buildPastMeal,
  buildPastSymptom,
  DAIRY_ID,
  EGG_ID,
  getPastTime,
  SOY_ID,
} from '@/testing/signalFactories';

import { expect, scene } from '../../../e2e/harness/screenshots';
import { ALL_SIZES } from '../sceneHelpers';

const LAYOUT_OPTIONS = { ...ALL_SIZES, isFullLength: true };
const SYMPTOM_TYPES = ['fussiness', 'mucus_in_stool', 'fussiness', 'rash', 'gas'];
const LONG_TRIGGER = buildTrigger({ name: 'Onion, garlic and other allium' });

/** 46 days in which the triggers cover every evidence state, and the chart has gaps. */
function buildEvidenceRecords(): object {
  const { gluten, tree_nuts, corn } = BUILT_IN_TRIGGER_BY_CODE;
  const days = Array.from({ length: 53 }, (_, index) => index + 2).filter(
    (day) => day < 21 || day > 27,
  );
  const isDairyDay = (day: number): boolean => day % 5 < 2;
  const buildMeals = (
    name: string,
    triggerId: string,
    mealDays: number[],
    hour: number,
  ): object[] =>
    mealDays.map((day) =>
      buildMeal({ name, eatenAt: getPastTime(day, hour), triggerIds: [triggerId] }),
    );
  return {
    triggers: [LONG_TRIGGER],
    meals: [
      ...buildMeals('Toast', gluten.id, days, 8),
      ...buildMeals('Latte', DAIRY_ID, days.filter(isDairyDay), 9),
      ...buildMeals('Tofu stir-fry', SOY_ID, [5, 10, 11, 12, 16, 19, 36, 44, 48, 41], 9),
      ...buildMeals('Popcorn', corn.id, [3, 6, 9, 15, 31, 45, 46, 50], 9),
      ...buildMeals(
        'Omelet',
        EGG_ID,
        days.filter((day) => day % 4 === 0),
        9,
      ),
      ...buildMeals('Leek soup', LONG_TRIGGER.id, [4, 8, 13, 18, 33, 40], 9),
      ...buildMeals('Almonds', tree_nuts.id, [3, 12, 38], 10),
    ],
    symptoms: days
      .filter((day) => (isDairyDay(day) ? day % 10 !== 0 || day < 25 : day % 7 === 5))
      .map((day) =>
        buildPastSymptom(day, 15 + (day % 4), {
          type: SYMPTOM_TYPES[day % 7] ?? 'fussiness',
          severity: 1 + Math.floor(day / 22) + (day % 3),
        }),
      ),
    otherFactors: [buildPastFactor(29, 28)],
    bottleFeeds: [buildBottleFeed()],
  };
}

async function pressFirstButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

scene('insights and its reports', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/insights', records: buildEvidenceRecords() });
  await expect(page.getByText('See the report')).toBeVisible();
  await capture('insights', LAYOUT_OPTIONS);

  await pressFirstButton(page, /^Dairy/);
  await capture('insights-report-clear-pattern', LAYOUT_OPTIONS);
  await pressFirstButton(page, /^How this is calculated/);
  await capture('insights-method', LAYOUT_OPTIONS);
  await pressFirstButton(page, 'Back');
  await pressFirstButton(page, /^See all/);
  await capture('insights-episodes');
});

scene('reports with other evidence', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/insights', records: buildEvidenceRecords() });
  for (const [name, rowName] of [
    ['early-hint', /Early hint/],
    ['chance', /Could be chance/],
    ['no-pattern', /No pattern so far/],
    ['no-baseline', /Can’t compare yet/],
    ['insufficient', /Not enough data/],
  ] as const) {
    await pressFirstButton(page, rowName);
    await capture(`insights-report-${name}`, { isFullLength: true });
    await pressFirstButton(page, 'Back');
  }

  await page.getByRole('radio', { name: 'Rash' }).click();
  await capture('insights-filtered');
  await pressFirstButton(page, /^Onion/);
  await capture('insights-report-filtered', { variants: ['small'] });
});

scene('insights with an empty diary', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/insights' });
  await expect(page.getByText('Start with what you ate last.')).toBeVisible();
  await capture('insights-empty', { variants: ['small'] });
});

for (const [name, text, records] of [
  ['untagged', /once it’s tagged/, { meals: [buildPastMeal(1, 8, [])] }],
  ['no-symptoms', /No symptoms to compare/, { meals: [buildPastMeal(1, 8)] }],
  [
    'unreached-meals',
    /aren’t counted yet/,
    { babies: [buildBaby({ mode: 'pumping' })], meals: [buildPastMeal(1, 8)] },
  ],
] as const) {
  scene(`insights, ${name}`, async ({ page, phone, capture }) => {
    await phone.openApp({ route: '/insights', records });
    await expect(page.getByText(text)).toBeVisible();
    await capture(`insights-${name}`);
  });
}

scene('report without exposures', async ({ page, phone, capture }) => {
  await phone.openApp({ route: `/report?triggerId=${DAIRY_ID}` });
  await expect(page.getByText('Nothing to report')).toBeVisible();
  await capture('insights-report-empty');
});

for (const [name, records] of Object.entries({
  bottle: buildBottleEpisodeRecords(),
  nursing: buildNursingEpisodeRecords(),
  solids: buildSolidsEpisodeRecords(),
  'long-text': {
    babies: [buildBaby({ name: 'Alexandria-Josephine Wolfeschlegel' })],
    meals: [
      buildMeal({
        name: 'Slow-cooked miso ramen with marinated tofu and spring onions',
        eatenAt: getPastTime(4, 22),
        triggerIds: [SOY_ID],
      }),
    ],
    symptoms: [
      buildPastSymptom(1, 21.5, {
        type: 'Arching back after every feed',
        note: 'Would not settle in the carrier or the crib, and pulled her knees up.',
      }),
    ],
  },
})) {
  scene(`exposure chain, ${name}`, async ({ page, phone, capture }) => {
    await phone.openApp({ route: `/report?triggerId=${SOY_ID}`, records });
    await pressFirstButton(page, /(h|min) after/);
    await expect(page.getByText('Why it’s linked')).toBeVisible();
    await capture(`insights-chain-${name}`, LAYOUT_OPTIONS);
  });
}
