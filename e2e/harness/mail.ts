import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { getTestEnvironment } from './testEnvironment';

/** The raw mails whose headers or body contain `text`, oldest first. */
export function readMails(text: string): string[] {
  const { mailDirectory } = getTestEnvironment();
  if (!existsSync(mailDirectory)) return [];
  return readdirSync(mailDirectory)
    .map((fileName) => path.join(mailDirectory, fileName))
    .sort((left, right) => statSync(left).mtimeMs - statSync(right).mtimeMs)
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .filter((mail) => mail.includes(text));
}

/** Waits for a mail that contains `text`, such as an address, and returns the newest. */
export async function readLastMail(text: string): Promise<string> {
  await expect.poll(() => readMails(text).length, `a mail containing ${text}`).toBeGreaterThan(0);
  return readMails(text).at(-1);
}

/** The code in the newest link mailed to `email`. Sign-up mails one too. */
export async function readLinkCode(email: string): Promise<string> {
  return (await readLastMail(email)).match(/#code=([\w-]+)/)[1];
}
