import { buildTriggers } from '@/testing/triggerFactories';

import { expect, scene } from '../../../e2e/harness/screenshots';
import { ALL_SIZES } from '../sceneHelpers';

scene('trial', async ({ page, phone, capture }) => {
  await phone.openApp({ now: '2027-01-24T18:00:00Z' });
  const banner = page.getByRole('button', { name: /left in your free trial/ });
  await expect(banner).toContainText('will lock');
  await capture('subscription-trial-ending', { variants: ['small'] });

  await banner.click();
  await expect(page.getByRole('button', { name: /^Get Pro/ })).toBeVisible();
  await capture('subscription-trial', ALL_SIZES);
});

scene('purchase', async ({ page, phone, capture }) => {
  await phone.updateSettings({ billingOutcome: 'unavailable' });
  await phone.openApp({ route: '/subscription', plan: 'free' });
  await expect(page.getByText('Purchases aren’t available right now')).toBeVisible();
  await capture('subscription-unavailable');

  await phone.updateSettings({ billingOutcome: 'refused' });
  await page.reload();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('No purchase to restore')).toBeVisible();
  await capture('subscription-nothing-to-restore');

  await page.getByRole('button', { name: /^Get Pro/ }).click();
  await expect(page.getByText('We couldn’t confirm this purchase')).toBeVisible();
  await capture('subscription-refused', { variants: ['small'] });

  await phone.updateSettings({ billingOutcome: 'success' });
  const pendingRoutes = [];
  await page.route('**/subscription/verify', (route) => pendingRoutes.push(route), { times: 1 });
  await page.getByRole('button', { name: /^Get Pro/ }).click();
  await expect(page.getByText('Confirming your purchase…')).toBeVisible();
  await capture('subscription-verifying');

  await pendingRoutes[0].abort('timedout');
  await expect(page.getByText('Your purchase isn’t confirmed yet')).toBeVisible();
  await capture('subscription-unverified');

  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('heading', { name: 'Milktrail Pro' })).toBeVisible();
  await capture('subscription-pro');
});

scene('upgrade sheet', async ({ page, phone, capture }) => {
  const records = { triggers: buildTriggers(['Oats', 'Rice', 'Beef']) };
  await phone.openApp({ route: '/triggers', plan: 'free', records });
  await page.getByRole('button', { name: 'New trigger' }).click();
  await expect(page.getByRole('button', { name: /^Get Pro/ })).toBeVisible();
  await capture('subscription-upgrade-sheet', ALL_SIZES);

  await page.getByRole('button', { name: /^Get Pro/ }).click();
  await expect(page.getByText('Welcome to Pro')).toBeVisible();
  await capture('subscription-upgrade-done');
});
