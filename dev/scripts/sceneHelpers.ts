// Outside screenshots/, where Playwright treats every file as a test file.
import type { Page } from '@playwright/test';

export const ALL_SIZES = { variants: ['small' as const, 'large-text' as const] };

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}
