import { chooseLabelPhoto } from '../../../e2e/harness/labelPhoto';
import { expect, scene } from '../../../e2e/harness/screenshots';

const RECOGNITION_TIMEOUT_MS = 60_000;
const LABEL_TEXT =
  'INGREDIENTS: Rolled oats, sugar, wheat flour,\nwhey powder, cocoa butter, soy lecithin, salt.\nMay contain almonds and peanuts.';

scene('label scanner', async ({ page, context, phone, capture }) => {
  await context.grantPermissions(['camera']);
  await phone.openApp({ account: 'demo', route: '/meal' });
  await page.getByRole('button', { name: /Scan label/ }).click();
  await expect(page.getByRole('button', { name: 'Take a photo of the label' })).toBeEnabled();
  await capture('scanner-camera', { variants: ['small'] });

  await chooseLabelPhoto(page, '');
  await expect(page.getByText('try better light')).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS });
  await capture('scanner-unreadable');

  await chooseLabelPhoto(page, LABEL_TEXT);
  await expect(page.getByText('Found on the label')).toBeVisible({
    timeout: RECOGNITION_TIMEOUT_MS,
  });
  await capture('scanner-result', { variants: ['small'], isFullLength: true });

  await page.getByRole('button', { name: 'Scan again' }).click();
  await chooseLabelPhoto(page, 'INGREDIENTS: Water, sugar, salt.');
  await expect(page.getByText('No known trigger found')).toBeVisible({
    timeout: RECOGNITION_TIMEOUT_MS,
  });
  await capture('scanner-no-match');
});

scene('label scanner without camera access', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/meal' });
  await page.getByRole('button', { name: /Scan label/ }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await capture('scanner-camera-denied');
});

scene('label scanner on the free plan', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/meal', plan: 'free' });
  await page.getByRole('button', { name: /Scan label/ }).click();
  await expect(page.getByText('Scan labels with Pro')).toBeVisible();
  await capture('scanner-locked');
});
