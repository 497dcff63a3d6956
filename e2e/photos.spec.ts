import { readdirSync } from 'node:fs';
import path from 'node:path';

import { BABY_ID } from '@/testing/factories';

import { expect, test } from './harness/fixtures';
import { getTestEnvironment } from './harness/testEnvironment';

const IMAGE_PATHS = ['icon.png', 'splash.png'].map((name) =>
  path.join(__dirname, '../apps/mobile/assets', name),
);

async function saveSymptomWithPhotos(page) {
  await page.getByRole('radio', { name: 'Rash' }).click();
  await page.getByRole('radio', { name: '4, Strong' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(IMAGE_PATHS);
  await expect(page.getByRole('button', { name: 'View photo 2' })).toBeVisible();
  await page.getByRole('button', { name: 'Save for Nora' }).click();
  await expect(page.getByRole('button', { name: /Rash.*2 photos/ })).toBeVisible();
}

async function expectPhotosToDisplay(page) {
  await page.getByRole('button', { name: /Rash.*2 photos/ }).click();
  for (const name of ['View photo 1', 'View photo 2']) {
    await expect(page.getByRole('button', { name }).locator('img')).toHaveJSProperty(
      'naturalWidth',
      1024,
    );
  }
}

/** The number of a user's photo files on the server, then on the phone of each of `pages`. */
async function countPhotoFiles(userId, pages) {
  const serverPaths = readdirSync(getTestEnvironment().mediaDirectory, { recursive: true });
  const serverCount = serverPaths.filter(
    (filePath) => filePath.includes(userId) && filePath.endsWith('.jpg'),
  ).length;
  const countCachedFiles = async (name) => (await (await caches.open(name)).keys()).length;
  const phoneCounts = pages.map((page) => page.evaluate(countCachedFiles, `photos-${userId}`));
  return [serverCount, ...(await Promise.all(phoneCounts))];
}

test('a symptom with two photos, logged offline, syncs after reconnecting', async ({
  page,
  phone,
  secondPhone,
}) => {
  const account = await phone.openApp({ route: '/symptom' });
  await expect(page.getByText('What did you notice?')).toBeVisible();
  await phone.goOffline();
  await saveSymptomWithPhotos(page);
  await expect(page.getByText('Not synced')).toBeVisible();

  await phone.goOnline();

  await expect(page.getByText('Not synced')).toBeHidden();
  await expectPhotosToDisplay(page);
  await secondPhone.openApp({ account });
  await expectPhotosToDisplay(secondPhone.page);
});

test('Undo restores a deleted symptom with its photos on every phone', async ({
  page,
  phone,
  secondPhone,
}) => {
  const account = await phone.openApp({ route: '/symptom' });
  await saveSymptomWithPhotos(page);
  await expect(page.getByText('Not synced')).toBeHidden();
  await page.getByRole('button', { name: /Rash.*2 photos/ }).click();
  await page.getByRole('button', { name: 'Delete symptom' }).click();
  await expect(page.getByText('Symptom deleted')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expectPhotosToDisplay(page);
  await secondPhone.openApp({ account });
  await expectPhotosToDisplay(secondPhone.page);
});

test('deleting a baby erases its photo files on both phones and the server', async ({
  page,
  phone,
  secondPhone,
}) => {
  const account = await phone.openApp({ route: '/symptom' });
  await saveSymptomWithPhotos(page);
  await secondPhone.openApp({ account });
  await expectPhotosToDisplay(secondPhone.page);
  const { id: userId } = await account.request('GET', '/account');
  const pages = [page, secondPhone.page];
  expect(await countPhotoFiles(userId, pages)).toEqual([2, 2, 2]);

  await page.goto(`/baby?id=${BABY_ID}`);
  await page.getByRole('button', { name: 'Delete baby' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect.poll(() => countPhotoFiles(userId, pages), { timeout: 30_000 }).toEqual([0, 0, 0]);
});
