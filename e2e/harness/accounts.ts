import { randomBytes, randomUUID } from 'node:crypto';

import { findNewlyEarnedBadgeCodes } from '@/domain/badges';
import { MS_PER_DAY } from '@/domain/calendar';
import { buildDiary, buildId, NOW } from '@/testing/factories';

import { runManageCommand } from './apiServer';
import { getTestEnvironment } from './testEnvironment';

/** The password of the seeded accounts and of those that `createAccount` makes. */
export const PASSWORD = 'milktrail-demo';

export interface AccountOptions {
  /** Lists by collection, as `buildDiary` takes them. One baby unless `babies` is given. */
  records?: object;
  plan?: 'trial' | 'pro' | 'free';
  /** False leaves the account as sign-up does: no baby, and the disclaimer not accepted. */
  isOnboarded?: boolean;
}

/** A user's access to the real API, for arranging and checking what the server holds. */
export class TestAccount {
  private token?: string;

  constructor(readonly email: string) {}

  async authenticate(endpoint: 'signup' | 'login'): Promise<void> {
    const credentials = { email: this.email, password: PASSWORD };
    const session = await this.request('POST', `/auth/${endpoint}`, credentials);
    this.token = session.token;
  }

  async request(method: string, path: string, body?: object) {
    const response = await fetch(`${getTestEnvironment().apiUrl}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  /** Saves lists by collection, in the order of their keys. */
  async saveRecords(recordsByCollection: object): Promise<void> {
    for (const [collection, records] of Object.entries(recordsByCollection)) {
      const path = `/${collection.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
      for (const record of records) await this.request('POST', path, record);
    }
  }

  /** The records of `collection` that the server holds. */
  async fetchRecords(collection: string) {
    const records = [];
    let page = { cursor: 0, hasMore: true };
    while (page.hasMore) {
      page = await this.request('GET', `/sync?cursor=${page.cursor}`);
      records.push(...page.records[collection]);
    }
    return records;
  }
}

export function createEmail(): string {
  return `ana.${randomBytes(3).toString('hex')}@example.com`;
}

/** Adds the badges that `records` earn, unless it lists its own, so that none is celebrated. */
function buildDiaryWithBadges(records?: object) {
  const codes = findNewlyEarnedBadgeCodes(buildDiary(records), new Date(NOW));
  const badges = codes.map((code) => ({ id: buildId(), code, earnedAt: NOW }));
  return buildDiary({ badges, ...records });
}

export async function createAccount(options: AccountOptions = {}): Promise<TestAccount> {
  const { records, plan = 'trial', isOnboarded = true } = options;
  const account = new TestAccount(createEmail());
  await account.authenticate('signup');
  if (isOnboarded) {
    await account.request('PATCH', '/account', { disclaimerAcceptedAt: NOW });
    await account.saveRecords(buildDiaryWithBadges(records));
  }
  if (plan === 'pro') {
    await account.request('POST', '/subscription/verify', { receipt: `fake-pro:${randomUUID()}` });
  }
  if (plan === 'free') {
    const trialEndsAt = new Date(Date.parse(NOW) - 7 * MS_PER_DAY).toISOString();
    await runManageCommand('set_trial_end', account.email, trialEndsAt);
  }
  return account;
}

/** Every test shares the seeded accounts, so only a test that saves nothing may use one. */
export async function getSeededAccount(name: 'demo' | 'expired' | 'pro'): Promise<TestAccount> {
  const account = new TestAccount(`${name}@example.com`);
  await account.authenticate('login');
  return account;
}
