import type { Page } from '@playwright/test';

import { buildMeal } from '@/testing/factories';

import { fillCredentials, getButton, logSymptom, signInWithPassword } from './harness/accountSteps';
import {
  createAccount,
  createEmail,
  expect,
  readLastMail,
  readLinkCode,
  readMails,
  test,
} from './harness/fixtures';

function getTodayHeading(page: Page) {
  return page.getByRole('heading', { name: 'Today' });
}

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('a new account passes onboarding and has 14 trial days', async ({ page, phone }) => {
  await phone.openApp({ account: null });
  await getButton(page, 'Create account').click();
  await fillCredentials(page, createEmail());
  await getButton(page, 'Start my free trial').click();

  await page.getByRole('textbox', { name: 'Baby’s name' }).fill('Zoë');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Birth date: Choose a date').click();
  await phone.fillPicker('2026-11-20');
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Nursing and pumping' }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await getButton(page, 'Start logging').click();

  await expect(getTodayHeading(page)).toBeVisible();
  await expect(page.getByText('14 days left in your free trial')).toBeVisible();
});

test('a mailed link signs in once and allows a new password', async ({
  page,
  phone,
  secondPhone,
}) => {
  const { email } = await createAccount({ records: { meals: [buildMeal()] } });
  await phone.openApp({ account: null });
  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(` ${email.toUpperCase()} `);
  await getButton(page, 'Email me a link').click();
  await getButton(page, 'Send link').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await expect.poll(() => readMails(email).length).toBe(2);
  const route = `/auth/verify?code=${await readLinkCode(email)}`;

  await page.goto(route);

  await expect(getButton(page, /^Pasta/)).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Set a password/).click();
  await page.getByLabel('New password', { exact: true }).fill('night owl 3am');
  await getButton(page, 'Save password').click();
  await expect(page.getByText('Password saved')).toBeVisible();

  await secondPhone.openApp({ account: null, route });
  await expect(secondPhone.page.getByText('This link was already used')).toBeVisible();
  await getButton(secondPhone.page, 'Close').click();
  await signInWithPassword(secondPhone.page, email, 'night owl 3am');
  await expect(getTodayHeading(secondPhone.page)).toBeVisible();
});

test('a corrected address is confirmed by its link, which keeps the password', async ({
  page,
  phone,
}) => {
  const correctedEmail = createEmail();
  await phone.openApp({ route: '/settings' });
  await getButton(page, /^Email not confirmed/).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(correctedEmail);
  await getButton(page, 'Send a new link').click();
  await expect(page.getByText('Check your email')).toBeVisible();

  await page.goto(`/auth/verify?code=${await readLinkCode(correctedEmail)}`);

  await expect(page.getByText('Email confirmed')).toBeVisible();
  await getButton(page, 'Continue').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(getButton(page, 'Set a new password')).toBeVisible();
  await expect(page.getByText('Email not confirmed')).toBeHidden();
});

test('an offline entry survives a restart and reaches a second phone', async ({
  page,
  phone,
  secondPhone,
}) => {
  const account = await phone.openApp();
  await phone.goOffline();
  await logSymptom(page, 'Rash');

  await page.reload();
  await expect(getButton(page, /^Rash.*Not synced/)).toBeVisible();
  await phone.goOnline();

  await expect(page.getByText('Not synced')).toBeHidden();
  await secondPhone.openApp({ account: null });
  await signInWithPassword(secondPhone.page, account.email);
  await expect(getButton(secondPhone.page, /^Rash/)).toBeVisible();
});

test('an offline entry syncs after a 401 and a new sign-in', async ({ page, phone }) => {
  const account = await phone.openApp();
  await phone.goOffline();
  await logSymptom(page, 'Gas');
  // A new password revokes the token of every other session.
  await account.request('PUT', '/account/password', { password: 'night owl 3am' });
  await page.reload();
  await expect(getTodayHeading(page)).toBeVisible();

  await phone.goOnline();
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await signInWithPassword(page, account.email, 'night owl 3am');

  await expect(getButton(page, /^Gas/)).toBeVisible();
  await expect.poll(() => account.fetchRecords('symptoms')).toMatchObject([{ type: 'gas' }]);
});

test('the next user of a phone sees no entry of the previous one', async ({ page, phone }) => {
  const nextAccount = await createAccount();
  await phone.openApp();
  await phone.goOffline();
  await logSymptom(page, 'Rash');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText(/hasn’t synced yet|haven’t synced yet/)).toBeVisible();
  await getButton(page, 'Sign out anyway').click();
  await expect(getButton(page, 'Create account')).toBeVisible();
  await phone.goOnline();

  await signInWithPassword(page, nextAccount.email);

  await expect(getTodayHeading(page)).toBeVisible();
  await expect(getButton(page, /^Rash/)).toBeHidden();
  expect(await nextAccount.fetchRecords('symptoms')).toEqual([]);
});

test('account deletion wipes this phone, and a second one when it connects', async ({
  page,
  phone,
  secondPhone,
}) => {
  const account = await phone.openApp({ route: '/settings', records: { meals: [buildMeal()] } });
  await secondPhone.openApp({ account });
  await expect(getButton(secondPhone.page, /^Pasta/)).toBeVisible();
  await secondPhone.goOffline();

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete forever').click();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await secondPhone.goOnline();

  await expect(secondPhone.page.getByText('Your account was deleted')).toBeVisible();
  expect(await readStorage(page)).not.toMatch(/Pasta|Nora|@example/);
  expect(await readStorage(secondPhone.page)).not.toMatch(/Pasta|Nora|@example/);
});

test('a support message is mailed after a failed send', async ({ page, phone }) => {
  const message = `Crème, "light" <b>jam</b> ${createEmail()}`;
  await phone.openApp({ route: '/support' });
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
  await phone.goOffline();
  await getButton(page, 'Send message').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await phone.goOnline();

  await getButton(page, 'Try again').click();

  await expect(page.getByText('Message sent')).toBeVisible();
  expect(await readLastMail(message)).toContain(message);
});
