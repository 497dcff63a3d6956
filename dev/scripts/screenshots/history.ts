import { expect, scene } from '../../../e2e/harness/screenshots';

scene('History, first use', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/history' });
  await expect(page.getByText('Your diary starts here')).toBeVisible();
  await capture('history-empty');
});

scene('History, filled', async ({ page, phone, capture }) => {
  await phone.openApp({ account: 'demo', route: '/history' });
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await capture('history', { variants: ['small'] });

  await page.getByLabel('Search', { exact: true }).fill('dairy');
  await page.getByRole('checkbox', { name: 'Dates' }).click();
  await page.getByRole('button', { name: /End date/ }).click();
  await phone.fillPicker('2027-01-08');
  await capture('history-filtered', { variants: ['small'] });

  await page.getByLabel('Search', { exact: true }).fill('marzipan');
  await expect(page.getByText('No entries match')).toBeVisible();
  await capture('history-no-match');
});
