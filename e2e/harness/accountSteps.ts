import { expect, type Page } from '@playwright/test';

import { PASSWORD } from './accounts';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function fillCredentials(page: Page, email: string, password = PASSWORD) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

/** Starts on Welcome. */
export async function signInWithPassword(page: Page, email: string, password = PASSWORD) {
  await getButton(page, 'Sign in').click();
  await fillCredentials(page, email, password);
  await getButton(page, 'Sign in').click();
}

/** Starts and ends on Today. */
export async function logSymptom(page: Page, typeLabel: string) {
  await getButton(page, 'Symptom').click();
  await page.getByRole('radio', { name: typeLabel }).click();
  await page.getByRole('radio', { name: '2, Mild' }).click();
  await getButton(page, /^Save for/).click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
}
