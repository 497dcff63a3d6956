import { expect, type Page } from '@playwright/test';

import { NOW } from '@/testing/factories';

import { SHARE_EVENT_TYPE } from '../../dev/mobile/browser/documentSharing';
import {
  PREVIEW_SETTINGS_KEY,
  type PreviewSettings,
} from '../../dev/mobile/browser/previewSettings';
import { type AccountOptions, createAccount, getSeededAccount, type TestAccount } from './accounts';
import type { ApiProxy } from './network';
import { buildSignedInStorage } from './signedInStorage';
import { BLANK_PAGE_PATH } from './webBuild';

const OFFLINE_KEY = 'test.isOffline';

interface OpenAppOptions extends AccountOptions {
  route?: string;
  /** An existing or seeded account, or null to start signed out. By default, a new account. */
  account?: TestAccount | 'demo' | 'expired' | 'pro' | null;
  now?: string;
}

/** Runs in the page before the app does. */
function installPageHooks({ offlineKey, shareEventType }) {
  Object.defineProperty(navigator, 'onLine', { get: () => !localStorage.getItem(offlineKey) });
  addEventListener(shareEventType, (event) => {
    event.preventDefault();
    window.recordSharedDocument(event.detail);
  });
}

/** Controls what surrounds the app: its clock, its connection, the store and the share sheet. */
export class Phone {
  private readonly sharedDocuments: { fileName: string; content: string }[] = [];

  private constructor(
    readonly page: Page,
    private readonly proxy: ApiProxy,
  ) {}

  static async create(page: Page, proxy: ApiProxy): Promise<Phone> {
    const phone = new Phone(page, proxy);
    await page.exposeFunction('recordSharedDocument', (item) => phone.sharedDocuments.push(item));
    await page.addInitScript(installPageHooks, {
      offlineKey: OFFLINE_KEY,
      shareEventType: SHARE_EVENT_TYPE,
    });
    await page.goto(BLANK_PAGE_PATH);
    await phone.updateSettings({ apiUrl: proxy.url });
    return phone;
  }

  /** Launches the app at `route`, signed in with its diary restored, and returns the account. */
  async openApp(options: OpenAppOptions = {}): Promise<TestAccount | null> {
    const { route = '/', now = NOW } = options;
    let { account = await createAccount(options) } = options;
    if (typeof account === 'string') account = await getSeededAccount(account);

    await this.setClock(now);
    if (account) await this.signIn(account.email);
    await this.page.goto(route);
    return account;
  }

  /** Moves the clock, which keeps running, and brings the app to the foreground. */
  async setClock(now: string | Date): Promise<void> {
    await this.updateSettings({ clockOffsetMs: new Date(now).getTime() - Date.now() });
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  /** Lasts across `page.reload()`, which restarts the app. */
  async goOffline(): Promise<void> {
    this.proxy.setIsConnected(false);
    await this.page.evaluate((key) => {
      localStorage.setItem(key, 'true');
      dispatchEvent(new Event('offline'));
    }, OFFLINE_KEY);
  }

  async goOnline(): Promise<void> {
    this.proxy.setIsConnected(true);
    await this.page.evaluate((key) => {
      localStorage.removeItem(key);
      dispatchEvent(new Event('online'));
    }, OFFLINE_KEY);
  }

  async updateSettings(settings: PreviewSettings): Promise<void> {
    await this.page.evaluate(
      ([key, changes]) => {
        const current = JSON.parse(localStorage.getItem(key) ?? '{}');
        localStorage.setItem(key, JSON.stringify({ ...current, ...changes }));
      },
      [PREVIEW_SETTINGS_KEY, settings],
    );
  }

  /** Enters `YYYY-MM-DD` or `HH:mm` in the open picker, and confirms it. */
  async fillPicker(value: string): Promise<void> {
    const input = this.page.locator('input[type="date"], input[type="time"]');
    await input.fill(value);
    await this.page.locator('form').getByRole('button', { name: 'Done' }).click();
  }

  /** Waits for the next document in the share sheet. The content of a PDF is its HTML. */
  async waitForSharedDocument(): Promise<{ fileName: string; content: string }> {
    await expect.poll(() => this.sharedDocuments.length, 'a shared document').toBeGreaterThan(0);
    return this.sharedDocuments.shift();
  }

  private async signIn(email: string): Promise<void> {
    await this.page.evaluate(
      (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
      await buildSignedInStorage(email),
    );
  }
}
