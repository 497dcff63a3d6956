import { expect, test } from './harness/fixtures';

test('a symptom two hours in the future is not saved', async ({ page, phone }) => {
  const account = await phone.openApp({ route: '/symptom' });
  await page.getByRole('radio', { name: 'Fussiness' }).click();
  await page.getByRole('radio', { name: '4, Strong' }).click();
  await page.getByRole('button', { name: 'Pick a time' }).click();
  await phone.fillPicker('17:00');

  await page.getByRole('button', { name: 'Save for Nora' }).click();

  await expect(page.getByText('That time is in the future')).toBeVisible();
  expect(await account.fetchRecords('symptoms')).toEqual([]);
});

test('a symptom saved on one phone appears live on the other', async ({
  page,
  phone,
  secondPhone,
}) => {
  const account = await phone.openApp({ route: '/symptom' });
  await secondPhone.openApp({ account });
  await expect(secondPhone.page.getByText('Nothing logged yet today')).toBeVisible();
  await page.getByRole('radio', { name: 'Rash' }).click();
  await page.getByRole('radio', { name: '2, Mild' }).click();

  await page.getByRole('button', { name: 'Save for Nora' }).click();

  await expect(secondPhone.page.getByRole('button', { name: /Rash/ })).toBeVisible();
});
