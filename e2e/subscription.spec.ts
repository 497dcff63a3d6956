import { buildTriggers } from '@/testing/triggerFactories';

import { expect, test } from './harness/fixtures';

const VERIFY_URL = '**/subscription/verify';

test('buying Pro in the upgrade sheet unlocks the extra triggers', async ({ page, phone }) => {
  const records = { triggers: buildTriggers(['Oats', 'Rice', 'Beef', 'Kiwi']) };
  const account = await phone.openApp({ route: '/triggers', plan: 'free', records });
  await page.getByRole('button', { name: 'New trigger' }).click();

  await page.getByRole('button', { name: /^Get Pro/ }).click();

  await expect(page.getByText('Welcome to Pro')).toBeVisible();
  await expect(page.getByText('Locked', { exact: true })).toHaveCount(0);
  expect((await account.request('GET', '/account')).proExpiresAt).not.toBeNull();
});

test('a purchase after a cancelled one succeeds', async ({ page, phone }) => {
  await phone.openApp({ route: '/subscription', plan: 'free' });
  await phone.updateSettings({ billingOutcome: 'cancel' });
  await page.getByRole('button', { name: /^Get Pro/ }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await phone.updateSettings({ billingOutcome: 'success' });

  await page.getByRole('button', { name: /^Get Pro/ }).click();

  await expect(page.getByRole('heading', { name: 'Milktrail Pro' })).toBeVisible();
});

test('an unverified receipt survives a restart and verifies on retry', async ({ page, phone }) => {
  await phone.openApp({ route: '/subscription', plan: 'free' });
  await page.route(VERIFY_URL, (route) => route.abort('timedout'));
  await page.getByRole('button', { name: /^Get Pro/ }).click();
  await expect(page.getByText('Your purchase isn’t confirmed yet')).toBeVisible();
  // Without the account renewal, the sync loop cannot retry the receipt before the user does.
  await page.route('**/auth/refresh', (route) => route.abort('timedout'));
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Free plan' })).toBeVisible();
  await page.unroute(VERIFY_URL);

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Milktrail Pro' })).toBeVisible();
});

test('a refused receipt leaves the plan free and offers a retry', async ({ page, phone }) => {
  await phone.updateSettings({ billingOutcome: 'refused' });
  await phone.openApp({ route: '/subscription', plan: 'free' });

  await page.getByRole('button', { name: /^Get Pro/ }).click();

  await expect(page.getByText('We couldn’t confirm this purchase')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeEnabled();
  await expect(page.getByRole('heading', { name: 'Free plan' })).toBeVisible();
});

test('restoring an earlier purchase activates Pro', async ({ page, phone }) => {
  await phone.updateSettings({ storedReceipt: `fake-pro:${crypto.randomUUID()}` });
  await phone.openApp({ route: '/subscription', plan: 'free' });

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByRole('heading', { name: 'Milktrail Pro' })).toBeVisible();
});
