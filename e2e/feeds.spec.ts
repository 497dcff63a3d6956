import {
  BABY_ID,
  buildBaby,
  buildBottleFeed,
  buildId,
  buildMilkBatch,
  buildNursingFeed,
  buildOtherFactor,
  buildSymptom,
} from '@/testing/factories';
import { buildPastMeal, getPastTime } from '@/testing/signalFactories';

import { getButton } from './harness/accountSteps';
import { expect, test } from './harness/fixtures';

async function pickTime(phone, time) {
  await getButton(phone.page, 'Pick a time').click();
  await phone.fillPicker(time);
}

async function deleteBaby(page, name) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Babies/ }).click();
  await page.getByRole('button', { name: `${name} Born` }).click();
  await getButton(page, 'Delete baby').click();
  await getButton(page, 'Delete').click();
}

// A baby who also nurses is exposed at the meal as well as at the bottle.
for (const [mode, exposureText] of [
  ['pumping', '1 exposure'],
  ['both', '2 exposures'],
]) {
  test(`a bottle is traced to the meal before pumping (${mode})`, async ({ page, phone }) => {
    const account = await phone.openApp({
      now: '2027-01-11T23:30:00Z',
      records: { babies: [buildBaby({ mode })] },
    });
    await getButton(page, 'Meal').click();
    await page.getByRole('textbox', { name: 'Meal name' }).fill('Tofu');
    await expect(page.getByRole('checkbox', { name: 'Soy' })).toBeChecked();
    await pickTime(phone, '08:00');
    await getButton(page, 'Save meal').click();

    await getButton(page, 'Pump').click();
    await page.getByRole('textbox', { name: 'Amount in ml' }).fill('100');
    await pickTime(phone, '12:00');
    await getButton(page, 'Save to stash').click();

    await getButton(page, 'Bottle').click();
    await page.getByRole('radio', { name: /100 ml left.*Soy/ }).click();
    await page.getByRole('textbox', { name: 'Amount in ml' }).fill('60');
    await pickTime(phone, '20:00');
    await getButton(page, 'Save for Nora').click();

    await getButton(page, 'Symptom').click();
    await page.getByRole('radio', { name: 'Fussiness' }).click();
    await page.getByRole('radio', { name: '3, Medium' }).click();
    await pickTime(phone, '23:00');
    await getButton(page, 'Save for Nora').click();

    await page.getByRole('tab', { name: 'Insights' }).click();
    await page.getByRole('button', { name: `Soy ${exposureText} · 1 linked` }).click();
    await expect(page.getByLabel('Exposures by bottle: 1')).toBeVisible();
    await page.getByRole('button', { name: 'Fussiness 3 h after a bottle' }).click();
    await expect(page.getByText('60 ml of that milk')).toBeVisible();
    await expect(page.getByText(/8:00\sPM/).filter({ visible: true })).toBeVisible();

    await page.goto('/milk-stash');
    await expect(page.getByRole('button', { name: /40 ml left.*Soy/ })).toBeVisible();
    const [batch] = await account.fetchRecords('milkBatches');
    await expect
      .poll(() => account.fetchRecords('bottleFeeds'))
      .toMatchObject([{ batchId: batch.id, volumeMl: 60, fedAt: '2027-01-11T20:00:00.000Z' }]);
  });
}

test('teething greys a symptom and takes it out of the statistics', async ({ page, phone }) => {
  const account = await phone.openApp({
    route: '/insights',
    records: {
      meals: [buildPastMeal(1, 19)],
      symptoms: [buildSymptom({ startedAt: getPastTime(0, 9) })],
    },
  });
  await expect(page.getByRole('button', { name: 'Dairy 1 exposure · 1 linked' })).toBeVisible();

  await page.getByRole('tab', { name: 'Today' }).click();
  await getButton(page, 'Other factor').click();
  await page.getByRole('radio', { name: 'Teething' }).click();
  await getButton(page, 'Save for Nora').click();

  await expect(page.getByRole('button', { name: /Fussiness.*Possibly other cause/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(page.getByRole('button', { name: 'Dairy 1 exposure · 0 linked' })).toBeVisible();
  await expect(page.getByText('1 day left out for other factors')).toBeVisible();
  await expect
    .poll(() => account.fetchRecords('otherFactors'))
    .toMatchObject([{ type: 'teething', startDate: '2027-01-12', endDate: '2027-01-12' }]);
});

test('deleting a twin removes that diary from both phones and the server', async ({
  page,
  phone,
  secondPhone,
}) => {
  const twin = buildBaby({ id: buildId(), name: 'Theo' });
  const batch = buildMilkBatch({ expressedAt: getPastTime(0, 6) });
  const account = await phone.openApp({
    records: {
      babies: [buildBaby(), twin],
      milkBatches: [batch],
      bottleFeeds: [buildBottleFeed({ babyId: twin.id, batchId: batch.id })],
      nursingFeeds: [buildNursingFeed({ babyId: twin.id })],
      symptoms: [buildSymptom({ babyId: twin.id, type: 'rash' }), buildSymptom({ type: 'gas' })],
      otherFactors: [buildOtherFactor({ babyId: twin.id })],
    },
  });
  await secondPhone.openApp({ account });
  await expect(secondPhone.page.getByRole('button', { name: /Rash/ })).toBeVisible();

  await deleteBaby(page, 'Theo');

  await expect(page.getByRole('button', { name: 'Nora Born' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Theo Born' })).toBeHidden();
  // A restart ends Undo, so the deletion is sent at once.
  await page.goto('/milk-stash');
  await expect(page.getByText('40 ml left')).toBeVisible();
  await expect.poll(() => account.fetchRecords('babies')).toMatchObject([{ id: BABY_ID }]);
  for (const collection of ['bottleFeeds', 'nursingFeeds', 'otherFactors']) {
    expect(await account.fetchRecords(collection)).toEqual([]);
  }
  expect(await account.fetchRecords('symptoms')).toMatchObject([{ type: 'gas' }]);
  await expect
    .poll(() => account.fetchRecords('milkBatches'))
    .toMatchObject([{ deletedBabiesVolumeMl: 60 }]);
  await expect(secondPhone.page.getByRole('button', { name: /Rash/ })).toBeHidden();
});

test('deleting the only baby opens onboarding, and Undo returns to the diary', async ({
  page,
  phone,
}) => {
  await phone.openApp({ records: { symptoms: [buildSymptom()] } });

  await deleteBaby(page, 'Nora');

  await expect(page.getByText('What’s your baby’s name?')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: /Fussiness/ })).toBeVisible();
});
