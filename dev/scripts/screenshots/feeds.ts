import {
  buildBaby,
  buildBottleFeed,
  buildId,
  buildMilkBatch,
  buildNursingFeed,
  buildOtherFactor,
  buildSymptom,
} from '@/testing/factories';
import {
  buildPastMeal,
  DAIRY_ID,
  EGG_ID,
  getPastDate,
  getPastTime,
  SOY_ID,
} from '@/testing/signalFactories';

import { expect, scene } from '../../../e2e/harness/screenshots';
import { ALL_SIZES, pressButton } from '../sceneHelpers';

const twin = buildBaby({
  id: buildId(),
  name: 'Maximiliana-Josephine Featherstonehaugh',
  feedingModePeriods: [
    { startDate: '2026-10-01', mode: 'nursing' },
    { startDate: '2026-12-07', mode: 'both' },
  ],
});
const babies = [buildBaby(), twin];

function buildInventory() {
  const milkBatches = [
    buildMilkBatch({ expressedAt: getPastTime(41, 7), volumeMl: 150 }),
    buildMilkBatch({ expressedAt: getPastTime(4, 12), volumeMl: 120 }),
    buildMilkBatch({ expressedAt: getPastTime(2, 21.5), volumeMl: 90 }),
    buildMilkBatch({ expressedAt: getPastTime(1, 22), volumeMl: 110 }),
    buildMilkBatch({ expressedAt: getPastTime(0, 12), volumeMl: 80 }),
    buildMilkBatch({ expressedAt: getPastTime(6, 9), volumeMl: 60 }),
    buildMilkBatch({ expressedAt: getPastTime(9, 9), discardedAt: getPastTime(5, 9) }),
  ];
  return {
    milkBatches,
    meals: [
      buildPastMeal(4, 8, [DAIRY_ID, SOY_ID, EGG_ID]),
      buildPastMeal(2, 13, []),
      buildPastMeal(1, 19, [SOY_ID]),
      buildPastMeal(0, 8, [DAIRY_ID]),
    ],
    bottleFeeds: [
      buildBottleFeed({ batchId: milkBatches[1].id, fedAt: getPastTime(3, 20), volumeMl: 70 }),
      buildBottleFeed({ batchId: milkBatches[5].id, fedAt: getPastTime(5, 20) }),
    ],
  };
}

const pressRadio = (page, name) => page.getByRole('radio', { name }).click();

scene('nursing editor', async ({ page, phone, capture }) => {
  const nursingFeeds = [buildNursingFeed({ startedAt: getPastTime(0, 12.5), minutes: 20 })];
  await phone.openApp({ route: '/nursing', records: { nursingFeeds } });
  await expect(page.getByText('Last nursed 2 h ago')).toBeVisible();
  await capture('nursing-editor', ALL_SIZES);
});

scene('first nursing feed with twins', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/nursing', records: { babies } });
  await pressRadio(page, twin.name);
  await capture('nursing-editor-twins', { variants: ['small'] });
});

scene('baby deleted on another phone', async ({ page, phone, capture }) => {
  const account = await phone.openApp({ route: '/nursing', records: { babies } });
  await pressRadio(page, twin.name);
  await account.request('DELETE', `/babies/${twin.id}`);
  await expect(page.getByText('That baby was deleted')).toBeVisible();
  await capture('nursing-editor-deleted-baby');
});

scene('bottle with no bag chosen', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/bottle', records: buildInventory() });
  await pressRadio(page, /^60 ml$/);
  await pressButton(page, 'Save for Nora');
  await expect(page.getByText('Choose a bag, or Unknown source.')).toBeVisible();
  await capture('bottle-editor-no-source', { variants: ['small'] });
});

scene('pump editor', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/pump', records: buildInventory() });
  await pressRadio(page, '120 ml');
  await capture('pump-editor', ALL_SIZES);
});

scene('milk stash', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/milk-stash', records: buildInventory() });
  await expect(page.getByText('Diet not logged')).toBeVisible();
  await capture('milk-stash', ALL_SIZES);

  await pressRadio(page, 'Used or discarded');
  await capture('milk-stash-finished');

  await pressRadio(page, 'In stash');
  await pressButton(page, /^50 ml left/);
  await page.getByRole('textbox', { name: 'Amount in ml' }).fill('30');
  await pressButton(page, 'Save changes');
  await expect(page.getByText('was already fed')).toBeVisible();
  await capture('pump-editor-error', { variants: ['small'], isFullLength: true });
});

scene('bag discarded offline', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/milk-stash', records: buildInventory() });
  await expect(page.getByText('Diet not logged')).toBeVisible();
  await phone.goOffline();
  await pressButton(page, /^Discard the bag pumped Wed, Dec 2/);
  await expect(page.getByText('Not synced')).toBeVisible();
  await capture('milk-stash-discarded');
});

scene('no pumped milk', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/milk-stash' });
  await expect(page.getByText('No pumped milk yet')).toBeVisible();
  await capture('milk-stash-empty');

  await page.goto('/bottle');
  await expect(page.getByText('Your stash is empty')).toBeVisible();
  await capture('bottle-editor-empty');
});

scene('bottle editor', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/bottle', records: buildInventory() });
  await pressButton(page, 'See all 5 bags');
  await expect(page.getByText('Choose a bag')).toBeVisible();
  await capture('bottle-picker', { variants: ['small'] });

  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /^50 ml left/ })
    .click();
  await pressRadio(page, 'All 50 ml');
  await capture('bottle-editor', { ...ALL_SIZES, isFullLength: true });

  await page.getByRole('textbox', { name: 'Amount in ml' }).fill('90');
  await pressButton(page, 'Save for Nora');
  await expect(page.getByText('That bag has 50 ml left')).toBeVisible();
  await capture('bottle-editor-error');
});

scene('other factor editor', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/factor' });
  await pressRadio(page, 'Teething');
  await capture('factor-editor', ALL_SIZES);

  await pressRadio(page, 'Until a date');
  await capture('factor-editor-end-date');
});

scene('ongoing factors', async ({ page, phone, capture }) => {
  const otherFactors = [
    buildOtherFactor({ startDate: getPastDate(2), endDate: null }),
    buildOtherFactor({ babyId: twin.id, type: 'developmental_leap', endDate: null }),
  ];
  await phone.openApp({ records: { babies, otherFactors, symptoms: [buildSymptom()] } });
  await expect(page.getByRole('button', { name: 'End Teething' })).toBeVisible();
  await capture('factor-ongoing', ALL_SIZES);

  await pressButton(page, 'End Teething');
  await expect(page.getByRole('button', { name: 'Ended Teething' })).toBeVisible();
  await capture('factor-ended', { variants: ['small'] });
});

scene('babies', async ({ page, phone, capture }) => {
  const symptoms = [buildSymptom({ babyId: twin.id })];
  await phone.openApp({ route: '/babies', records: { babies, symptoms } });
  await expect(page.getByRole('button', { name: twin.name })).toBeVisible();
  await capture('baby-list', ALL_SIZES);

  await pressButton(page, 'Add a baby');
  await expect(page.getByRole('button', { name: 'Save baby' })).toBeVisible();
  await capture('baby-editor-new');

  await pressButton(page, 'Close');
  await pressButton(page, twin.name);
  await page.getByRole('radio', { name: 'Pumping', exact: true }).click();
  await capture('baby-editor-mode-change', { variants: ['small'], isFullLength: true });

  await pressButton(page, 'Delete baby');
  await expect(page.getByRole('button', { name: 'Keep it' })).toBeVisible();
  await capture('baby-delete', { variants: ['small'] });
});
