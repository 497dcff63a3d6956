import path from 'node:path';

import { addDays } from '@/domain/calendar';

import { expect, scene } from '../../../e2e/harness/screenshots';
import { ROOT_DIRECTORY } from '../project';

const TODAY = '2027-01-12';

scene('export', async ({ page, phone, capture }) => {
  await phone.openApp({ account: 'pro', route: '/export' });
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  await capture('export', { variants: ['small'], isFullLength: true });
});

scene('export with no entries', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/export' });
  await expect(page.getByText('Nothing was logged on these days')).toBeVisible();
  await capture('export-empty');
});

scene('export of more than a year', async ({ page, phone, capture }) => {
  await phone.openApp({ account: 'demo', route: '/export' });
  await page.getByRole('button', { name: /Start date/ }).click();
  await phone.fillPicker('2025-12-01');
  await expect(page.getByText('A PDF covers up to one year')).toBeVisible();
  await capture('export-too-long');
});

scene('export that fails', async ({ page, phone, capture }) => {
  await phone.openApp({ account: 'demo', route: '/export' });
  await page.getByRole('radio', { name: /CSV/ }).click();
  await page.evaluate(() => {
    window.dispatchEvent = () => {
      throw new Error('No space left on device');
    };
  });
  await page.getByRole('button', { name: 'Share CSV' }).click();
  await expect(page.getByText('Couldn’t create the file')).toBeVisible();
  await capture('export-failed', { variants: ['small'] });
});

for (const dayCount of [1, 30, 180]) {
  scene(`PDF report of ${dayCount} days`, async ({ page, phone }) => {
    await phone.openApp({ account: 'demo', route: '/export' });
    // Offline, the export's badge does not reach the account that other scenes share.
    await expect(page.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
    await phone.goOffline();
    await page.getByRole('button', { name: /Start date/ }).click();
    await phone.fillPicker(addDays(TODAY, 1 - dayCount));
    await page.getByRole('button', { name: 'Share PDF' }).click();

    await page.setContent((await phone.waitForSharedDocument()).content);
    await page.pdf({
      path: path.join(ROOT_DIRECTORY, `output/screenshots/report-${dayCount}-days.pdf`),
    });
  });
}
