import { test as base, expect } from '@playwright/test';

import { startApiProxy } from './network';
import { Phone } from './Phone';
import { getTestEnvironment } from './testEnvironment';

export { createAccount, createEmail, PASSWORD } from './accounts';
export { readLastMail, readLinkCode, readMails } from './mail';
export { expect };

interface Fixtures {
  /** The phone that `page` shows. */
  phone: Phone;
  /** A phone with storage and a connection of its own; its page is `secondPhone.page`. */
  secondPhone: Phone;
}

async function providePhone(page, provide) {
  const proxy = await startApiProxy(getTestEnvironment().apiUrl);
  const uncaughtErrors: string[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error.stack || error.message));

  await provide(await Phone.create(page, proxy));

  proxy.close();
  expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
}

export const test = base.extend<Fixtures>({
  baseURL: ({}, provide) => provide(getTestEnvironment().webUrl),

  phone: ({ page }, provide) => providePhone(page, provide),

  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), provide);
    await context.close();
  },
});
