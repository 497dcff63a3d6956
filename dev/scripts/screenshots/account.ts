import type { Page } from '@playwright/test';

import { buildBaby, buildId, buildMeal } from '@/testing/factories';

import {
  fillCredentials,
  getButton,
  logSymptom,
  signInWithPassword,
} from '../../../e2e/harness/accountSteps';
import { createAccount, createEmail, readLinkCode } from '../../../e2e/harness/fixtures';
import { expect, scene } from '../../../e2e/harness/screenshots';
import { ALL_SIZES } from '../sceneHelpers';

const LONG_NAME = 'Maximiliana-Josephine Featherstonehaugh';

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({
    timeout: 10_000,
  });
}

function stubErrorResponse(page: Page, path: string, body: object) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route(`**${path}`, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 400, headers, json: { message: '', ...body } })
      : route.fallback(),
  );
}

scene('sign-up and onboarding', async ({ page, phone, capture }) => {
  await phone.openApp({ account: null });
  await waitForText(page, 'No card needed');
  await capture('welcome', ALL_SIZES);
  await getButton(page, 'Create account').click();
  await capture('sign-up', ALL_SIZES);
  await fillCredentials(page, 'ana@example', 'short');
  await getButton(page, 'Start my free trial').click();
  await capture('sign-up-invalid');
  await fillCredentials(page, createEmail());
  await getButton(page, 'Start my free trial').click();

  await page.getByRole('textbox', { name: 'Baby’s name' }).fill('Nora');
  await capture('onboarding-name', ALL_SIZES);
  await getButton(page, 'Continue').click();
  await capture('onboarding-birth-date');
  await getButton(page, 'Birth date: Choose a date').click();
  await phone.fillPicker('2026-10-01');
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Nursing and pumping' }).click();
  await capture('onboarding-feeding-mode', ALL_SIZES);
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox').click();
  await capture('onboarding-disclaimer', ALL_SIZES);
});

scene('onboarding with a long name', async ({ page, phone, capture }) => {
  await phone.openApp({ records: { babies: [] } });
  await page.getByRole('textbox', { name: 'Baby’s name' }).fill(LONG_NAME);
  await getButton(page, 'Continue').click();
  await waitForText(page, 'Step 2 of 3');
  await getButton(page, 'Continue').click();
  await capture('onboarding-long-name', ALL_SIZES);
});

scene('sign-in', async ({ page, phone, capture }) => {
  await phone.openApp({ account: null });
  await getButton(page, 'Sign in').click();
  await capture('sign-in', ALL_SIZES);
  await fillCredentials(page, createEmail());
  await phone.goOffline();
  await getButton(page, 'Sign in').click();
  await waitForText(page, 'Try again');
  await capture('sign-in-unreachable');
  await page.route('**/auth/login', () => undefined);
  await getButton(page, 'Try again').click();
  await waitForText(page, 'taking longer');
  await capture('sign-in-slow');
});

scene('restoring', async ({ page, phone, capture }) => {
  const { email } = await createAccount();
  await phone.openApp({ account: null });
  let abortPull;
  const abortRequested = new Promise((resolve) => (abortPull = resolve));
  await page.route('**/sync?*', (route) => abortRequested.then(() => route.abort()));
  await signInWithPassword(page, email);
  await waitForText(page, 'Getting your diary ready');
  await capture('restoring');
  abortPull();
  await waitForText(page, 'Couldn’t load your diary');
  await capture('restoring-failed', ALL_SIZES);
});

scene('sign-in link', async ({ page, phone, capture }) => {
  await phone.openApp({ account: null, route: '/sign-in-link' });
  await page.getByRole('textbox', { name: 'Email' }).fill(createEmail());
  await capture('link-request');
  await getButton(page, 'Send link').click();
  await waitForText(page, 'Check your email');
  await capture('link-sent', ALL_SIZES);
  for (const reason of ['expired', 'used', 'invalid']) {
    await stubErrorResponse(page, '/auth/verify', { code: `link_${reason}` });
    await page.goto('/auth/verify?code=abc');
    await waitForText(page, 'Get a new link');
    await capture(`link-${reason}`);
  }
});

scene('link of another account', async ({ page, phone, capture }) => {
  const { email } = await createAccount();
  await phone.openApp({ route: `/auth/verify?code=${await readLinkCode(email)}` });
  await waitForText(page, 'Switch to another account?');
  await capture('link-other-account', ALL_SIZES);

  await getButton(page, 'Switch account').click();
  await waitForText(page, 'Timeline');
});

scene('settings', async ({ page, phone, capture }) => {
  const account = await phone.openApp({ route: '/settings' });
  await getButton(page, /^Email not confirmed/).waitFor();
  await capture('settings-unconfirmed', ALL_SIZES);
  await page.goto(`/auth/verify?code=${await readLinkCode(account.email)}`);
  await waitForText(page, 'Email confirmed');
  await capture('link-confirmed');
  await page.goto('/settings');
  await waitForText(page, 'Everything is synced');
  await capture('settings', { isFullLength: true });
  await getButton(page, 'Medical disclaimer').click();
  await capture('disclaimer');
  await getButton(page, 'Back').click();
  await getButton(page, 'Set a new password').click();
  await capture('password');
  await account.request('PUT', '/account/password', { password: 'night owl 3am' });
  await page.goto('/');
  await waitForText(page, 'Please sign in again');
  await capture('welcome-session-expired', ALL_SIZES);
});

scene('settings on the free plan', async ({ page, phone, capture }) => {
  const babies = [buildBaby(), buildBaby({ id: buildId(), name: LONG_NAME })];
  await phone.openApp({ route: '/settings', plan: 'free', records: { babies } });
  await waitForText(page, 'Your diary');
  await capture('settings-free', { ...ALL_SIZES, isFullLength: true });
  await getButton(page, /^Email not confirmed/).click();
  await getButton(page, 'Send a new link').click();
  await waitForText(page, 'Check your email');
  await capture('email-link-sent', ALL_SIZES);
});

scene('support and account deletion', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/support', plan: 'pro' });
  await page.getByRole('textbox', { name: 'Message' }).fill('Can I export each twin separately?');
  await phone.goOffline();
  await getButton(page, 'Send message').click();
  await waitForText(page, 'Try again');
  await capture('support-failed', ALL_SIZES);
  await phone.goOnline();
  await getButton(page, 'Try again').click();
  await waitForText(page, 'Message sent');
  await capture('support-sent');

  await page.goto('/delete-account');
  await waitForText(page, 'This erases everything');
  await capture('delete-account');
  await getButton(page, 'Delete my account').click();
  await waitForText(page, 'Delete forever');
  await capture('delete-account-confirmation');
  await phone.goOffline();
  await getButton(page, 'Delete forever').click();
  await waitForText(page, 'reach Milktrail');
  await capture('delete-account-failed', ALL_SIZES);
  await phone.goOnline();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete forever').click();
  await waitForText(page, 'Your account was deleted');
  await capture('welcome-account-deleted');
});

scene('sync status', async ({ page, phone, capture }) => {
  const meal = buildMeal({ name: 'Slow-cooked lentil and coconut curry with garlic naan' });
  const account = await phone.openApp({ route: '/sync-status', records: { meals: [meal] } });
  await waitForText(page, 'Last connected');
  await capture('sync-status');

  await phone.goOffline();
  await getButton(page, 'Back').click();
  await logSymptom(page, 'Rash');
  await getButton(page, /^Slow-cooked/).click();
  await page.getByRole('textbox', { name: 'Meal name' }).fill(`${meal.name} and rice`);
  await getButton(page, /^Save( meal)?$/).click();
  await waitForText(page, 'Meal saved');
  await page.goto('/sync-status');
  await waitForText(page, 'can’t be reached');
  await capture('sync-status-offline');
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await waitForText(page, 'Sign out anyway');
  await capture('sign-out-unsynced');

  await account.request('DELETE', `/meals/${meal.id}`);
  const fields = { startedAt: ['Enter a valid time.'] };
  await stubErrorResponse(page, '/symptoms', { code: 'invalid', fields });
  await phone.goOnline();
  await page.goto('/');
  await waitForText(page, '2 entries couldn’t sync');
  await capture('sync-notice');
  await getButton(page, /^2 entries couldn’t sync/).click();
  await capture('sync-status-failed', ALL_SIZES);
  await getButton(page, 'Edit').click();
  await waitForText(page, 'This couldn’t sync');
  await capture('sync-failed-editor');
});

scene('unreadable storage', async ({ page, phone, capture }) => {
  await phone.openApp();
  await waitForText(page, 'Timeline');
  await page.evaluate(() => {
    const shardKey = Object.keys(localStorage).find((key) => key.includes('/records/'));
    localStorage.setItem(shardKey.replace('/records/', '/queue/'), '{');
  });
  await page.reload();
  await waitForText(page, 'couldn’t be read');
  await capture('sync-quarantine');
});
