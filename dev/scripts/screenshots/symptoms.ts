import { expect, scene } from '../../../e2e/harness/screenshots';
import { ALL_SIZES } from '../sceneHelpers';

scene('symptom editor', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/symptom' });
  await page.getByRole('radio', { name: 'Fussiness' }).click();
  await page.getByRole('radio', { name: '4, Strong' }).click();
  await capture('symptom-editor', ALL_SIZES);

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await capture('symptom-discard', { variants: ['small'] });
});

scene('symptom editor with errors', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/symptom' });
  await page.getByRole('button', { name: 'Something else' }).click();
  await page.getByRole('button', { name: 'Add duration' }).click();
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('button', { name: 'Pick a time' }).click();
  await phone.fillPicker('17:00');
  await page.getByRole('button', { name: 'Save for Nora' }).click();
  await expect(page.getByText('That time is in the future')).toBeVisible();
  await capture('symptom-errors', { isFullLength: true });
});

scene('clinician advice', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/symptom' });
  await page.getByRole('radio', { name: 'Blood in stool' }).click();
  await page.getByRole('radio', { name: '2, Mild' }).click();
  await page.getByRole('button', { name: 'Save for Nora' }).click();
  await expect(page.getByText('Contact Nora’s clinician today')).toBeVisible();
  await capture('symptom-advice', { variants: ['small'] });
});

scene('emergency signs', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/emergency-signs' });
  await expect(page.getByText('Trouble breathing')).toBeVisible();
  await capture('symptom-emergency-signs');
});
